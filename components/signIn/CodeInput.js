import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { FieldError, Text } from '../ui';

export const CODE_LENGTH = 6;

/**
 * Six cells drawn beneath one invisible input, so that autofill, paste and
 * screen readers see a single field.
 */
export function CodeInput({ value, error, onChange }) {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  // `maxLength` would truncate a pasted "123 456" before the space is removed.
  function handleChangeText(text) {
    onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH));
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === activeIndex && styles.activeCell,
                error && styles.invalidCell,
              ]}
            >
              <Text variant='section' maxFontSizeMultiplier={1.6}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label='Six-digit code'
          accessibilityHint={error ?? undefined}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode='numeric'
          autoComplete='one-time-code'
          autoFocus
          caretHidden
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surfaceInset,
  },
  activeCell: {
    borderWidth: 2,
    borderColor: colors.contentAccent,
    backgroundColor: colors.surfaceRaised,
  },
  invalidCell: { borderColor: colors.statusCritical },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});
