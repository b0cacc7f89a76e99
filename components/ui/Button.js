import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'contentOnFill',
  secondary: 'contentPrimary',
  tertiary: 'contentAccent',
  destructive: 'contentOnFill',
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const contentColor = disabled ? 'contentTertiary' : CONTENT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[disabled && variant !== 'tertiary' ? 'secondary' : variant],
        isSmall && styles.small,
        style,
      ]}
      {...props}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && (
          <Icon name={icon} size={isSmall ? 16 : 19} color={contentColor} />
        )}
        <Text
          variant={isSmall ? 'label' : 'bodyStrong'}
          color={contentColor}
          align='center'
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator
          color={colors[contentColor]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }) => ({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    // The label's color shows the disabled state and stays legible.
    opacity: 1,
  },
  primary: { backgroundColor: colors.actionPrimary, ...shadows.primaryButton },
  secondary: { backgroundColor: colors.surfaceInset },
  tertiary: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  destructive: { backgroundColor: colors.statusCritical },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.cardGap },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
