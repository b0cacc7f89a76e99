import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi, useAuth } from '../contexts/AuthContext';
import { QUOTE_QUERY_KEY } from './useCart';

/** @typedef {import('../services/apiTypes').components['schemas']['Address']} Address */
/** @typedef {import('../services/apiTypes').components['schemas']['Country']} Country */
/** @typedef {import('../services/apiTypes').components['schemas']['AddressField']} AddressField */

const ADDRESSES_QUERY_KEY = ['addresses'];

/** @returns {import('@tanstack/react-query').UseQueryResult<Address[]>} */
export function useAddresses() {
  const api = useApi();
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: ADDRESSES_QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await api.get('/addresses', { signal })).items,
    enabled: isSignedIn,
  });
}

function useAddressMutation(mutationFn) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: ADDRESSES_QUERY_KEY });
      queryClient.invalidateQueries({ queryKey: QUOTE_QUERY_KEY });
    },
  });
}

/** Creates an address, or replaces the one with `addressId`. */
export function useSaveAddress(addressId) {
  const api = useApi();
  return useAddressMutation(address =>
    addressId
      ? api.put(`/addresses/${addressId}`, address)
      : api.post('/addresses', address)
  );
}

export function useDeleteAddress() {
  const api = useApi();
  return useAddressMutation(addressId => api.delete(`/addresses/${addressId}`));
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Country[]>} */
export function useCountries() {
  const api = useApi();

  return useQuery({
    queryKey: ['countries'],
    queryFn: async ({ signal }) =>
      (await api.get('/countries', { signal })).items,
  });
}

/**
 * The fields that addresses in `countryCode` have besides name and street.
 * @returns {import('@tanstack/react-query').UseQueryResult<AddressField[]>}
 */
export function useCountryFields(countryCode) {
  const api = useApi();

  return useQuery({
    queryKey: ['countries', countryCode],
    queryFn: async ({ signal }) =>
      (await api.get(`/countries/${countryCode}`, { signal })).addressFields,
    enabled: Boolean(countryCode),
    staleTime: Infinity,
  });
}
