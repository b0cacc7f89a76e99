const MAX_PAGE_COUNT = 5;

function truncatePages(data) {
  if (!data?.pageParams) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Restored data is readable at once, and is refetched when next shown. */
function createStoredQuery(query) {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      fetchStatus: 'idle',
      isInvalidated: true,
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

/**
 * Serializes a persisted client with its most recently fetched queries, up to
 * `maxLength` characters of them. Infinite queries keep their first pages.
 */
export function serializeWithinLimit(persistedClient, maxLength) {
  const newestFirst = persistedClient.clientState.queries
    .map(createStoredQuery)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  const queries = [];
  let remainingLength = maxLength;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength <= remainingLength) {
      queries.push(query);
      remainingLength -= queryLength;
    }
  }

  return JSON.stringify({
    ...persistedClient,
    clientState: { mutations: [], queries },
  });
}
