/** Runs every repository's `deleteExpired`: codes, sessions and rate-limit counters. */
export async function deleteExpiredRecords(repositories, now = new Date()) {
  for (const repository of Object.values(repositories)) await repository.deleteExpired?.(now);
}
