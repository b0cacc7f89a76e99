import { Keyboard, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { FieldError, Icon, Text, Touchable } from '../ui';

/** A labeled control that shows `valueText` and opens a picker, its `children`. */
export function SelectField({
  label,
  valueText,
  placeholder,
  icon,
  error,
  isOptional = false,
  isExpanded,
  onPress,
  children,
}) {
  const styles = useStyles(createStyles);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant='label' style={styles.label}>
          {label}
        </Text>
        {isOptional && <Text variant='caption'>Optional</Text>}
      </View>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        aria-expanded={isExpanded}
        accessibilityHint={error}
        onPress={handlePress}
        style={[styles.control, error && styles.invalid]}
      >
        <Text
          color={valueText ? 'contentPrimary' : 'contentTertiary'}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} color='contentTertiary' />
      </Touchable>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: spacing.inline },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flexShrink: 1 },
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surfaceInset,
  },
  invalid: { borderColor: colors.statusCritical },
  value: { flex: 1 },
});
