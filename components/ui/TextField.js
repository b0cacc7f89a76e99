import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { LOCALE } from '../../config/locale';
import { useTheme } from '../../contexts/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing, typography } from '../../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

function formatCounter({ value = '', maxLength }) {
  return [value.length, maxLength]
    .map(count => count.toLocaleString(LOCALE))
    .join(' / ');
}

export function TextField({
  label,
  error,
  hint,
  isOptional = false,
  showsCounter = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant='label' style={styles.label}>
          {label}
        </Text>
        {isOptional && <Text variant='caption'>Optional</Text>}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.contentTertiary}
        selectionColor={colors.actionPrimary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
      {error || hint || showsCounter ? (
        <View style={styles.messageRow}>
          <View style={styles.message}>
            <FieldError message={error} />
            {hint && !error ? <Text variant='caption'>{hint}</Text> : null}
          </View>
          {showsCounter && (
            <Text variant='caption'>{formatCounter(inputProps)}</Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

/** A TextField bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, rules, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: spacing.inline },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flexShrink: 1 },
  messageRow: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardGap,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surfaceInset,
    color: colors.contentPrimary,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 140, maxHeight: 260, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.contentAccent,
    backgroundColor: colors.surfaceRaised,
    outlineColor: colors.contentAccent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: {
    borderColor: colors.statusCritical,
    outlineColor: colors.statusCritical,
  },
});
