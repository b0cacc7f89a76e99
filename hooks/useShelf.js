import { useQuery } from '@tanstack/react-query';

import { useApi, useAuth } from '../contexts/AuthContext';
import { createMatchQueryKey } from '../services/matchQueries';
import { persistQueryIn } from '../services/queryPersistence';
import { useMatchMutation } from './useMatchMutation';

/** @typedef {import('../services/apiTypes').components['schemas']['Shelf']} Shelf */

const SHELF_QUERY_KEY = createMatchQueryKey('shelf');

/** @param {Shelf} shelf */
export function listFinishFirstItems({ items, finishFirstItemIds }) {
  return items.filter(item => finishFirstItemIds.includes(item.id));
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Shelf>} */
export function useShelf() {
  const api = useApi();
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: SHELF_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/shelf', { signal }),
    enabled: isSignedIn,
    ...persistQueryIn('account'),
  });
}

export function useAddShelfItem() {
  const api = useApi();
  return useMatchMutation(SHELF_QUERY_KEY, item =>
    api.post('/shelf/items', item)
  );
}

export function useAddPrivateProduct() {
  const api = useApi();
  return useMatchMutation(SHELF_QUERY_KEY, product =>
    api.post('/shelf/private-products', product)
  );
}

export function useAddDelivery() {
  const api = useApi();
  return useMatchMutation(SHELF_QUERY_KEY, orderId =>
    api.post('/shelf/deliveries', { orderId })
  );
}

export function useUpdateShelfItem(itemId) {
  const api = useApi();
  return useMatchMutation(SHELF_QUERY_KEY, changes =>
    api.patch(`/shelf/items/${itemId}`, changes)
  );
}

export function useRemoveShelfItem(itemId) {
  const api = useApi();
  return useMatchMutation(SHELF_QUERY_KEY, () =>
    api.delete(`/shelf/items/${itemId}`)
  );
}
