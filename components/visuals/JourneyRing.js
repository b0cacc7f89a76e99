import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

export const JOURNEY_DAYS = 90;
const DAYS_PER_WEEK = 7;
const VIEW_SIZE = 220;
const CENTER = VIEW_SIZE / 2;
const DAYS = Array.from({ length: JOURNEY_DAYS }, (_, index) => index + 1);

function getDayPoint(day, radius) {
  const angle = ((day - 0.5) / JOURNEY_DAYS) * 2 * Math.PI;
  return {
    x: CENTER + radius * Math.sin(angle),
    y: CENTER - radius * Math.cos(angle),
  };
}

function buildTicksPath(days) {
  return days
    .map(day => {
      const start = getDayPoint(day, day % DAYS_PER_WEEK === 0 ? 82 : 89);
      const end = getDayPoint(day, 98);
      return `M${start.x} ${start.y}L${end.x} ${end.y}`;
    })
    .join('');
}

export function JourneyRing({
  dayCount,
  status = 'active',
  checkInDays = [],
  size = VIEW_SIZE,
  label = `Day ${dayCount} of ${JOURNEY_DAYS}, ${status}`,
  children,
}) {
  const { colors } = useTheme();
  const isPaused = status === 'paused';
  const elapsedColor = isPaused ? colors.borderControl : colors.actionPrimary;
  const elapsedCount = status === 'completed' ? JOURNEY_DAYS : dayCount;
  const tick = { strokeWidth: 3, strokeLinecap: 'round' };

  return (
    <View
      accessible
      role='img'
      aria-label={label}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={73}
          fill={isPaused ? colors.surfaceInset : colors.surfaceSelected}
        />
        <Path
          d={buildTicksPath(DAYS.slice(elapsedCount))}
          stroke={colors.borderSubtle}
          {...tick}
        />
        <Path
          d={buildTicksPath(DAYS.slice(0, elapsedCount))}
          stroke={elapsedColor}
          {...tick}
        />
        {[...new Set(checkInDays)].map(day => {
          const { x, y } = getDayPoint(Math.max(day, 1), 106);
          return <Circle key={day} cx={x} cy={y} r={3.2} fill={elapsedColor} />;
        })}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
