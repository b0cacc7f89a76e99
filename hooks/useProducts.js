import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import { useApi } from '../contexts/AuthContext';
import { createMatchQueryKey } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';
import { useIsOnline } from './useIsOnline';

/** @typedef {import('../services/apiTypes').components['schemas']['Product']} Product */
/** @typedef {import('../services/apiTypes').components['schemas']['ProductSummary']} ProductSummary */
/** @typedef {import('../services/apiTypes').components['schemas']['CatalogPage']} CatalogPage */

// A refetch reloads every page that the user has scrolled through.
const CATALOG_STALE_TIME_MS = 5 * 60 * 1000;

/** @param {{pages: CatalogPage[]}} data */
function selectCatalog({ pages }) {
  const { totalCount, correctedSearch, currency } = pages[0];
  const products = pages.flatMap(page => page.products);
  return { products, totalCount, correctedSearch, currency };
}

/** `filters` are the query parameters of GET /products; undefined ones are off. */
export function useCatalog(filters) {
  const api = useApi();
  const isOnline = useIsOnline();

  return useInfiniteQuery({
    queryKey: createMatchQueryKey('catalog', filters),
    queryFn: ({ pageParam, signal }) =>
      api.get('/products', { params: { ...filters, page: pageParam }, signal }),
    initialPageParam: 1,
    getNextPageParam: lastPage => lastPage.nextPage,
    select: selectCatalog,
    // Offline, the previous results would stay and pass for the filtered ones.
    placeholderData: isOnline ? keepPreviousData : undefined,
    staleTime: CATALOG_STALE_TIME_MS,
    ...persistQueryIn('catalog'),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Product>} */
export function useProduct(productId) {
  const api = useApi();

  return useQuery({
    queryKey: createMatchQueryKey('product', productId),
    queryFn: ({ signal }) =>
      api.get(`/products/${encodeURIComponent(productId)}`, { signal }),
    ...persistQueryIn('catalog'),
  });
}

/** @returns {import('@tanstack/react-query').UseMutationResult<ProductSummary>} */
export function useBarcodeLookup() {
  const api = useApi();

  return useMutation({
    mutationFn: barcode =>
      api.get('/products/by-barcode', { params: { barcode } }),
  });
}
