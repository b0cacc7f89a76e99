import { StyleSheet, View } from 'react-native';

import { useCompactScreen } from '../../hooks/useCompactScreen';
import { useLargeText } from '../../hooks/useLargeText';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

export function PageHeading({ overline, title, description, align }) {
  const isCompact = useCompactScreen();

  return (
    <View style={styles.pageHeading}>
      {overline ? (
        <Text variant='overline' align={align}>
          {overline}
        </Text>
      ) : null}
      <Text
        variant={isCompact ? 'title' : 'display'}
        role='heading'
        align={align}
      >
        {title}
      </Text>
      {description ? <Text align={align}>{description}</Text> : null}
    </View>
  );
}

export function Section({
  title,
  description,
  actionLabel,
  actionAccessibilityLabel = actionLabel,
  onActionPress,
  style,
  children,
}) {
  const isLargeText = useLargeText();

  return (
    <View style={[styles.section, style]}>
      <View style={!isLargeText && styles.header}>
        <View style={styles.titles}>
          <Text variant='heading' role='heading'>
            {title}
          </Text>
          {description ? <Text variant='caption'>{description}</Text> : null}
        </View>
        {actionLabel ? (
          <Button
            variant='tertiary'
            size='small'
            label={actionLabel}
            aria-label={actionAccessibilityLabel}
            onPress={onActionPress}
            style={isLargeText ? styles.stackedAction : styles.action}
          />
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pageHeading: { gap: spacing.inline, paddingVertical: spacing.inline },
  section: { gap: spacing.md, marginTop: spacing.compact },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  stackedAction: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.compact },
});
