import { View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Radio tiles. A `row` layout stacks when the text is enlarged. */
export function ChoiceGroup({
  label,
  options,
  value,
  onChange,
  layout = 'row',
  error,
  disabled,
}) {
  const styles = useStyles(createStyles);
  const isStacked = useLargeText() || layout === 'column';

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View style={styles.field}>
      {label ? <Text variant='label'>{label}</Text> : null}
      <View
        role='radiogroup'
        aria-label={label}
        style={[styles.group, !isStacked && styles.rowGroup]}
      >
        {options.map(option => (
          <ChoiceTile
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            isStacked={isStacked}
            disabled={disabled}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}

function ChoiceTile({ option, isSelected, isStacked, disabled, onPress }) {
  const styles = useStyles(createStyles);
  const align = isStacked ? undefined : 'center';

  return (
    <Touchable
      role='radio'
      aria-checked={isSelected}
      aria-label={option.label}
      accessibilityHint={option.description}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.tile,
        isStacked ? styles.stackedTile : styles.rowTile,
        !isStacked &&
          (option.illustration || option.description) &&
          styles.topAlignedTile,
        isSelected && styles.selected,
      ]}
    >
      {option.illustration && <View aria-hidden>{option.illustration}</View>}
      <View style={[styles.titles, isStacked && styles.stackedTitles]}>
        <Text
          variant={isStacked ? 'bodyStrong' : 'label'}
          color={isSelected ? 'contentAccent' : 'contentPrimary'}
          align={align}
        >
          {option.label}
        </Text>
        {option.description ? (
          <Text variant='caption' align={align}>
            {option.description}
          </Text>
        ) : null}
      </View>
      {(isSelected || isStacked) && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={isStacked ? 22 : 18}
          color={isSelected ? 'contentAccent' : 'borderControl'}
          style={!isStacked && styles.cornerTick}
        />
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: spacing.sm },
  group: { gap: spacing.compact },
  rowGroup: { flexDirection: 'row' },
  tile: {
    minHeight: sizes.control,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  rowTile: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  topAlignedTile: { justifyContent: 'flex-start' },
  stackedTile: {
    flexDirection: 'row',
    gap: spacing.cardGap,
    paddingHorizontal: spacing.cardGap,
  },
  selected: {
    borderColor: colors.contentAccent,
    backgroundColor: colors.surfaceSelected,
  },
  titles: { gap: spacing.xxs, maxWidth: '100%' },
  stackedTitles: { flex: 1 },
  cornerTick: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
