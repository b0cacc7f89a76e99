import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { SHOTS } from './shots';

export function ShotThumbnails({ uris, selectedIndex, disabled, onSelect }) {
  const styles = useStyles(createStyles);

  return (
    <View role='tablist' style={styles.row}>
      {SHOTS.map(({ label }, index) => {
        const uri = uris[index];
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'contentAccent' : 'contentTertiary';
        return (
          <Touchable
            key={label}
            role='tab'
            aria-label={`${label} photo, ${uri ? 'taken' : 'empty'}`}
            aria-selected={isSelected}
            disabled={disabled}
            onPress={() => onSelect(index)}
            style={styles.shot}
          >
            <View style={[styles.thumbnail, isSelected && styles.selected]}>
              {uri ? (
                <Image source={{ uri }} style={StyleSheet.absoluteFill} />
              ) : (
                <Icon name='add' color={color} />
              )}
            </View>
            <Text variant='micro' color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.inline },
  shot: { alignItems: 'center', gap: spacing.xs },
  thumbnail: {
    width: 48,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceInset,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.contentAccent },
});
