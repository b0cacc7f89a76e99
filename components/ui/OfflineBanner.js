import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner({
  message = "You're offline. Showing what's saved.",
}) {
  const styles = useStyles(createStyles);

  if (useIsOnline()) return null;

  return (
    <View accessible role='alert' aria-live='polite' style={styles.banner}>
      <Icon name='cloud-offline-outline' size={16} color='surfacePage' />
      <Text
        variant='caption'
        color='surfacePage'
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: sizes.barInset,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.contentSecondary,
  },
  message: { flexShrink: 1, fontWeight: '500' },
});
