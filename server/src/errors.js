export const STATUS_BY_ERROR_CODE = {
  INVALID_INPUT: 400,
  UNAUTHORIZED: 401,
  INVALID_CODE: 401,
  NOT_FOUND: 404,
  DUPLICATE_PENDING_REQUEST: 409,
  ESTIMATE_OUTDATED: 409,
  INVALID_TRANSITION: 409,
  REQUEST_NOT_PENDING: 409,
  PAYLOAD_TOO_LARGE: 413,
  ACCIDENT_LIMIT_REACHED: 422,
  CARE_TYPE_NOT_OFFERED: 422,
  GRADE_REQUIRED: 422,
  HEALTH_DATA_CONSENT_REQUIRED: 422,
  PARTNER_UNAVAILABLE: 422,
  TIME_SLOT_UNAVAILABLE: 422,
  UNKNOWN_RATE_TABLE: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  MAIL_UNAVAILABLE: 503,
  SERVICE_UNAVAILABLE: 503,
  SMS_UNAVAILABLE: 503,
};

/** An error whose code, message and fields are safe to send to the client. */
export class AppError extends Error {
  /** @param {keyof typeof STATUS_BY_ERROR_CODE} code */
  constructor(code, message, { fields = {}, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns `record`, or throws NOT_FOUND when it is missing. */
export function requireFound(record, resourceName) {
  if (!record) throw new AppError('NOT_FOUND', `${resourceName} not found`);
  return record;
}

// SQLSTATE classes 08, 53 and 57 (connection, resources, shutdown), and 55000, which a database
// that is not accepting connections returns.
const OUTAGE_SQLSTATE_PATTERN = /^((08|53|57)\w{3}|55000)$/;
const OUTAGE_SOCKET_CODE_PATTERN =
  /^E(CONNREFUSED|CONNRESET|HOSTUNREACH|NETUNREACH|NOENT|NOTFOUND|PIPE|TIMEDOUT|AI_AGAIN)$/;
// pg gives these errors no code.
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

function isDatabaseOutage(error) {
  if (!error) return false;
  return (
    OUTAGE_SQLSTATE_PATTERN.test(error.code) ||
    OUTAGE_SOCKET_CODE_PATTERN.test(error.code) ||
    OUTAGE_MESSAGE_PATTERN.test(error.message) ||
    isDatabaseOutage(error.cause)
  );
}

/** Classifies any thrown error. The original is kept as `cause`, for the log only. */
export function toAppError(error) {
  if (error instanceof AppError) return error;
  return isDatabaseOutage(error)
    ? new AppError('SERVICE_UNAVAILABLE', 'The database is unavailable', { cause: error })
    : new AppError('INTERNAL_ERROR', 'Internal server error', { cause: error });
}
