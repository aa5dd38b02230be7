/** The API gave no answer: no connection, a timeout, or a response from something else. */
export const NETWORK_ERROR = 'NETWORK_ERROR';
/** The user signed out while the call was in flight, so its result must not be used. */
export const SESSION_CHANGED = 'SESSION_CHANGED';

export class ApiError extends Error {
  constructor({ code, message, status = null, fields = {}, retryAfterSeconds = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** True when the server rejected this input, so sending it again unchanged gives the same answer. */
export function isRefusal(error) {
  return [400, 404, 409, 413, 422].includes(error.status);
}
