import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { Icon, Text } from '../ui';
import { CurlDrawing, JourneyRing, MatchRing } from '../visuals';

/** Each picture is composed at this size, then scaled to fit its panel. */
export const ART_SIZE = { width: 340, height: 320 };

const CURL_SAMPLES = [
  { pattern: '1', label: 'Straight', offset: 22 },
  { pattern: '2B', label: 'Wavy', offset: -14 },
  { pattern: '3B', label: 'Curly', offset: 14 },
  { pattern: '4A', label: 'Coily', offset: -22 },
];

const MATCH_REASONS = ['Softens dry ends', 'Light on fine strands'];

export function CurlsArt() {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.curls}>
      {CURL_SAMPLES.map(({ pattern, label, offset }) => (
        <View
          key={pattern}
          style={[styles.curl, { transform: [{ translateY: offset }] }]}
        >
          <CurlDrawing pattern={pattern} height={96} />
          <Text variant='micro' allowFontScaling={false}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function MatchArt() {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.match}>
      <View style={styles.disc}>
        <MatchRing score={94} size='large' />
      </View>
      {MATCH_REASONS.map(reason => (
        <View key={reason} style={styles.reason}>
          <Icon name='checkmark-circle' size={18} color='statusPositive' />
          <Text variant='label' allowFontScaling={false}>
            {reason}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function JourneyArt() {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.disc}>
      <JourneyRing
        dayCount={38}
        status='active'
        checkInDays={[7, 14, 21, 28, 35]}
      >
        <Text variant='overline' allowFontScaling={false}>
          Day
        </Text>
        <Text variant='score' allowFontScaling={false}>
          38
        </Text>
        <Text variant='caption' allowFontScaling={false}>
          of 90
        </Text>
      </JourneyRing>
    </View>
  );
}

const createStyles = ({ colors, shadows }) => {
  const raisedShape = {
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
    ...shadows.bar,
  };
  return {
    curls: { flexDirection: 'row', gap: spacing.sm },
    curl: {
      ...raisedShape,
      width: 70,
      gap: spacing.md,
      paddingVertical: spacing.xxxl,
    },
    match: { alignItems: 'center', gap: spacing.compact },
    disc: { ...raisedShape, padding: spacing.lg },
    reason: {
      ...raisedShape,
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.compact,
    },
  };
};
