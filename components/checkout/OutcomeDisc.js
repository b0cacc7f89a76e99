import { useEffect, useState } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useCompactScreen } from '../../hooks/useCompactScreen';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { radii, spacing } from '../../theme';
import { Icon } from '../ui';

const DISC_SIZE = 104;
const COMPACT_DISC_SIZE = 64;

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
  const size = useCompactScreen() ? COMPACT_DISC_SIZE : DISC_SIZE;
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
        { padding: size * 0.15, backgroundColor: colors[palette.halo] },
        !isMotionReduced && { transform: [{ scale }] },
      ]}
    >
      <View
        style={[
          styles.disc,
          { width: size, height: size, backgroundColor: colors[palette.disc] },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={size / 2} color={palette.icon} />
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
    borderRadius: radii.round,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
