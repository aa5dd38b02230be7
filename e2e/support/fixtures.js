import { test as base, expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { startE2eServer } from '../../server/test/e2e/startE2eServer.js';
import { resources } from '../../src/i18n/resources';
import { createAccount } from '../../test/support/createAccount';
import { captureScreen } from './captureScreen';
import { createPhone } from './createPhone';
import { findPersonalData } from './findPersonalData';

export { expect };

export const test = base.extend({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
  textScale: [1, { option: true }],

  /** The real server on a new PostgreSQL database, so no test sees another's rows. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  server: async ({}, use) => {
    const server = await startE2eServer();
    await use(server);
    const log = await server.readLog();
    await server.close();
    expect(findPersonalData(log), 'personal data in the server log').toEqual([]);
  },

  account: async ({ server }, use) => {
    await use(await createAccount(server));
  },

  phone: async ({ page, server, safeAreaInsets, textScale }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await use(await createPhone(page, { apiUrl: server.url, safeAreaInsets, textScale }));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  language: async ({ locale }, use) => {
    await use(new Intl.Locale(locale).language);
  },

  /** The app's own texts in the test's language. A missing key throws. */
  t: async ({ language }, use) => {
    const t = await createInstance().init({
      resources,
      lng: language,
      interpolation: { escapeValue: false },
      parseMissingKeyHandler(key) {
        throw new Error(`No ${language} text has the key ${key}`);
      },
    });
    await use(t);
  },

  captureScreen: async ({ page }, use, { project }) => {
    await use((name, options) => captureScreen(page, name, { variant: project.name, ...options }));
  },
});
