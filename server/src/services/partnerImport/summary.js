export const EMPTY_SUMMARY = {
  added: 0,
  changed: 0,
  unchanged: 0,
  refused: 0,
  withoutCoordinates: 0,
  hiddenHospitals: 0,
  lastRowNumber: 0,
};

/** Returns `summary` with the results of planRow for further rows counted in. */
export function addToSummary(summary, plans) {
  const result = { ...summary };
  for (const { outcome, partner, rowNumber } of plans) {
    const isHiddenHospital = partner?.type === 'hospital' && !partner.acceptsAutoInsurance;
    result[outcome] += 1;
    if (partner?.lat === null) result.withoutCoordinates += 1;
    if (outcome === 'added' && isHiddenHospital) result.hiddenHospitals += 1;
    result.lastRowNumber = rowNumber;
  }
  return result;
}
