import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi, useAuth } from '../contexts/AuthContext';

/** @typedef {import('../services/apiTypes').components['schemas']['Cart']} Cart */
/** @typedef {import('../services/apiTypes').components['schemas']['Quote']} Quote */

export const CART_QUERY_KEY = ['cart'];
export const QUOTE_QUERY_KEY = [...CART_QUERY_KEY, 'quote'];
export const MAXIMUM_QUANTITY = 10;

/** @returns {import('@tanstack/react-query').UseQueryResult<Cart>} */
export function useCart(options) {
  const api = useApi();
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: CART_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/cart', { signal }),
    enabled: isSignedIn,
    ...options,
  });
}

/**
 * The cart's total with shipping to `addressId`, which may be undefined.
 * @returns {import('@tanstack/react-query').UseQueryResult<Quote>}
 */
export function useQuote(addressId, { enabled }) {
  const api = useApi();

  return useQuery({
    queryKey: [...QUOTE_QUERY_KEY, addressId],
    queryFn: ({ signal }) =>
      api.get('/checkout', { params: { addressId }, signal }),
    enabled,
    staleTime: 0,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

/** Each change returns the whole cart. They run in turn, so the last one wins. */
function useCartMutation(mutationFn) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    scope: { id: 'cart' },
    onSuccess: async cart => {
      await queryClient.cancelQueries({ queryKey: CART_QUERY_KEY });
      queryClient.setQueryData(CART_QUERY_KEY, cart);
      queryClient.invalidateQueries({ queryKey: QUOTE_QUERY_KEY });
    },
    onError: () => {
      queryClient.invalidateQueries({ queryKey: CART_QUERY_KEY });
    },
  });
}

export function useAddToCart() {
  const api = useApi();
  return useCartMutation(productId => api.post('/cart/items', { productId }));
}

export function useSetCartQuantity(productId) {
  const api = useApi();
  return useCartMutation(quantity =>
    api.put(`/cart/items/${productId}`, { quantity })
  );
}

export function useRemoveFromCart(productId) {
  const api = useApi();
  return useCartMutation(() => api.delete(`/cart/items/${productId}`));
}
