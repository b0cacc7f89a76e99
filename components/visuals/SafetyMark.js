import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { describeSafetyScore, getSafetyBand } from '../../utils/safetyBands';
import { Text } from '../ui/Text';

const SHAPES = {
  circle: color => <Circle cx={14} cy={14} r={13.5} fill={color} />,
  square: color => (
    <Rect x={1.5} y={1.5} width={25} height={25} rx={6} fill={color} />
  ),
  diamond: color => (
    <Rect
      x={3}
      y={3}
      width={22}
      height={22}
      rx={4}
      fill={color}
      transform='rotate(45 14 14)'
    />
  ),
  outline: color => (
    <Circle
      cx={14}
      cy={14}
      r={12.7}
      fill='none'
      stroke={color}
      strokeWidth={1.3}
      strokeDasharray={[2.2, 3.5]}
      strokeLinecap='round'
    />
  ),
};

export function SafetyMark({ score, size = 28 }) {
  const { colors } = useTheme();
  const band = getSafetyBand(score);

  return (
    <View
      accessible
      role='img'
      aria-label={describeSafetyScore(score)}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox='0 0 28 28'>
        {SHAPES[band.shape](colors[band.fillColor])}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text
          variant='score'
          color={band.digitColor}
          allowFontScaling={false}
          style={{ fontSize: size * 0.46, lineHeight: size * 0.6 }}
        >
          {score ?? '?'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
