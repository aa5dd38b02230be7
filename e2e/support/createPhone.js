import { createNetworkSwitch } from './createNetworkSwitch';

/** Runs in the page, before dev/index.js. */
function addPreviewSettings(settings) {
  window.previewSettings = {
    ...window.previewSettings,
    ...settings,
    onDeviceCall: (...call) => window.recordDeviceCall(...call),
  };
}

/** Controls the browser preview in `page` as a test would control a phone. */
export async function createPhone(page, { apiUrl, safeAreaInsets, textScale }) {
  const context = page.context();
  const deviceCalls = [];

  await page.exposeFunction('recordDeviceCall', (name, argument) => {
    deviceCalls.push({ name, argument });
  });
  await page.addInitScript(addPreviewSettings, { apiUrl, textScale });

  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

  return {
    /** Starts or restarts the app, keeping its storage. With `account`, it starts signed in. */
    async openApp(account) {
      const session = account && { token: account.token, user: account.user };
      const sessionScript = await page.addInitScript(addPreviewSettings, { session });
      await page.goto(process.env.PREVIEW_URL);
      // A later reload must not sign in again.
      await sessionScript.dispose();
      await page.locator('#root > *').first().waitFor();
    },

    setOnline: await createNetworkSwitch(page, apiUrl),

    async allowLocation({ lat, lng }) {
      await context.setGeolocation({ latitude: lat, longitude: lng });
      await context.grantPermissions(['geolocation']);
    },

    async blockLocation() {
      await context.clearPermissions();
      // Chromium denies every permission that is missing from a grant.
      await context.grantPermissions([]);
    },

    /** The argument of each call so far to an adapter method, such as 'shareText'. */
    listDeviceCalls(name) {
      return deviceCalls.filter((call) => call.name === name).map((call) => call.argument);
    },
  };
}
