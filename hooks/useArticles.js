import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '../contexts/AuthContext';
import { createMatchQueryKey } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';

/** @typedef {import('../services/apiTypes').components['schemas']['Article']} Article */
/** @typedef {import('../services/apiTypes').components['schemas']['ArticleSummary']} ArticleSummary */
/** @typedef {import('../services/apiTypes').components['schemas']['ArticlePage']} ArticlePage */

/** @param {{pages: ArticlePage[]}} data */
const mergePages = ({ pages }) => ({
  articles: pages.flatMap(page => page.articles),
  tags: pages[0].tags,
});

/** @param {{tag?: string, isTrend?: boolean}} filters */
export function useArticles(filters) {
  const api = useApi();

  return useInfiniteQuery({
    queryKey: ['articleList', filters],
    queryFn: ({ pageParam, signal }) =>
      api.get('/articles', { params: { ...filters, page: pageParam }, signal }),
    initialPageParam: 1,
    getNextPageParam: page => page.nextPage,
    select: mergePages,
    ...persistQueryIn('articles'),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<ArticleSummary[]>} */
export function useSuggestedArticles() {
  const api = useApi();

  return useQuery({
    queryKey: createMatchQueryKey('suggestedArticles'),
    queryFn: ({ signal }) => api.get('/articles/suggested', { signal }),
    select: reply => reply.articles,
    ...persistQueryIn('articles'),
  });
}

function useArticleOptions(articleId) {
  const api = useApi();

  return {
    queryKey: ['articles', articleId],
    queryFn: ({ signal }) =>
      api.get(`/articles/${encodeURIComponent(articleId)}`, { signal }),
    ...persistQueryIn('articles'),
  };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Article>} */
export function useArticle(articleId) {
  return useQuery(useArticleOptions(articleId));
}

/** Observes the cache without fetching. */
export function useIsArticleCached(articleId) {
  const options = useArticleOptions(articleId);

  return useQuery({ ...options, enabled: false }).data !== undefined;
}
