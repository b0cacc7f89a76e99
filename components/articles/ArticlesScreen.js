import { useState } from 'react';

import { useArticles } from '../../hooks/useArticles';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { TabHeaderActions } from '../navigation/TabHeaderActions';
import { Chip, ChipRow, EmptyState, ListScreen, SkeletonList } from '../ui';
import { ArticleCard } from './ArticleCard';

const NO_FILTERS = {};

const renderArticle = ({ item }) => <ArticleCard article={item} />;
const getArticleId = article => article.id;

export function ArticlesScreen() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useArticles(filters);
  // From the unfiltered list, so that the chips stay while a filter loads.
  const tags = useArticles(NO_FILTERS).data?.tags ?? [];
  const isFiltered = filters !== NO_FILTERS;
  useRefetchOnFocus(query);

  const chips = (
    <ChipRow>
      <Chip
        label='All'
        isSelected={!isFiltered}
        onPress={() => setFilters(NO_FILTERS)}
      />
      <Chip
        label='Trends'
        isSelected={filters.isTrend === true}
        onPress={() => setFilters({ isTrend: true })}
      />
      {tags.map(tag => (
        <Chip
          key={tag}
          label={tag}
          isSelected={filters.tag === tag}
          onPress={() => setFilters({ tag })}
        />
      ))}
    </ChipRow>
  );

  const empty = isFiltered ? (
    <EmptyState
      illustration='articles'
      title='Nothing here yet'
      message='There are no articles on this just now.'
      actionLabel='Show all articles'
      onActionPress={() => setFilters(NO_FILTERS)}
    />
  ) : (
    <EmptyState
      illustration='articles'
      title='No articles yet'
      message='New reading will appear here as soon as it is published.'
      actionLabel='Check again'
      onActionPress={() => query.refetch()}
    />
  );

  return (
    <ListScreen
      title='Articles'
      headerActions={<TabHeaderActions />}
      query={query}
      data={query.data?.articles}
      renderItem={renderArticle}
      keyExtractor={getArticleId}
      header={chips}
      skeleton={<SkeletonList count={2} height={330} />}
      empty={empty}
    />
  );
}
