const NEXT_STATUSES = {
  pending: ['accepted', 'declined', 'cancelled'],
  accepted: ['scheduled'],
  scheduled: ['completed'],
  completed: [],
  declined: [],
  cancelled: [],
};

export const REQUEST_STATUSES = Object.keys(NEXT_STATUSES);

/** The statuses from which a request can still move. */
export const OPEN_REQUEST_STATUSES = REQUEST_STATUSES.filter(
  (status) => NEXT_STATUSES[status].length > 0,
);

export function canTransition(fromStatus, toStatus) {
  return NEXT_STATUSES[fromStatus].includes(toStatus);
}

export function isRequestOpen(request) {
  return OPEN_REQUEST_STATUSES.includes(request.status);
}
