import { Hono } from 'hono';
import { getClientAddress } from '../../middleware/clientAddress.js';
import { readForm, redirectTo, renderView } from '../http.js';
import { deleteSessionCookie, getSessionToken, setSessionCookie } from '../staffSession.js';
import { renderSignInPage } from '../views/signInPage.js';

export function createSignInRoutes({ staffSignIn, configuration }) {
  const routes = new Hono();

  async function sendCode(context, values) {
    const { problems } = await staffSignIn.sendCode({
      email: values.email,
      ipAddress: getClientAddress(context, configuration.trustedProxyCount),
      language: context.get('language'),
    });
    // After a refused resend, the code that was already sent can still be entered.
    const isCodeSent = problems.length === 0 || values.intent === 'resend';
    return renderView(context, renderSignInPage, { values, problems, isCodeSent });
  }

  async function verifyCode(context, values) {
    const { session, problems } = await staffSignIn.verifyCode(values);
    if (!session) {
      return renderView(context, renderSignInPage, { values, problems, isCodeSent: true });
    }
    setSessionCookie(context, session, configuration);
    return redirectTo(context, '/requests');
  }

  routes.get('/sign-in', (context) => renderView(context, renderSignInPage));

  routes.post('/sign-in', async (context) => {
    const values = await readForm(context, ['intent', 'email', 'code']);
    return values.intent === 'verify' ? verifyCode(context, values) : sendCode(context, values);
  });

  routes.post('/sign-out', async (context) => {
    const token = getSessionToken(context);
    if (token) await staffSignIn.endSession(token);
    deleteSessionCookie(context, configuration);
    return redirectTo(context, '/sign-in');
  });

  return routes;
}
