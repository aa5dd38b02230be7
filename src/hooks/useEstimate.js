import { useMemo } from 'react';
import { calculateEstimate } from '../../domain/estimate';
import { useRateTable } from './useRateTable';

/** Derives the estimate from the current inputs and cached rates; null without a grade or rates. */
export function useEstimate({ injury, faultPct }) {
  const rateTable = useRateTable();
  return useMemo(() => {
    if (!injury?.grade || !rateTable) return null;
    const inputs = { injury, faultPct };
    return { ...calculateEstimate({ ...inputs, rateTable }), inputs };
  }, [injury, faultPct, rateTable]);
}
