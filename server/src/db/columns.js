import { bigint, timestamp } from 'drizzle-orm/pg-core';

export function instant() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** Whole won. */
export function money() {
  return bigint({ mode: 'number' });
}

/** Orders rows that were created within the same millisecond. */
export function insertionOrder() {
  return bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
}
