import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { Drawing } from './Drawing';

/** A lock of hair that ends in a curl, centered on a 100 by 100 canvas. */
export const TRESS_PATH =
  'M57 14C36 23 30 36 38 48C44 57 55 60 55 69C55 76 47 79 43 75C40 72 42 68 45 67C37 65 33 74 38 81C45 90 63 85 64 70C65 58 53 53 47 45C40 36 43 24 57 14Z' +
  'M62 24C52 32 52 39 58 46C64 52 71 58 69 71C77 58 72 50 65 43C59 37 58 32 62 24Z' +
  'M31 34C24 45 28 54 37 59C41 61 45 62 48 65C45 58 38 56 34 51C30 46 29 41 31 34Z';

export function BrandMark({ size = 64, style }) {
  const { colors } = useTheme();

  return (
    <Drawing width={size} height={size} viewBox='0 0 100 100' style={style}>
      <Circle cx={50} cy={50} r={50} fill={colors.actionPrimary} />
      <Path d={TRESS_PATH} fill={colors.surfacePage} />
    </Drawing>
  );
}
