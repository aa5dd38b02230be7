import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { HTTPException } from 'hono/http-exception';
import { isOperator } from '../services/staffAccounts.js';
import { redirectTo } from './http.js';
import { BASE_PATH } from './paths.js';

const COOKIE_NAME = 'staff_session';

export function createCookieOptions({ publicUrl }) {
  return {
    path: BASE_PATH,
    httpOnly: true,
    secure: publicUrl.startsWith('https:'),
    // Lax, so that a link in a notification mail opens signed in.
    sameSite: 'Lax',
  };
}

export function getSessionToken(context) {
  return getCookie(context, COOKIE_NAME);
}

export function setSessionCookie(context, { token, expiresAt }, configuration) {
  const options = { ...createCookieOptions(configuration), expires: expiresAt };
  setCookie(context, COOKIE_NAME, token, options);
}

export function deleteSessionCookie(context, configuration) {
  deleteCookie(context, COOKIE_NAME, createCookieOptions(configuration));
}

/** Sets `staff` from the session cookie, or redirects to the sign-in page. */
export function requireStaff(staffSignIn) {
  return async (context, next) => {
    const token = getSessionToken(context);
    const staff = token && (await staffSignIn.findStaffByToken(token));
    if (!staff) return redirectTo(context, '/sign-in');
    context.set('staff', staff);
    await next();
  };
}

export async function requireOperator(context, next) {
  if (!isOperator(context.get('staff'))) throw new HTTPException(403);
  await next();
}
