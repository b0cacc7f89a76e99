import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { Drawing } from '../visuals/Drawing';

const ROUND_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

const STRAND_WIDTHS = { fine: 0.9, medium: 2.2, coarse: 4.2 };

const WHOLE_END = 'M0 0C2 10 -2 20 0 38';
const SPLIT_END = 'M0 0C2 10 -1 18 0 27L-4 38M0 27L4 37';
const FRAYED_END =
  'M0 0C2 8 -1 14 0 24L-4 34M0 24L4 33M0 24V36M1 9L5 15M0 16L-4 21';
const BROKEN_END = 'M0 0C1 5 1 9 0 14L-3 18M0 14L3 19M1 26L-1 35';
const END_PATHS = {
  none: [WHOLE_END, WHOLE_END, WHOLE_END],
  low: [WHOLE_END, SPLIT_END, WHOLE_END],
  medium: [SPLIT_END, SPLIT_END, SPLIT_END],
  high: [FRAYED_END, BROKEN_END, FRAYED_END],
};

function AnswerDrawing({ size, children }) {
  const { artColors } = useTheme();

  return (
    <Drawing width={size} height={size} viewBox='0 0 64 64'>
      <Circle cx={32} cy={32} r={32} fill={artColors.blush} />
      {children}
    </Drawing>
  );
}

/** A strand pinched between a finger and thumb. */
export function StrandRollDrawing({ level }) {
  const { artColors } = useTheme();

  return (
    <AnswerDrawing size={60}>
      <G {...ROUND_STROKE}>
        <Path
          d='M15 52Q30 52 35 39'
          stroke={artColors.skinShade}
          strokeWidth={9}
        />
        <Path
          d='M44 7C33 17 44 26 39 35S46 48 41 58'
          stroke={artColors.strand}
          strokeWidth={STRAND_WIDTHS[level]}
        />
        <Path
          d='M13 50Q8 30 20 25Q29 23 34 31'
          stroke={artColors.skin}
          strokeWidth={8.5}
        />
        <Path d='M15 48L14 43' stroke={artColors.skin} strokeWidth={13} />
        <Path
          d='M49 28Q53 34 49 41'
          stroke={artColors.gold}
          strokeWidth={1.8}
        />
      </G>
    </AnswerDrawing>
  );
}

/** Three magnified hair ends. */
export function EndsDrawing({ level }) {
  const { artColors } = useTheme();

  return (
    <AnswerDrawing size={48}>
      <G stroke={artColors.strand} strokeWidth={2} {...ROUND_STROKE}>
        {END_PATHS[level].map((path, index) => (
          <Path
            key={index}
            d={path}
            transform={`translate(${18 + index * 14} 13)`}
          />
        ))}
      </G>
    </AnswerDrawing>
  );
}
