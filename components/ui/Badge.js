import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { colors } = useTheme();
  const { content, surface } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[surface] }, style]}>
      {icon ? (
        <Icon name={icon} size={13} color={content} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[content] }]} />
      )}
      <Text variant='micro' color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.inline,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
});
