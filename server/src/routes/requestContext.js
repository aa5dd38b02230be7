export function getUserId(context) {
  return context.get('session').userId;
}

/** For routes under /accidents/{id}. An accident is only ever looked up together with its owner. */
export function getAccidentKey(context) {
  return { userId: getUserId(context), accidentId: context.req.valid('param').id };
}
