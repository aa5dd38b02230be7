/** @import { Partner } from '../api/schema' */
import { hashKey, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

const DEFAULT_PAGE_SIZE = 30;

/** An edit to the directory between two pages can repeat a partner, so ids are deduplicated. */
function flattenPages({ pages }) {
  const partners = pages.flatMap((page) => page.partners);
  return [...new Map(partners.map((partner) => [partner.id, partner])).values()];
}

/**
 * A paged search whose `data` is a Partner[]. It waits while `area` is null. `filters` are the
 * API's `inpatient`, `outpatient` and `searchQuery`.
 */
export function usePartnersQuery({ type, area, pageSize = DEFAULT_PAGE_SIZE, ...filters }) {
  const { api } = useServices();
  const query = { type, ...area, ...filters, limit: pageSize };
  const fetchPage = ({ pageParam: offset }) =>
    api.get('/partners', { params: { query: { ...query, offset } } });

  return useInfiniteQuery({
    queryKey: ['partners', query],
    queryFn: area ? fetchPage : skipToken,
    initialPageParam: 0,
    getNextPageParam: ({ hasMore }, pages) => (hasMore ? pages.length * pageSize : null),
    select: flattenPages,
    meta: { areaKey: hashKey([area]) },
    // A change of filter keeps the old results until the new ones arrive; a change of area does not.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.meta.areaKey === hashKey([area]) ? previousData : undefined,
  });
}

/** @returns {Partner | undefined} */
function findListedPartner(queryClient, id) {
  return queryClient
    .getQueriesData({ queryKey: ['partners'] })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((partner) => partner.id === id);
}

/** Starts from a cached search result, so that a listed partner opens at once, even offline. */
export function usePartnerQuery(id) {
  const { api, queryClient } = useServices();
  return useQuery({
    queryKey: ['partner', id],
    queryFn: () => api.get('/partners/{id}', { params: { path: { id } } }),
    initialData: () => findListedPartner(queryClient, id),
  });
}
