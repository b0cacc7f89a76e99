import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  accent: 'sparkles-outline',
  positive: 'checkmark-circle',
  caution: 'alert-circle',
  critical: 'warning',
  information: 'information-circle',
};

export function Notice({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  onActionPress,
  style,
  children,
}) {
  const { colors } = useTheme();
  const { content, surface } = tones[tone];
  const isAlert = tone === 'critical';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <View style={[styles.notice, { backgroundColor: colors[surface] }, style]}>
      <Icon name={icon} size={19} color={content} />
      <View style={styles.body}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          aria-live='polite'
          style={styles.texts}
        >
          {title ? (
            <Text variant='label' color={content} style={styles.title}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant='detail'>{message}</Text> : null}
        </View>
        {children}
        {actionLabel ? (
          <Touchable onPress={onActionPress} style={styles.action}>
            <Text variant='label' color={content}>
              {actionLabel}
            </Text>
            <Icon name='chevron-forward' size={14} color={content} />
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.compact,
    padding: spacing.cardGap,
    borderRadius: radii.button,
  },
  body: { flex: 1, gap: spacing.sm },
  texts: { gap: spacing.xxs },
  title: { lineHeight: 20 },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    marginVertical: -spacing.md,
  },
});
