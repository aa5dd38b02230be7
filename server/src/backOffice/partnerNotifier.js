import { describeError } from '../logger.js';
import { createPath } from './paths.js';
import { TEXTS } from './texts/index.js';

// A recipient's language is unknown, so a mail has both.
function createMail(event, url) {
  const { ko, en } = TEXTS;
  return {
    subject: `[${ko.brand}] ${ko.mail[event].subject} / ${en.mail[event].subject}`,
    text: [ko.mail[event].text, en.mail[event].text, url].join('\n\n'),
  };
}

/**
 * Returns `notifyPartner({ event, partnerId })`, which mails the partner's staff. The mail holds no
 * personal data. It never rejects: the change that it reports is already committed.
 */
export function createPartnerNotifier({ repositories, senders, configuration, logger }) {
  const url = `${configuration.publicUrl}${createPath('/requests')}`;
  const logFailure = (error) =>
    logger.warn('Partner notification failed', { error: describeError(error) });

  async function mailStaff({ event, partnerId }) {
    const mail = createMail(event, url);
    for (const { email } of await repositories.staff.listByPartner(partnerId)) {
      await senders.sendMail({ to: email, ...mail }).catch(logFailure);
    }
  }

  return (notification) => mailStaff(notification).catch(logFailure);
}
