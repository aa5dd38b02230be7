import { getSessionItems } from '../../test/support/sessionItems';
import { createNetworkSwitch } from './createNetworkSwitch';

function applyTextScale(textScale) {
  document.addEventListener('DOMContentLoaded', () => {
    document.documentElement.style.textSizeAdjust = `${textScale * 100}%`;
  });
}

/** Controls the browser preview in `page` as a test would control a phone. */
export async function createPhone(page, { apiUrl, safeAreaInsets, textScale }) {
  const context = page.context();
  const previewUrl = process.env.PREVIEW_URL;
  const deviceCalls = [];

  await page.exposeFunction('recordDeviceCall', (name, argument) => {
    deviceCalls.push({ name, argument });
  });
  await page.addInitScript((url) => {
    window.previewSettings = { apiUrl: url, onDeviceCall: window.recordDeviceCall };
  }, apiUrl);
  if (textScale !== 1) await page.addInitScript(applyTextScale, textScale);

  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

  async function storeSession(account) {
    // Any file of the preview gives access to its localStorage without starting the app.
    await page.goto(`${previewUrl}/metadata.json`);
    await page.evaluate((items) => {
      Object.entries(items).forEach(([key, value]) => {
        localStorage.setItem(`secureStore.${key}`, value);
      });
    }, getSessionItems(account));
  }

  return {
    /** Starts or restarts the app, keeping its storage. With `account`, it starts signed in. */
    async openApp(account) {
      if (account) await storeSession(account);
      await page.goto(previewUrl);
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
