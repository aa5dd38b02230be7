import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createQueryClient } from '../../src/services/queryClient';
import {
  addCachedRequest,
  applyRequestChange,
  REQUESTS_QUERY_KEY,
} from '../../src/services/requestCache';
import { addCleanup } from '../support/cleanups';

const ACCEPTED_REQUEST = { id: 'a', status: 'accepted', updatedAt: '2027-01-11T01:00:00.000Z' };
const NEWER_CHANGE = { id: 'a', status: 'scheduled', updatedAt: '2027-01-11T01:00:00.001Z' };

/** `resolvers` holds one function per fetch so far, which answers that fetch. */
function observeRequests(initialData) {
  const queryClient = createQueryClient();
  const resolvers = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: REQUESTS_QUERY_KEY,
    queryFn: () => new Promise((resolve) => resolvers.push(resolve)),
    initialData,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  addCleanup(observer.subscribe(() => {}));
  return {
    queryClient,
    resolvers,
    getRequests: () => queryClient.getQueryData(REQUESTS_QUERY_KEY),
  };
}

test('a newer change is applied before the refetch answers', () => {
  const { queryClient, getRequests } = observeRequests([ACCEPTED_REQUEST]);

  applyRequestChange(queryClient, NEWER_CHANGE);

  expect(getRequests()).toEqual([NEWER_CHANGE]);
});

test.each([
  ['older than', '2027-01-11T00:59:59.999Z'],
  ['as old as', ACCEPTED_REQUEST.updatedAt],
])('a change %s the cached request is ignored', (_, updatedAt) => {
  const { queryClient, getRequests } = observeRequests([ACCEPTED_REQUEST]);

  applyRequestChange(queryClient, { id: 'a', status: 'pending', updatedAt });

  expect(getRequests()).toEqual([ACCEPTED_REQUEST]);
});

test('a change to a request that is not cached causes a refetch', async () => {
  const { queryClient, resolvers } = observeRequests([]);

  applyRequestChange(queryClient, NEWER_CHANGE);

  await waitFor(() => expect(resolvers).toHaveLength(1));
});

test('a first response that predates a change is discarded', async () => {
  const { queryClient, resolvers, getRequests } = observeRequests(undefined);

  applyRequestChange(queryClient, NEWER_CHANGE);
  await waitFor(() => expect(resolvers).toHaveLength(2));
  resolvers[1]([NEWER_CHANGE]);
  resolvers[0]([ACCEPTED_REQUEST]);

  await waitFor(() => expect(getRequests()).toEqual([NEWER_CHANGE]));
});

test('a replayed request is not cached twice', () => {
  const { queryClient, getRequests } = observeRequests([ACCEPTED_REQUEST]);

  addCachedRequest(queryClient, ACCEPTED_REQUEST);

  expect(getRequests()).toHaveLength(1);
});
