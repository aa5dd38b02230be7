/** @import { RateTable } from '../api/schema' */
import { useUserValue } from './useUserValue';

/** @returns {RateTable | null} The cached table; null until the first sync. */
export function useRateTable() {
  const [rateTable] = useUserValue('rateTable');
  return rateTable;
}
