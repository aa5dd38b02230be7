import { createStaffSession } from '../../src/services/staffSignIn.js';

const HTML_ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

function extractText(html) {
  return html
    .replace(/<[^>]*>/g, ' ')
    .replace(/&[#\w]+;/g, (entity) => HTML_ENTITIES[entity])
    .replace(/\s+/g, ' ');
}

/** A browser stand-in for the back office, in English. It keeps cookies and follows no redirect. */
export function createStaffClient(server) {
  const cookies = new Map();

  async function send(path, { headers, ...options } = {}) {
    const response = await fetch(`${server.url}/back-office${path}`, {
      redirect: 'manual',
      ...options,
      headers: {
        'Accept-Language': 'en',
        'Sec-Fetch-Site': 'same-origin',
        Cookie: [...cookies.values()].join('; '),
        ...headers,
      },
    });
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.split('=')[0], header.split(';')[0]);
    }
    const html = await response.text();
    const location = response.headers.get('Location')?.replace('/back-office', '');
    return {
      status: response.status,
      headers: response.headers,
      location,
      html,
      text: extractText(html),
    };
  }

  return {
    cookies,
    get: (path, headers) => send(path, { headers }),
    post: (path, fields = {}, headers = {}) =>
      send(path, { method: 'POST', body: new URLSearchParams(fields), headers }),
    upload(content, { fileName = 'partners.csv', ...fields } = {}) {
      const body = new FormData();
      body.set('file', new Blob([content]), fileName);
      Object.entries(fields).forEach(([name, value]) => body.set(name, value));
      return send('/imports', { method: 'POST', body });
    },
  };
}

/** Adds an account and a session for it. Without `partnerId` the account is an operator's. */
export async function signInStaff(
  server,
  { email = 'operator@example.com', partnerId = null } = {},
) {
  const member = await server.repositories.staff.insert({ email, partnerId });
  const { token } = await createStaffSession(server.repositories, member);
  const client = createStaffClient(server);
  client.cookies.set('staff_session', `staff_session=${token}`);
  return { ...client, member };
}

/** Returns the path, relative to the back office, of a page's link with the given text. */
export function findLinkPath({ html }, linkText) {
  const links = [...html.matchAll(/<a[^>]* href="\/back-office([^"]*)"[^>]*>(.*?)<\/a\s*>/gs)];
  const link = links.find(([, , content]) => extractText(content).trim() === linkText);
  return link?.[1].replaceAll('&amp;', '&');
}
