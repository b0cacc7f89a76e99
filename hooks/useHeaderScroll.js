import { useCallback, useRef, useState } from 'react';

import { sizes } from '../theme';

const DIRECTION_THRESHOLD = 10;

/** Hides the header on a downward scroll and restores it on an upward one. */
export function useHeaderScroll() {
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);
  const anchorOffset = useRef(0);

  const handleScroll = useCallback(({ nativeEvent }) => {
    const offset = nativeEvent.contentOffset.y;
    const distance = offset - anchorOffset.current;

    if (offset <= sizes.header) {
      anchorOffset.current = offset;
      setIsHeaderHidden(false);
    } else if (Math.abs(distance) >= DIRECTION_THRESHOLD) {
      anchorOffset.current = offset;
      setIsHeaderHidden(distance > 0);
    }
  }, []);

  return { isHeaderHidden, handleScroll };
}
