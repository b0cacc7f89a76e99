const MATCH_KEY_PREFIX = 'matches';

/** The key of any query whose data holds a match or a recommendation. */
export function createMatchQueryKey(...keyParts) {
  return [MATCH_KEY_PREFIX, ...keyParts];
}

export function isMatchQuery(query) {
  return query.queryKey[0] === MATCH_KEY_PREFIX;
}

/** Call after the profile, Journey, exclusions or shelf have changed. */
export function invalidateMatchQueries(queryClient) {
  return queryClient.invalidateQueries({ predicate: isMatchQuery });
}
