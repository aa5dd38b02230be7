/** Calls `send(index)` `count` times at once, and returns the responses' statuses, sorted. */
export async function sendConcurrently(count, send) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  return responses.map(({ status }) => status).sort();
}
