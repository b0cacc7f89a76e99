import { useEffect, useRef } from 'react';
import { Keyboard, Platform, ScrollView } from 'react-native';

import { spacing } from '../../theme';

// Leaves room for the field's hint or error.
const INPUT_CLEARANCE = spacing.xxxl;

function measureEdges(view) {
  return new Promise(resolve =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({ top, bottom: top + height })
    )
  );
}

/** The distance that reveals the bottom of `input` without hiding its top. */
async function measureScrollDistance(input, viewport) {
  const inputEdges = await measureEdges(input);
  const viewportEdges = await measureEdges(viewport);
  return Math.min(
    inputEdges.bottom + INPUT_CLEARANCE - viewportEdges.bottom,
    inputEdges.top - viewportEdges.top
  );
}

/**
 * Keeps the focused input visible once the keyboard has shrunk the scroll view.
 * Android's scroll view does so by itself.
 */
export function FormScrollView({ scrollRef: outerScrollRef, ...props }) {
  const ownScrollRef = useRef(null);
  const scrollRef = outerScrollRef ?? ownScrollRef;
  const offsetRef = useRef(0);
  const focusedInputRef = useRef(null);

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;

    const subscription = Keyboard.addListener('keyboardDidShow', async () => {
      if (!focusedInputRef.current) return;
      const distance = await measureScrollDistance(
        focusedInputRef.current,
        scrollRef.current.getNativeScrollRef()
      );
      if (distance > 0) {
        scrollRef.current?.scrollTo({ y: offsetRef.current + distance });
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  function handleFocus(event) {
    // A sheet's events would bubble on to the form beneath it.
    event.stopPropagation();
    focusedInputRef.current = event.target;
  }

  function handleBlur() {
    focusedInputRef.current = null;
  }

  function handleScroll({ nativeEvent }) {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps='handled'
      scrollEventThrottle={16}
      onFocus={handleFocus}
      onBlur={handleBlur}
      onScroll={handleScroll}
      {...props}
    />
  );
}
