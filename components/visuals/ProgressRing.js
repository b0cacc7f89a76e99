import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

const DASH_COUNT = 24;

/** An arc clockwise from the top; `value` runs from 0 to 1. */
export function ProgressRing({
  value,
  size = 120,
  strokeWidth = 8,
  label,
  isTrackDashed = false,
  children,
}) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const dashPeriod = circumference / DASH_COUNT;
  const circle = { cx: center, cy: center, r: radius, fill: 'none' };
  const track = isTrackDashed
    ? {
        stroke: colors.borderControl,
        strokeWidth: strokeWidth * 0.35,
        strokeDasharray: [dashPeriod * 0.35, dashPeriod * 0.65],
      }
    : { stroke: colors.borderSubtle, strokeWidth };

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} {...track} strokeLinecap='round' />
        {value > 0 && (
          <Circle
            {...circle}
            stroke={colors.actionPrimary}
            strokeWidth={strokeWidth}
            strokeLinecap='round'
            strokeDasharray={[circumference * value, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
