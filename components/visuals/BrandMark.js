import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { Drawing } from './Drawing';
import { buildStrandPath } from './strandPaths';

/** A ringlet that hangs 66 units from the origin. */
export const RINGLET_PATH = buildStrandPath({
  length: 72,
  turns: 3.22,
  radius: 23,
  depth: 10.5,
  thickness: 7,
  phase: 0.4,
  endScale: 0.34,
});

export function BrandMark({ size = 64, label, style }) {
  const { colors } = useTheme();

  return (
    <Drawing
      label={label}
      width={size}
      height={size}
      viewBox='0 0 100 100'
      style={style}
    >
      <Circle cx={50} cy={50} r={50} fill={colors.actionPrimary} />
      <Path
        d={RINGLET_PATH}
        transform='translate(50 11)'
        fill={colors.surfacePage}
      />
    </Drawing>
  );
}
