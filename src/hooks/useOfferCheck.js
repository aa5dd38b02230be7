import { calculateOfferCheck } from '../../domain/offerCheck';
import { useRateTable } from './useRateTable';

/** Derives the insurer's arithmetic for `accident`; null without a grade or rates. */
export function useOfferCheck(accident) {
  const rateTable = useRateTable();
  return accident.injury?.grade && rateTable
    ? calculateOfferCheck({ ...accident, rateTable })
    : null;
}
