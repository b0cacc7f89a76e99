import { useEffect, useState } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { radii, spacing } from '../../theme';
import { Icon } from '../ui';

const DISC_SIZE = 104;

const PALETTES = {
  success: {
    halo: 'surfaceSelected',
    disc: 'actionPrimary',
    icon: 'contentOnFill',
  },
  waiting: {
    halo: 'surfaceInset',
    disc: 'surfaceRaised',
    icon: 'contentAccent',
  },
  failure: {
    halo: 'tintCritical',
    disc: 'surfaceRaised',
    icon: 'statusCritical',
  },
};

/** A disc that springs in, holding `icon` or else a spinner. */
export function OutcomeDisc({ outcome, icon }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(0.6));
  const palette = PALETTES[outcome];

  useEffect(() => {
    const spring = Animated.spring(scale, {
      toValue: 1,
      friction: 6,
      tension: 90,
      useNativeDriver: true,
    });
    spring.start();
    return () => spring.stop();
  }, [scale]);

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.halo,
        { backgroundColor: colors[palette.halo] },
        !isMotionReduced && { transform: [{ scale }] },
      ]}
    >
      <View style={[styles.disc, { backgroundColor: colors[palette.disc] }]}>
        {icon ? (
          <Icon name={icon} size={52} color={palette.icon} />
        ) : (
          <ActivityIndicator size='large' color={colors[palette.icon]} />
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: {
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.round,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
