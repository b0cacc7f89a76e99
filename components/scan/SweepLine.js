import { useEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';

const SWEEP_MS = 1400;

/** A line that travels down and up the available space while the user waits. */
export function SweepLine() {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const [position] = useState(() => new Animated.Value(0));
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const sweeps = [1, 0].map(toValue =>
      Animated.timing(position, {
        toValue,
        duration: SWEEP_MS,
        easing: Easing.inOut(Easing.quad),
        useNativeDriver: true,
      })
    );
    const animation = Animated.loop(Animated.sequence(sweeps));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, position]);

  const translateY = Animated.multiply(position, height);

  return (
    <View
      style={styles.track}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {!isMotionReduced && (
        <Animated.View style={[styles.line, { transform: [{ translateY }] }]} />
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  track: { flex: 1, margin: spacing.xxl },
  line: {
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.contentPrimary,
    boxShadow: `0 0 18px 6px ${colors.actionPrimary}`,
  },
});
