export const CLAIM_STEPS = ['record', 'treatment', 'estimate', 'send'];

/** Returns the first of CLAIM_STEPS that is not done, or null when all are. */
export function getNextClaimStep({ injury, hasEstimate, sharedAt }) {
  if (!injury?.grade) return 'treatment';
  if (!hasEstimate) return 'estimate';
  return sharedAt ? null : 'send';
}
