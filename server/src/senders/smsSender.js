const TIMEOUT_MS = 10_000;

/** The gateway takes `{ to, text }` as JSON, with `to` in E.164, and answers 2xx once accepted. */
export function createSmsSender({ smsGatewayUrl, smsGatewayToken }) {
  return async function sendSms({ to, text }) {
    const response = await fetch(smsGatewayUrl, {
      method: 'POST',
      headers: { Authorization: `Bearer ${smsGatewayToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ to, text }),
      // Following a redirect turns the POST into a GET, whose 200 would pass for a delivery.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      const error = new Error(`The SMS gateway answered ${response.status}`);
      throw Object.assign(error, { code: `HTTP_${response.status}` });
    }
  };
}
