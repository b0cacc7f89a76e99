import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import {
  describeSafetyScore,
  getSafetyBand,
  MAXIMUM_SAFETY_SCORE,
} from '../../utils/safetyBands';
import { Text } from '../ui/Text';

const SCORES = Array.from(
  { length: MAXIMUM_SAFETY_SCORE },
  (_, index) => index + 1
);

export function SafetyScale({ score }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role='img'
      aria-label={`${describeSafetyScore(score)}. 10 is safest.`}
      style={styles.scale}
    >
      <View style={styles.segments}>
        {SCORES.map(segmentScore => (
          <View
            key={segmentScore}
            style={[
              styles.segment,
              {
                backgroundColor: colors[getSafetyBand(segmentScore).fillColor],
              },
              segmentScore === score && styles.currentSegment,
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        <Text variant='caption' style={styles.legendText}>
          1 · Most concern
        </Text>
        <Text variant='caption' align='right' style={styles.legendText}>
          10 · Safest
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.inline },
  segments: {
    height: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  segment: { flex: 1, height: 8, borderRadius: radii.tile, opacity: 0.3 },
  currentSegment: { height: 22, opacity: 1 },
  legend: { flexDirection: 'row' },
  legendText: { flex: 1 },
});
