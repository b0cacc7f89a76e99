import { Children, Fragment } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { lightColors } from '../../theme/colors';
import { sizes, spacing } from '../../theme';
import { Card, Divider } from './Card';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function RowGroup({ title, footer, children }) {
  return (
    <View style={styles.group}>
      {title ? (
        <Text variant='overline' role='heading' style={styles.groupTitle}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant='caption' style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

export function Row({
  icon,
  title,
  subtitle,
  value,
  tone = 'accent',
  leading,
  trailing,
  style,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.titles}>
        <Text
          color={tone === 'critical' ? 'statusCritical' : 'contentPrimary'}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle ? <Text variant='caption'>{subtitle}</Text> : null}
        {children}
      </View>
      {value ? (
        <Text
          variant='detail'
          color='contentTertiary'
          align='right'
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing ??
        (props.onPress && (
          <Icon name='chevron-forward' size={17} color='contentTertiary' />
        ))}
    </Container>
  );
}

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }) {
  const { colors } = useTheme();

  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          accessible
          // Switch does not translate `aria-label` for the native view.
          accessibilityLabel={rowProps.title}
          accessibilityState={{ checked: value }}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          hitSlop={spacing.md}
          thumbColor={lightColors.surfaceRaised}
          activeThumbColor={lightColors.surfaceRaised}
          trackColor={{
            false: colors.borderControl,
            true: colors.actionPrimary,
          }}
          ios_backgroundColor={colors.borderControl}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  groupTitle: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { marginLeft: 56 },
  footer: { marginHorizontal: spacing.xs },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.compact,
  },
  titles: { flex: 1, gap: spacing.xxs },
  title: { lineHeight: 21 },
  value: { maxWidth: '45%' },
});
