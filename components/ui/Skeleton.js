import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { radii, spacing } from '../../theme';

const PULSE_MS = 800;

export function Skeleton({ width, height, radius = radii.tile, style }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const createFade = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(
      Animated.sequence([createFade(0.3), createFade(1)])
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      style={[
        { width, height, opacity, borderRadius: radius },
        { backgroundColor: colors.borderSubtle },
        style,
      ]}
    />
  );
}

/** Groups skeletons into one "Loading" element for screen readers. */
export function SkeletonGroup({ style, children }) {
  return (
    <View
      accessible
      role='progressbar'
      aria-label='Loading'
      style={[styles.group, style]}
    >
      {children}
    </View>
  );
}

export function SkeletonList({ count = 4, height = 96 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.cardGap } });
