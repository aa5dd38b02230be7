/** Runs in the page. */
function reportOnlineState(isOnline) {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

/**
 * Returns `setOnline`, which disconnects `page` from the API. Playwright's setOffline would also
 * block the preview's own files, whereas an installed app starts without a network.
 */
export async function createNetworkSwitch(page, apiUrl) {
  const openSockets = new Set();
  let offlineOverrides = null;

  await page.routeWebSocket('**/hub/**', (socket) => {
    if (offlineOverrides) return socket.close();
    openSockets.add(socket).add(socket.connectToServer());
  });

  async function disconnect() {
    offlineOverrides ??= [
      await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected')),
      await page.addInitScript(reportOnlineState, false),
    ];
    await Promise.all([...openSockets].map((socket) => socket.close()));
    openSockets.clear();
  }

  async function reconnect() {
    await Promise.all(offlineOverrides?.map((override) => override.dispose()) ?? []);
    offlineOverrides = null;
  }

  return async function setOnline(isOnline) {
    await (isOnline ? reconnect() : disconnect());
    await page.evaluate(reportOnlineState, isOnline);
  };
}
