/** The secure-store items of a phone on which `account` is signed in. */
export function getSessionItems({ token, user }) {
  return { session: JSON.stringify({ token, user }) };
}
