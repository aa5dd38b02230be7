import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';
import { useUserValue } from './useUserValue';

/**
 * Returns the query with `comparison`: the response of GET /cases plus its `criteria` and
 * `fetchedAt`. The last comparison for the accident's own criteria is stored on the phone, and
 * replaces a failed call.
 * @param {{ criteria: { grade: number, days: number, visits: number, total?: number } }} options
 */
export function useSimilarCasesQuery({ accidentId, criteria, isWhatIf }) {
  const { api } = useServices();
  const [storedComparison, storeComparison] = useUserValue(`similarCases:${accidentId}`);
  const { data, error, isPlaceholderData, isFetching, refetch } = useQuery({
    queryKey: ['similarCases', criteria],
    async queryFn() {
      const cases = await api.get('/cases', { params: { query: criteria } });
      const comparison = { ...cases, criteria, fetchedAt: new Date().toISOString() };
      if (!isWhatIf) storeComparison(comparison);
      return comparison;
    },
    placeholderData: keepPreviousData,
  });

  const comparison = data ?? (error && !isWhatIf ? storedComparison : null);
  return { comparison, error, isPlaceholderData, isFetching, refetch };
}
