import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, tones } from '../../theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({
  value,
  label,
  tone = 'accent',
  height = 6,
  style,
}) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  const fillColor = tone === 'accent' ? 'actionPrimary' : tones[tone].content;

  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.borderSubtle }, style]}
    >
      <View
        style={[
          styles.bar,
          {
            height,
            width: `${percentage}%`,
            backgroundColor: colors[fillColor],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.round, overflow: 'hidden' },
});
