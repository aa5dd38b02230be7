import { getConnInfo } from '@hono/node-server/conninfo';

/**
 * Each trusted proxy appends its peer to X-Forwarded-For. Entries further left come from the
 * client, and are ignored.
 */
export function getClientAddress(context, trustedProxyCount) {
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(context).remote.address ?? ''];
  return addresses[Math.max(addresses.length - 1 - trustedProxyCount, 0)].trim();
}
