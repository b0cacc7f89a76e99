import { ScrollView, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A filter toggle with `onPress`, or a removable value with `onRemove`. */
export function Chip({ label, icon, isSelected, onPress, onRemove, ...props }) {
  const styles = useStyles(createStyles);
  const contentColor = isSelected ? 'contentAccent' : 'contentSecondary';
  const leadingIcon = icon ?? (isSelected ? 'checkmark' : null);

  function handlePress() {
    playSelectionHaptic();
    (onRemove ?? onPress)();
  }

  return (
    <Touchable
      aria-label={onRemove ? `Remove ${label}` : label}
      aria-selected={isSelected}
      onPress={handlePress}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && (
          <Icon name={leadingIcon} size={15} color={contentColor} />
        )}
        <Text variant='label' color={contentColor} style={styles.label}>
          {label}
        </Text>
        {onRemove && <Icon name='close' size={15} color={contentColor} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ isWrapped = false, children }) {
  const styles = useStyles(createStyles);

  if (isWrapped) return <View style={styles.wrappedRow}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const createStyles = ({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  selected: {
    borderColor: colors.contentAccent,
    backgroundColor: colors.surfaceSelected,
  },
  label: { flexShrink: 1 },
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
