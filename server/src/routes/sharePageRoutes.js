import { toAppError } from '../errors.js';
import { describeError } from '../logger.js';
import { findActiveShare } from '../services/shares.js';
import { getLanguage } from '../views/language.js';
import { renderNoticePage } from '../views/noticePage.js';
import { CONTENT_SECURITY_POLICY } from '../views/publicLayout.js';
import { renderSharePage } from '../views/sharePage.js';

// Messengers fetch a link to build its preview, and cache what they get. KakaoTalk's in-app browser
// says "KAKAOTALK" without "-scrap", so it counts as a person.
const ROBOT_PATTERN =
  /kakaotalk-scrap|facebookexternalhit|skypeuripreview|whatsapp\/|yeti\/|(apple|bing|discord|google|linkedin|slack|telegram|twitter)bot/i;

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

const htmlContent = { 'text/html': { schema: { type: 'string' } } };

function isPreviewFetch({ req }) {
  return req.method === 'HEAD' || ROBOT_PATTERN.test(req.header('User-Agent'));
}

export function addSharePageRoutes(api, { repositories, logger }) {
  async function renderPage(context) {
    const share = await findActiveShare(repositories, context.req.param('token'));
    if (!share) return { page: renderNoticePage('unavailable'), status: 410 };
    if (isPreviewFetch(context)) return { page: renderNoticePage('preview'), status: 200 };

    if (!share.viewedAt) await repositories.shares.markViewed(share.id, new Date());
    return { page: renderSharePage(share, getLanguage(context)), status: 200 };
  }

  // The reader is a person with a browser, so a failure is a page too.
  function renderFailure(error) {
    const appError = toAppError(error);
    logger.error('Request failed', { error: describeError(appError) });
    return { page: renderNoticePage('failure'), status: appError.status };
  }

  api.openapi(
    {
      method: 'get',
      path: '/r/{token}',
      summary: "The insurer's read-only page; a browser's first visit sets viewedAt",
      security: [],
      parameters: [{ name: 'token', in: 'path', required: true, schema: { type: 'string' } }],
      responses: {
        200: { description: 'The settlement request', content: htmlContent },
        410: { description: 'The token is revoked, expired or unknown', content: htmlContent },
      },
    },
    async (context) => {
      const { page, status } = await renderPage(context).catch(renderFailure);
      return context.html(page, status, PAGE_HEADERS);
    },
  );
}
