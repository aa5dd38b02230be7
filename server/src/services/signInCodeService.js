import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@jemok/domain/limits.js';
import { AppError } from '../errors.js';
import { createKeyedHash } from '../tokens.js';
import { countAttempt, releaseAttempt } from './rateLimits.js';
import { formatCodeMail, formatCodeSms } from './signInCodeMessages.js';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;

/** A contact is `{ phone }` or `{ email }`, already normalized. */
export function getIdentifier(contact) {
  return contact.phone ?? contact.email;
}

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function createLimiters(rateLimits, { smsDailyLimit }) {
  const create = (name, maxCount, windowSeconds) =>
    rateLimits.createLimiter({ name, maxCount, windowSeconds });
  return {
    identifierSends: create('identifier-sends', 5, HOUR_SECONDS),
    // Mobile carriers put many people behind one address.
    addressSends: create('address-sends', 200, HOUR_SECONDS),
    smsSends: create('sms-sends', smsDailyLimit, DAY_SECONDS),
    hourlyFailures: create('hourly-failures', 5, HOUR_SECONDS),
    dailyFailures: create('daily-failures', 10, DAY_SECONDS),
  };
}

/** Each `audience`, 'app' or 'staff', has its own codes and limits. */
export function createSignInCodeService({ repositories, senders, configuration, audience }) {
  const limiters = createLimiters(repositories.rateLimits, configuration);
  const hash = (...parts) => createKeyedHash(configuration.authSecret, [audience, ...parts]);

  async function deliverCode({ phone, email }, content) {
    try {
      if (phone) await senders.sendSms({ to: phone, ...formatCodeSms(content) });
      else await senders.sendMail({ to: email, ...formatCodeMail(content) });
    } catch (cause) {
      const errorCode = phone ? 'SMS_UNAVAILABLE' : 'MAIL_UNAVAILABLE';
      throw new AppError(errorCode, 'The sign-in code could not be sent', { cause });
    }
  }

  /** Throws RATE_LIMITED past a limit. Returns the counters that a failed send may release. */
  async function countSend({ contact, ipAddress }) {
    const deliveryCounters = [
      { limiter: limiters.identifierSends, key: hash(getIdentifier(contact)) },
      ...(contact.phone ? [{ limiter: limiters.smsSends, key: 'all' }] : []),
    ];
    const addressCounter = { limiter: limiters.addressSends, key: hash(ipAddress) };
    await countAttempt([...deliveryCounters, addressCounter]);
    return deliveryCounters;
  }

  /** Saves the code only after delivery, so that a failure leaves the earlier code valid. */
  async function issueCode({ contact, language }) {
    const identifier = getIdentifier(contact);
    const code = generateCode();
    await deliverCode(contact, { code, language, audience });
    await repositories.signInCodes.save({
      identifierHash: hash(identifier),
      codeHash: hash(identifier, code),
      expiresAt: new Date(Date.now() + CODE_LIFETIME_MS),
    });
  }

  async function sendCode({ contact, ipAddress, language }) {
    if (contact.phone && !senders.sendSms) {
      throw new AppError('SMS_UNAVAILABLE', 'No SMS gateway is configured');
    }
    const deliveryCounters = await countSend({ contact, ipAddress });
    try {
      await issueCode({ contact, language });
    } catch (error) {
      // An outage must neither lock the user out nor use up everyone's SMS cap.
      await releaseAttempt(deliveryCounters);
      throw error;
    }
  }

  /**
   * Uses up the code and returns `onRedeemed(transaction)`, in one transaction: if the callback
   * throws, the code stays usable.
   */
  async function redeemCode({ contact, code }, onRedeemed) {
    const identifier = getIdentifier(contact);
    const hashes = { identifierHash: hash(identifier), codeHash: hash(identifier, code) };
    const failureCounters = [limiters.hourlyFailures, limiters.dailyFailures].map((limiter) => ({
      limiter,
      key: hashes.identifierHash,
    }));

    await countAttempt(failureCounters);
    let isCodeCorrect = false;
    try {
      return await repositories.runTransaction(async (transaction) => {
        isCodeCorrect = await transaction.signInCodes.consume(hashes, new Date());
        if (!isCodeCorrect) throw new AppError('INVALID_CODE', 'code is wrong, used or expired');
        return onRedeemed(transaction);
      });
    } finally {
      if (isCodeCorrect) await releaseAttempt(failureCounters);
    }
  }

  function discardCode(transaction, identifier) {
    return transaction.signInCodes.delete(hash(identifier));
  }

  return { countSend, issueCode, sendCode, redeemCode, discardCode };
}
