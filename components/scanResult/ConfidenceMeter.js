import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import {
  getCurlFamily,
  getFeatureLabel,
  getValueLabel,
} from '../../utils/hairFeatures';
import { Icon, ProgressBar, Text } from '../ui';

function describeConfidence(scan, feature) {
  const percentage = Math.round(scan.confidence[feature] * 100);
  if (feature !== 'curlPattern') {
    return `${percentage}% confidence. A photo can only estimate this.`;
  }
  const { number, patterns } = getCurlFamily(scan.curlPattern);
  const letterNote =
    patterns.length > 1 ? ' The letter is our best guess.' : '';
  return `${percentage}% confidence in type ${number}.${letterNote}`;
}

function describeAnswer(scan, feature) {
  const detectedValue = scan.detected[feature];
  if (feature === 'curlPattern' && scan.isStyled) {
    return 'Picked by you';
  }
  return scan[feature] === detectedValue
    ? 'Confirmed by you'
    : `Changed by you from ${getValueLabel(feature, detectedValue)}`;
}

/** The analyzer's confidence, until the user's own answer replaces it. */
export function ConfidenceMeter({ scan, feature }) {
  if (scan.isConfirmed[feature]) {
    return (
      <View aria-live='polite' style={styles.answer}>
        <Icon name='checkmark-circle' size={16} color='statusPositive' />
        <Text variant='caption' color='statusPositive' style={styles.text}>
          {describeAnswer(scan, feature)}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.meter}>
      <ProgressBar
        value={scan.confidence[feature]}
        tone={scan.needsCheck[feature] ? 'caution' : 'accent'}
        label={`${getFeatureLabel(feature)} confidence`}
      />
      <Text variant='caption'>{describeConfidence(scan, feature)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.inline },
  answer: { flexDirection: 'row', alignItems: 'center', gap: spacing.inline },
  text: { flex: 1 },
});
