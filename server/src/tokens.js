import { createHash, createHmac, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export const TOKEN_PATTERN = /^[\w-]{43}$/;

export function createToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** A token cannot be guessed, so its hash needs no key. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

/** For values that could be enumerated without the key: phone numbers, addresses and codes. */
export function createKeyedHash(secret, parts) {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
