import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../theme';

/** The distance from the bottom of the screen to a floating bar or sheet. */
export function useBarBottomOffset() {
  return Math.max(useSafeAreaInsets().bottom, sizes.barInset);
}
