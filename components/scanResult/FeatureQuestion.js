import { CURL_FAMILIES, getValueLabel } from '../../utils/hairFeatures';
import { ChoiceGroup } from '../ui';
import { CurlDrawing } from '../visuals';
import { EndsDrawing, StrandRollDrawing } from './answerDrawings';

const QUESTIONS = {
  thickness: {
    question: 'Roll one strand between your fingers. How does it feel?',
    Drawing: StrandRollDrawing,
    layout: 'row',
    answers: {
      fine: 'Barely there',
      medium: 'Like thread',
      coarse: 'Firm, wiry',
    },
  },
  damage: {
    question: 'Hold your ends up to the light. What do you see?',
    Drawing: EndsDrawing,
    layout: 'column',
    answers: {
      none: 'Smooth, whole ends',
      low: 'A few split ends',
      medium: 'Many split or rough ends',
      high: 'Fraying and breakage higher up',
    },
  },
};

export function CurlChoices({ patterns, ...choiceProps }) {
  const options = patterns.map(pattern => ({
    value: pattern,
    label: pattern,
    illustration: <CurlDrawing pattern={pattern} height={66} />,
  }));

  return <ChoiceGroup options={options} {...choiceProps} />;
}

/** Every value of a scanned feature, as the pictured answers to a question. */
export function FeatureQuestion({ feature, value, layout, onChange }) {
  if (feature === 'curlPattern') {
    return CURL_FAMILIES.map(({ name, patterns }) => (
      <CurlChoices
        key={name}
        label={name}
        patterns={patterns}
        value={value}
        onChange={onChange}
      />
    ));
  }

  const { question, Drawing, answers, ...defaults } = QUESTIONS[feature];
  const options = Object.entries(answers).map(([level, description]) => ({
    value: level,
    label: getValueLabel(feature, level),
    description,
    illustration: <Drawing level={level} />,
  }));

  return (
    <ChoiceGroup
      label={question}
      options={options}
      layout={layout ?? defaults.layout}
      value={value}
      onChange={onChange}
    />
  );
}
