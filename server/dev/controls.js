import { SIGN_IN_CODE_LENGTH } from '@jemok/domain/limits.js';
import { signIn, updateProfile } from '../src/services/accounts.js';
import { changeRequestStatus } from '../src/services/requestStatus.js';
import { DEMO_EMAIL, seedDemoAccount } from './demo/demoAccount.js';
import { buildDemoPartners } from './demo/demoPartners.js';
import { buildDemoSamples } from './demo/demoSamples.js';
import { buildPartner, buildSample } from './factories.js';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);
const DEMO_SAMPLE_COUNT = 3000;

/** What tests and developers do to a running backend. Arguments and results survive JSON. */
export function createControls({ repositories, outbox, deleteSessions }) {
  return {
    async createSession(contact, profile = {}) {
      const { token, user } = await repositories.runTransaction((transaction) =>
        signIn(transaction, { contact, healthDataConsent: true }),
      );
      const updatedUser = await updateProfile(repositories, user.id, profile);
      return { token, user: JSON.parse(JSON.stringify(updatedUser)) };
    },

    expireSessions: deleteSessions,

    listMessages: async () => [...outbox.messages],

    async getLatestCode(identifier) {
      const message = outbox.messages.findLast(
        ({ to, text }) => to === identifier && CODE_PATTERN.test(text),
      );
      return message ? CODE_PATTERN.exec(message.text)[0] : null;
    },

    seedPartners: (partners) => repositories.partners.insertMany(partners.map(buildPartner)),

    seedSamples: (samples) => repositories.caseSamples.insertMany(samples.map(buildSample)),

    async publishRateTable(overrides) {
      const currentTable = await repositories.rateTables.findCurrent();
      const publishedAt = new Date(Math.max(Date.now(), currentTable.publishedAt.getTime() + 1));
      return repositories.rateTables.insert({ ...currentTable, ...overrides, publishedAt });
    },

    async listRequests(identifier = DEMO_EMAIL) {
      const user = await repositories.users.lockByAuthId(identifier);
      return user ? repositories.serviceRequests.listByUser(user.id) : [];
    },

    moveRequest: (requestId, { scheduledAt, ...change }) =>
      changeRequestStatus(repositories, requestId, {
        ...change,
        scheduledAt: scheduledAt && new Date(scheduledAt),
      }),

    /** Adds only what is missing, so the dev entry calls it at every start. */
    seedDemoData: () =>
      repositories.runTransaction(async (transaction) => {
        const newPartners = await transaction.partners.insertMany(buildDemoPartners());
        const isFirstSeed = newPartners.length > 0;
        if (isFirstSeed) {
          const rateTable = await transaction.rateTables.findCurrent();
          await transaction.caseSamples.insertMany(buildDemoSamples(DEMO_SAMPLE_COUNT, rateTable));
        }
        await seedDemoAccount(transaction);
      }),
  };
}
