import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { tones } from '../../theme';

/** A decorative Ionicons glyph; `color` is a color token name. */
export function Icon({ name, size = 20, color = 'contentSecondary', style }) {
  const { colors } = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}

export function IconTile({ icon, tone = 'accent', size = 28 }) {
  const { colors } = useTheme();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: Math.round(size * 0.29),
    backgroundColor: colors[tones[tone].surface],
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.57)}
        color={tones[tone].content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
