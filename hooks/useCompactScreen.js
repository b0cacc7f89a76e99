import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;

/** Whether the phone is so small that controls and pictures should shrink. */
export function useCompactScreen() {
  return useWindowDimensions().width < COMPACT_WIDTH;
}
