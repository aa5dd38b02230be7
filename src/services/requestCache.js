export const REQUESTS_QUERY_KEY = ['requests'];

/** Replaces a fetch in flight, whose response could predate the change that prompted this call. */
export async function refetchRequests(queryClient) {
  await queryClient.cancelQueries({ queryKey: REQUESTS_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: REQUESTS_QUERY_KEY });
}

export function findCachedRequest(queryClient, id) {
  return queryClient.getQueryData(REQUESTS_QUERY_KEY)?.find((request) => request.id === id);
}

/**
 * Merges `change` into the cached request with its id and refetches, because a hub event carries
 * neither the confirmed time nor the note. A change that is not newer than the cache is ignored.
 * @param {{ id: string, status: string, updatedAt: string }} change
 * @returns {boolean} False when the change was ignored.
 */
export function applyRequestChange(queryClient, change) {
  const cachedRequest = findCachedRequest(queryClient, change.id);
  if (cachedRequest && new Date(change.updatedAt) <= new Date(cachedRequest.updatedAt))
    return false;

  queryClient.setQueryData(REQUESTS_QUERY_KEY, (requests) =>
    requests?.map((request) => (request.id === change.id ? { ...request, ...change } : request)),
  );
  refetchRequests(queryClient);
  return true;
}

export function addCachedRequest(queryClient, request) {
  if (findCachedRequest(queryClient, request.id)) return;
  queryClient.setQueryData(REQUESTS_QUERY_KEY, (requests) => requests && [request, ...requests]);
}
