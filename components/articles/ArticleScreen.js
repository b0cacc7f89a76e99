import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { useArticle } from '../../hooks/useArticles';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { ReviewNote } from '../reviews/ReviewNote';
import {
  Divider,
  EmptyState,
  FadeIn,
  PageHeading,
  QueryView,
  Screen,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../ui';
import { CoverArt } from '../visuals';
import { ArticleBody } from './ArticleBody';

const COVER_HEIGHT = 240;

export function ArticleScreen() {
  const { articleId } = useLocalSearchParams();
  const query = useArticle(articleId);

  return (
    <Screen title='Article' onRefresh={query.refetch}>
      {query.error?.status === 404 ? (
        <EmptyState
          illustration='articles'
          title='This article has gone'
          message='It is no longer published.'
          actionLabel='Browse articles'
          onActionPress={() => router.dismissTo('/articles')}
        />
      ) : (
        <QueryView query={query} skeleton={<ArticleSkeleton />}>
          {article => <ArticleContent article={article} />}
        </QueryView>
      )}
    </Screen>
  );
}

function ArticleContent({ article }) {
  const styles = useStyles(createStyles);

  return (
    <FadeIn style={styles.article}>
      <CoverArt cover={article.cover} style={styles.cover} />
      <View style={styles.panel}>
        <PageHeading
          overline={article.tags.join(' · ')}
          title={article.title}
          description={article.summary}
        />
        <Text variant='caption'>
          {formatDate(article.publishedAt)} · {article.readingMinutes} min read
        </Text>
        <ReviewNote review={article.review} />
        <Divider style={styles.divider} />
        <ArticleBody markdown={article.body} />
      </View>
    </FadeIn>
  );
}

function ArticleSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={COVER_HEIGHT} radius={radii.card} />
      <Skeleton width='30%' height={16} />
      <Skeleton width='85%' height={36} />
      <Skeleton height={120} />
    </SkeletonGroup>
  );
}

const createStyles = ({ colors }) => ({
  article: { marginHorizontal: -spacing.lg },
  cover: { height: COVER_HEIGHT },
  panel: {
    gap: spacing.sm,
    marginTop: -spacing.xxl,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfacePage,
  },
  divider: { marginVertical: spacing.sm },
});
