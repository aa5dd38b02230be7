import { createTextSchema } from './fieldSchemas.js';
import { toKoreaDateTime } from './koreaTime.js';
import { MAX_MESSAGE_LENGTH, SHARE_LIFETIME_DAYS } from './limits.js';

export const SHARE_STATUSES = ['active', 'revoked', 'expired'];

export const shareMessageSchema = createTextSchema(MAX_MESSAGE_LENGTH);

/** @returns {Date} */
export function calculateShareExpiry(createdAt) {
  return toKoreaDateTime(createdAt).plus({ days: SHARE_LIFETIME_DAYS }).toJSDate();
}

/** An active link counts as expired from `expiresAt`, whatever its stored status. */
export function getShareStatus({ status, expiresAt }, now = new Date()) {
  return status === 'active' && new Date(expiresAt) <= now ? 'expired' : status;
}
