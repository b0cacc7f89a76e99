import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAds } from '../../hooks/useAds';
import { useLargeText } from '../../hooks/useLargeText';
import { spacing } from '../../theme';
import { Card, Text } from '../ui';
import { CoverArt } from '../visuals';

/** Slots with different `index` values show different banners, if there are enough. */
export function AdSlot({ index, style }) {
  const ads = useAds();
  const isLargeText = useLargeText();

  if (ads.length === 0) return null;

  const { title, message, actionLabel, targetPath, cover } =
    ads[index % ads.length];

  return (
    <Card
      role='link'
      aria-label={`Advertisement: ${title}. ${message} ${actionLabel}`}
      onPress={() => router.navigate(targetPath)}
      style={[styles.card, style]}
    >
      <View style={styles.text}>
        <Text variant='micro'>Ad · Tresswise</Text>
        <Text variant='heading'>{title}</Text>
        <Text variant='caption'>{message}</Text>
        <Text variant='label' color='contentAccent' style={styles.action}>
          {actionLabel}
        </Text>
      </View>
      {!isLargeText && <CoverArt cover={cover} style={styles.cover} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  text: { flex: 1, gap: spacing.xxs, padding: spacing.lg },
  action: { marginTop: spacing.inline },
  cover: { width: '32%' },
});
