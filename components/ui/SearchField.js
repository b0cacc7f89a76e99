import { TextInput, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing, typography } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  trailing,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      <Icon name='search' size={18} color='contentTertiary' />
      <TextInput
        role='searchbox'
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.contentTertiary}
        selectionColor={colors.actionPrimary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon='close-circle'
          label='Clear search'
          variant='plain'
          color='contentTertiary'
          onPress={() => onChangeText('')}
        />
      ) : null}
      {trailing}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.cardGap,
    paddingRight: spacing.xxs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surfaceInset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.header - 2,
    paddingHorizontal: spacing.compact,
    color: colors.contentPrimary,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
