import { router } from 'expo-router';

import { formatList } from '../../utils/formatText';
import { TEST_TYPES } from '../../utils/hairFeatures';
import { Notice } from '../ui';

const FEATURE_NAMES = { curl: 'curl pattern', treated: 'treatment history' };

export function LowerConfidenceNotice({ analysis }) {
  const { unknownFeatures } = analysis.match;
  const missingTestType = TEST_TYPES.find(type =>
    unknownFeatures.includes(type)
  );
  const featureNames = unknownFeatures.map(
    feature => FEATURE_NAMES[feature] ?? feature
  );
  const causes = [
    featureNames.length > 0 &&
      `We don't know your ${formatList(featureNames)} yet.`,
    !analysis.isFullyRecognized &&
      "We don't recognise everything on this label.",
  ];

  return (
    <Notice
      title='Lower confidence'
      message={causes.filter(Boolean).join(' ')}
      actionLabel={missingTestType && `Take the ${missingTestType} test`}
      onActionPress={() => router.push(`/hair-tests/${missingTestType}`)}
    />
  );
}
