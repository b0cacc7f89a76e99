import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { useEffect, useRef } from 'react';

import { useApi, useAuth } from '../contexts/AuthContext';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import { CART_QUERY_KEY } from './useCart';
import { useSocketEvents } from './useSocketEvents';

/** @typedef {import('../services/apiTypes').components['schemas']['Order']} Order */

const ORDERS_QUERY_KEY = ['orders'];
const ORDER_LIST_QUERY_KEY = [...ORDERS_QUERY_KEY, 'list'];
const PAYMENT_MUTATION_KEY = ['orderPayment'];
const UNPAID_REFETCH_INTERVAL_MS = 10_000;
const CANCELLABLE_REFETCH_INTERVAL_MS = 60_000;

const createOrderQueryKey = orderId => [...ORDERS_QUERY_KEY, orderId];
const isUnpaid = order => order?.status === 'pending_payment';

/** No event announces a lost webhook, or the end of the cancellation period. */
function getRefetchInterval(order) {
  if (isUnpaid(order)) return UNPAID_REFETCH_INTERVAL_MS;
  return order?.canCancel ? CANCELLABLE_REFETCH_INTERVAL_MS : false;
}

export function getPaymentPath(orderId) {
  return `/orders/${orderId}/payment`;
}

function useLiveOrders() {
  const queryClient = useQueryClient();
  const refetchOrders = () =>
    queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY });

  useSocketEvents({ order_updated: refetchOrders, connect: refetchOrders });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Order[]>} */
export function useOrders() {
  const api = useApi();
  const { isSignedIn } = useAuth();
  useLiveOrders();

  return useInfiniteQuery({
    queryKey: ORDER_LIST_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/orders', { params: { cursor: pageParam }, signal }),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    enabled: isSignedIn,
    staleTime: 0,
  });
}

/**
 * Each refetch of an unpaid order makes the server ask the payment processor,
 * so the result arrives even when the processor's webhook does not.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<Order>}
 */
export function useOrder(orderId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { isSignedIn } = useAuth();
  useLiveOrders();

  const query = useQuery({
    queryKey: createOrderQueryKey(orderId),
    queryFn: ({ client, queryKey, signal }) =>
      isUnpaid(client.getQueryData(queryKey))
        ? api.post(`/orders/${orderId}/refresh`, undefined, { signal })
        : api.get(`/orders/${orderId}`, { signal }),
    refetchInterval: ({ state }) => getRefetchInterval(state.data),
    enabled: isSignedIn,
    staleTime: 0,
  });

  const status = query.data?.status;
  useEffect(() => {
    if (status) {
      queryClient.invalidateQueries({ queryKey: CART_QUERY_KEY });
      queryClient.invalidateQueries({ queryKey: ORDER_LIST_QUERY_KEY });
    }
  }, [queryClient, status]);

  return query;
}

/** Requests for the same address and total share one key, so they make one order. */
export function usePlaceOrder() {
  const api = useApi();
  const queryClient = useQueryClient();
  const keysByRequest = useRef({});

  return useMutation({
    mutationFn: request => {
      const idempotencyKey = (keysByRequest.current[JSON.stringify(request)] ??=
        randomUUID());
      return api.post('/orders', request, {
        headers: { 'Idempotency-Key': idempotencyKey },
      });
    },
    onSuccess: order =>
      queryClient.setQueryData(createOrderQueryKey(order.id), order),
    onError: error => {
      // A 409 is a definite refusal: no order exists that a retry could repeat.
      if (error.status === 409) {
        keysByRequest.current = {};
        return queryClient.invalidateQueries({ queryKey: CART_QUERY_KEY });
      }
    },
  });
}

/**
 * Opens the processor's page in a browser sheet. The page returns to the
 * payment screen, which also works when the app was killed in the meantime.
 * Only the order fetched afterwards says whether the payment succeeded.
 */
export function usePayOrder() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { openBrowserSheet } = useDeviceServices();

  return useMutation({
    mutationKey: PAYMENT_MUTATION_KEY,
    mutationFn: async orderId => {
      const returnUrl = createURL(getPaymentPath(orderId));
      const { pageUrl } = await api.post(`/orders/${orderId}/payment`, {
        returnUrl,
      });
      await openBrowserSheet(pageUrl, returnUrl);
    },
    onSettled: (_result, _error, orderId) =>
      queryClient.invalidateQueries({ queryKey: createOrderQueryKey(orderId) }),
  });
}

/** The state of the order's latest `usePayOrder` call, from whichever screen made it. */
export function usePaymentAttempt(orderId) {
  const attempts = useMutationState({
    filters: { mutationKey: PAYMENT_MUTATION_KEY },
  });
  return attempts.findLast(attempt => attempt.variables === orderId);
}

export function useCancelOrder(orderId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = createOrderQueryKey(orderId);

  return useMutation({
    mutationFn: () => api.post(`/orders/${orderId}/cancel`),
    onSuccess: order => queryClient.setQueryData(queryKey, order),
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
