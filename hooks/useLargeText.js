import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Whether text is enlarged so far that side-by-side layouts should stack. */
export function useLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
