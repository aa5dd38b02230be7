import { z } from '@hono/zod-openapi';
import { getClientAddress } from '../middleware/clientAddress.js';
import { contactBodySchema, userResponseSchema, verifyBodySchema } from '../schemas/user.js';
import { signIn } from '../services/accounts.js';
import { endSession } from '../services/sessions.js';
import { getLanguage } from '../views/language.js';

export function addAuthRoutes(addRoute, { repositories, configuration, signInCodeService }) {
  addRoute(
    {
      method: 'post',
      path: '/auth/request',
      summary: 'Send a sign-in code to a phone or an e-mail address, in the Accept-Language',
      isPublic: true,
      body: contactBodySchema,
      responses: { 204: null },
      errors: ['RATE_LIMITED', 'MAIL_UNAVAILABLE', 'SMS_UNAVAILABLE'],
    },
    async (context) => {
      await signInCodeService.sendCode({
        contact: context.req.valid('json'),
        ipAddress: getClientAddress(context, configuration.trustedProxyCount),
        language: getLanguage(context),
      });
      return context.body(null, 204);
    },
  );

  addRoute(
    {
      method: 'post',
      path: '/auth/verify',
      summary: 'Exchange a sign-in code for a session token',
      isPublic: true,
      body: verifyBodySchema,
      responses: { 200: z.strictObject({ token: z.string(), user: userResponseSchema }) },
      errors: ['INVALID_CODE', 'HEALTH_DATA_CONSENT_REQUIRED', 'RATE_LIMITED'],
    },
    async (context) => {
      const { code, healthDataConsent, ...contact } = context.req.valid('json');
      const result = await signInCodeService.redeemCode({ contact, code }, (transaction) =>
        signIn(transaction, { contact, healthDataConsent }),
      );
      return context.json(result, 200, { 'Cache-Control': 'no-store' });
    },
  );

  addRoute(
    {
      method: 'post',
      path: '/auth/sign-out',
      summary: 'Revoke this session',
      responses: { 204: null },
    },
    async (context) => {
      await endSession(repositories, context.get('session'));
      return context.body(null, 204);
    },
  );
}
