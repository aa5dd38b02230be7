import { getButton, openFirstAccident, selectTab } from './appSteps';
import { expect, test as base } from './fixtures';

/** The presses that lead to similar cases, sharing and the adjuster form, in the test's language. */
function createClaimSteps({ page, phone, server, account, t }) {
  const pressButton = (name) => getButton(page, name).click();

  /** Starts the app signed in. `tab` is a key of the `accident.tabs` texts. */
  async function openAccidentTab(tab) {
    await phone.openApp(account);
    await openFirstAccident(page, t);
    await selectTab(page, t(`accident.tabs.${tab}`));
  }

  return {
    pressButton,
    openAccidentTab,
    tickShareConsent: () => page.getByRole('checkbox', { name: t('share.consent') }).click(),

    /** Creates an accident estimated at 2,364,000, whose only similar cases have these `totals`. */
    async seedComparison(totals) {
      await account.createAccident({ injury: {} });
      await server.runSql('UPDATE accidents SET is_sampled = true');
      await server.seedSamples(totals.map((total) => ({ total })));
    },

    async openSendToInsurer() {
      await openAccidentTab('estimate');
      await pressButton(t('estimate.send'));
    },

    async openAdjuster() {
      await phone.openApp(account);
      await pressButton(t('home.shortcuts.Adjuster'));
    },
  };
}

export { expect };

export const test = base.extend({
  steps: async ({ page, phone, server, account, t }, use) => {
    await use(createClaimSteps({ page, phone, server, account, t }));
  },
});
