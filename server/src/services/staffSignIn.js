import { emailSchema } from '@jemok/domain/contact.js';
import { signInCodeSchema } from '@jemok/domain/user.js';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { AppError } from '../errors.js';
import { describeError } from '../logger.js';
import { createToken, hashToken } from '../tokens.js';
import { parseFields } from './parseFields.js';
import { createSignInCodeService } from './signInCodeService.js';

const SESSION_LIFETIME = { hours: 12 };

const SIGN_IN_SCHEMAS = {
  email: emailSchema,
  code: z
    .string()
    .normalize('NFKC')
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .refine((text) => signInCodeSchema.safeParse(text).success, 'INVALID_CODE'),
};

function describeRefusal(error) {
  if (error.code === 'INVALID_CODE') return { problems: [{ field: 'code', code: error.code }] };
  if (error.code !== 'RATE_LIMITED') throw error;
  return { problems: [{ code: error.code, minutes: Math.ceil(error.retryAfterSeconds / 60) }] };
}

export async function createStaffSession(repositories, member) {
  const token = createToken();
  const expiresAt = DateTime.now().plus(SESSION_LIFETIME).toJSDate();
  await repositories.staffSessions.insert({
    tokenHash: hashToken(token),
    staffId: member.id,
    expiresAt,
  });
  return { token, expiresAt };
}

async function signInMember(transaction, email) {
  const member = await transaction.staff.findByEmail(email);
  if (!member) throw new AppError('INVALID_CODE', 'The code belongs to no staff account');
  return { session: await createStaffSession(transaction, member), problems: [] };
}

export function createStaffSignIn({ repositories, senders, configuration, logger }) {
  const codes = createSignInCodeService({
    repositories,
    senders,
    configuration,
    audience: 'staff',
  });

  async function sendCodeToMember({ contact, ipAddress, language }) {
    await codes.countSend({ contact, ipAddress });
    if (!(await repositories.staff.findByEmail(contact.email))) return;
    await codes.issueCode({ contact, language }).catch((error) => {
      logger.error('Staff sign-in code was not sent', { error: describeError(error) });
    });
  }

  return {
    /**
     * Gives the same result for an address without an account, but sends it nothing. A failed send
     * is only logged, and still counts towards the limit: any difference would reveal the account.
     */
    async sendCode({ email, ipAddress, language }) {
      const { values: contact, problems } = parseFields(SIGN_IN_SCHEMAS, { email });
      if (problems.length > 0) return { problems };
      return sendCodeToMember({ contact, ipAddress, language }).then(
        () => ({ problems: [] }),
        describeRefusal,
      );
    },

    /** @returns `{ session, problems }`; `session` is absent when there are problems. */
    async verifyCode(texts) {
      const { values, problems } = parseFields(SIGN_IN_SCHEMAS, texts);
      if (problems.length > 0) return { problems };
      const { email, code } = values;
      return codes
        .redeemCode({ contact: { email }, code }, (transaction) => signInMember(transaction, email))
        .catch(describeRefusal);
    },

    async findStaffByToken(token) {
      const session = await repositories.staffSessions.findUnexpired(hashToken(token), new Date());
      return session && repositories.staff.findById(session.staffId);
    },

    endSession: (token) => repositories.staffSessions.delete(hashToken(token)),
  };
}
