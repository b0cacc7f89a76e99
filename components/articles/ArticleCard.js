import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsArticleCached } from '../../hooks/useArticles';
import { spacing } from '../../theme';
import { Badge, Card, Text } from '../ui';
import { CoverArt } from '../visuals';

export const ArticleCard = memo(function ArticleCard({
  article: { id, title, summary, cover, tags, isTrend, readingMinutes },
  isCompact = false,
  style,
}) {
  const isCached = useIsArticleCached(id);

  return (
    <Card
      role='link'
      onPress={() => router.push(`/articles/${id}`)}
      style={[styles.card, style]}
    >
      <CoverArt
        cover={cover}
        style={isCompact ? styles.compactCover : styles.cover}
      />
      <View style={styles.text}>
        {tags.length > 0 && <Text variant='overline'>{tags[0]}</Text>}
        <Text variant='heading'>{title}</Text>
        {!isCompact && <Text variant='detail'>{summary}</Text>}
        <View style={styles.details}>
          <Text variant='caption'>{readingMinutes} min read</Text>
          {isTrend && <Badge tone='accent' icon='trending-up' label='Trend' />}
          {isCached && (
            <Badge tone='positive' icon='checkmark' label='Saved offline' />
          )}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  cover: { height: 188 },
  compactCover: { height: 124 },
  text: { flexGrow: 1, gap: spacing.inline, padding: spacing.lg },
  details: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
  },
});
