import { areEstimateInputsEqual } from './estimate.js';

/** True when both estimates have the same `inputs` and `rateTableVersion`. Null equals nothing. */
export function areEstimatesEqual(first, second) {
  if (!first || !second) return false;
  return (
    first.rateTableVersion === second.rateTableVersion &&
    areEstimateInputsEqual(first.inputs, second.inputs)
  );
}
