import { darkArtColors, lightArtColors } from './artColors';
import { darkColors, lightColors } from './colors';

export { tones } from './colors';
export { hairlineWidth, radii, sizes, spacing } from './metrics';
export { typography } from './typography';

export const themes = {
  light: {
    isDark: false,
    colors: lightColors,
    artColors: lightArtColors,
    shadows: {
      bar: { boxShadow: '0 3px 10px rgba(66, 57, 52, 0.07)' },
      primaryButton: { boxShadow: '0 8px 16px rgba(150, 92, 96, 0.18)' },
    },
  },
  dark: {
    isDark: true,
    colors: darkColors,
    artColors: darkArtColors,
    shadows: { bar: {}, primaryButton: {} },
  },
};
