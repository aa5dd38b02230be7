import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';
import { csrf } from 'hono/csrf';
import { HTTPException } from 'hono/http-exception';
import { languageDetector } from 'hono/language';
import { secureHeaders } from 'hono/secure-headers';
import { toAppError } from '../errors.js';
import { describeError } from '../logger.js';
import { createStaffSignIn } from '../services/staffSignIn.js';
import { createAssetRoutes } from './assets.js';
import { redirectTo, renderView } from './http.js';
import { createPath } from './paths.js';
import { createActivityRoutes } from './routes/activity.js';
import { createImportRoutes } from './routes/imports.js';
import { createPartnerRoutes } from './routes/partners.js';
import { createRateTableRoutes } from './routes/rateTables.js';
import { createRequestRoutes } from './routes/requests.js';
import { createSignInRoutes } from './routes/signIn.js';
import { createStaffRoutes } from './routes/staff.js';
import { createCookieOptions, requireOperator, requireStaff } from './staffSession.js';
import { TEXTS } from './texts/index.js';
import { renderErrorPage } from './views/errorPage.js';

const MAX_FORM_BYTES = 64 * 1024;
const LANGUAGE_COOKIE_SECONDS = 365 * 24 * 60 * 60;

const SECURE_HEADER_OPTIONS = {
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
  // Under the default, no-referrer, browsers send `Origin: null` and the CSRF check fails.
  referrerPolicy: 'same-origin',
  // HSTS covers the whole host, so it is left to the TLS proxy.
  strictTransportSecurity: false,
};

async function preventCaching(context, next) {
  context.header('Cache-Control', 'no-store');
  await next();
}

/** Returns the staff pages, to be mounted at BASE_PATH. */
export function createBackOffice({ repositories, configuration, senders, logger, notifyPartner }) {
  const staffSignIn = createStaffSignIn({ repositories, senders, configuration, logger });
  const backOffice = new Hono();

  backOffice.use(secureHeaders(SECURE_HEADER_OPTIONS));
  backOffice.route('/assets', createAssetRoutes());
  backOffice.use(
    preventCaching,
    languageDetector({
      supportedLanguages: Object.keys(TEXTS),
      fallbackLanguage: 'ko',
      cookieOptions: { ...createCookieOptions(configuration), maxAge: LANGUAGE_COOKIE_SECONDS },
    }),
    csrf({ origin: (origin) => origin === new URL(configuration.publicUrl).origin }),
    // The upload route has its own limit, behind the operator check.
    except(createPath('/imports'), bodyLimit({ maxSize: MAX_FORM_BYTES })),
  );
  backOffice.route('/', createSignInRoutes({ staffSignIn, configuration }));

  backOffice.use(requireStaff(staffSignIn));
  backOffice.get('/', (context) => redirectTo(context, '/requests'));
  backOffice.route('/requests', createRequestRoutes({ repositories, notifyPartner }));

  const operatorSections = {
    '/partners': createPartnerRoutes,
    '/imports': createImportRoutes,
    '/rate-tables': createRateTableRoutes,
    '/staff': createStaffRoutes,
    '/activity': createActivityRoutes,
  };
  for (const [path, createRoutes] of Object.entries(operatorSections)) {
    backOffice.use(`${path}/*`, requireOperator);
    backOffice.route(path, createRoutes({ repositories }));
  }

  backOffice.all('*', () => {
    throw new HTTPException(404);
  });
  backOffice.onError((error, context) => {
    const { status } = error instanceof HTTPException ? error : toAppError(error);
    if (status >= 500) logger.error('Back-office request failed', { error: describeError(error) });
    return renderView(context, renderErrorPage, { status }, status);
  });
  return backOffice;
}
