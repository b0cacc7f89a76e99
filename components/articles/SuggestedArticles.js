import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useSuggestedArticles } from '../../hooks/useArticles';
import { Carousel, Section } from '../ui';
import { ArticleCard } from './ArticleCard';

/** Home works without this section, so it shows no loading or error state. */
export function SuggestedArticles() {
  const { data: articles = [] } = useSuggestedArticles();

  if (articles.length === 0) return null;

  return (
    <Section
      title='Reading for your hair'
      actionLabel='See all'
      actionAccessibilityLabel='See all articles'
      onActionPress={() => router.navigate('/articles')}
    >
      <Carousel>
        {articles.map(article => (
          <ArticleCard
            key={article.id}
            article={article}
            isCompact
            style={styles.card}
          />
        ))}
      </Carousel>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { width: 250 } });
