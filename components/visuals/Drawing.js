import { View } from 'react-native';
import Svg from 'react-native-svg';

/** An SVG that screen readers announce as `label`, or skip without one. */
export function Drawing({ label, width, height, viewBox, style, children }) {
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };

  return (
    <View style={[{ width, height }, style]} {...accessibilityProps}>
      <Svg width='100%' height='100%' viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}
