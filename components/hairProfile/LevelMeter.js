import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { CURL_FAMILIES, FEATURE_SCALES } from '../../utils/hairFeatures';

const MIN_BAR_HEIGHT = 12;
const MAX_BAR_HEIGHT = 32;
const CURL_SCALE = CURL_FAMILIES.flatMap(({ patterns }) => patterns);

/** Rising bars that mark where `value` lies on its feature's scale. */
export function LevelMeter({ feature, value }) {
  const styles = useStyles(createStyles);
  const scale = FEATURE_SCALES[feature] ?? CURL_SCALE;
  const heightStep = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / (scale.length - 1);

  return (
    <View aria-hidden style={styles.meter}>
      {scale.map((level, index) => (
        <View
          key={level}
          style={[
            styles.bar,
            { height: MIN_BAR_HEIGHT + index * heightStep },
            level === value && styles.currentBar,
          ]}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  meter: {
    width: 72,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: {
    width: 10,
    flexShrink: 1,
    borderRadius: radii.round,
    backgroundColor: colors.borderSubtle,
  },
  currentBar: { backgroundColor: colors.actionPrimary },
});
