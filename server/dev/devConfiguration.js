/** Port 0 is ephemeral. Without `publicUrl`, links use the address that the server listens on. */
export function createDevConfiguration(overrides) {
  return {
    port: 0,
    authSecret: 'development-only-secret-0123456789abcdef',
    mailFrom: 'Jemok <no-reply@example.com>',
    smsDailyLimit: 5000,
    trustedProxyCount: 0,
    ...overrides,
  };
}
