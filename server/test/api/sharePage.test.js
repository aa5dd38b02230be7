import { createHash } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { createEstimate, createShare } from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
const ENGLISH = { 'Accept-Language': 'en-US,en;q=0.9' };

function openPage({ path }, headers) {
  return server.anonymous.get(path, undefined, headers);
}

async function getViewedAt(client, { accidentId }) {
  return (await client.get(`/accidents/${accidentId}/shares`)).body.shares[0].viewedAt;
}

describe('an active link', () => {
  test.each([
    'Grade 12',
    '3,600,000 ÷ 30 × 20 days × 85%',
    '₩1,864,000',
    'not an admission of fault',
    '2026-01',
    '검토 부탁드립니다.',
    '11 Jan 2027',
    '10 Feb 2027',
    'A reference only',
  ])('shows "%s"', async (expectedText) => {
    vi.setSystemTime('2027-01-10T15:30:00Z');
    const share = await createShare(await server.signIn());
    expect((await openPage(share, ENGLISH)).body).toContain(expectedText);
  });

  test.each([
    ['*', 'ko'],
    ['fr-FR', 'ko'],
    ['ko-KR,ko;q=0.9,en;q=0.8', 'ko'],
    ['ko;q=0.5,en-GB', 'en'],
  ])('follows Accept-Language %s with %s', async (header, language) => {
    const share = await createShare(await server.signIn());
    const { body } = await openPage(share, { 'Accept-Language': header });
    expect(body).toContain(`<html lang="${language}">`);
  });

  test('shows nothing of the user, the claim or the offer', async () => {
    const client = await server.signIn({ email: 'haneul@example.com' });
    await client.patch('/me', { name: '김하늘', contactPhone: '01012345678' });
    const accident = {
      claimNo: 'CLAIM-77',
      description: '교차로',
      offerAmount: 7_654_321,
      paidTreatmentAmount: 8_765_432,
    };
    const share = await createShare(client, {
      estimate: await createEstimate(client, { accident }),
    });
    const { status, body } = await openPage(share);
    expect(status).toBe(200);
    expect(body).not.toMatch(/haneul|김하늘|1234-?5678|CLAIM|교차로|7,?654,?321|8,?765,?432/);
  });

  test('does not change with later edits or rates', async () => {
    const client = await server.signIn();
    const share = await createShare(client);
    const { body } = await openPage(share);
    await server.publishRateTable({ version: '2027-01', perVisitAllowance: 9000 });
    await client.patch(`/accidents/${share.accidentId}`, { faultPct: 50 });
    await createEstimate(client, { accidentId: share.accidentId, injury: { grade: 3 } });
    expect((await openPage(share)).body).toBe(body);
  });

  test("keeps the user's message as text, and loads nothing", async () => {
    const share = await createShare(await server.signIn(), { message: '<script>a & b</script>' });
    const { body } = await openPage(share);
    expect(body).toContain('&lt;script&gt;a &amp; b&lt;/script&gt;');
    expect(body).not.toMatch(/<script|src=|href=|url\(/);
  });

  test('is sent no-store, noindex and no-referrer, allowing only its own style', async () => {
    const { headers, body } = await openPage(await createShare(await server.signIn()));
    const [, style] = /<style>(.*)<\/style>/s.exec(body);
    const styleHash = createHash('sha256').update(style).digest('base64');
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining(
        `default-src 'none'; style-src 'sha256-${styleHash}';`,
      ),
    });
  });
});

describe('viewedAt', () => {
  test.each([
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 Chrome/140.0.0.0 Safari/537.36',
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Mobile/15E148 KAKAOTALK 11.0.1',
  ])('is set by the browser %s', async (userAgent) => {
    const client = await server.signIn();
    const share = await createShare(client);
    await openPage(share, { 'User-Agent': userAgent });
    expect(await getViewedAt(client, share)).toEqual(expect.any(String));
  });

  test('keeps the time of the first visit', async () => {
    const client = await server.signIn();
    const share = await createShare(client);
    await openPage(share);
    const firstViewedAt = await getViewedAt(client, share);
    advanceClock({ hours: 1 });
    await openPage(share);
    expect(await getViewedAt(client, share)).toBe(firstViewedAt);
  });

  test.each([
    'facebookexternalhit/1.1; kakaotalk-scrap/1.0; +https://devtalk.kakao.com/t/scrap/33984',
    'facebookexternalhit/1.1',
    'Slackbot-LinkExpanding 1.0',
  ])('is not set by the robot %s, which gets no personal data', async (userAgent) => {
    const client = await server.signIn();
    const share = await createShare(client);
    const { body } = await openPage(share, { 'User-Agent': userAgent });
    expect(body).toContain('Open the link');
    expect(body).not.toMatch(/1,864,000|검토 부탁|상해급수/);
    expect(await getViewedAt(client, share)).toBeNull();
  });

  test('is not set by HEAD', async () => {
    const client = await server.signIn();
    const share = await createShare(client);
    expect((await server.anonymous.head(share.path)).status).toBe(200);
    expect(await getViewedAt(client, share)).toBeNull();
  });
});

describe('an unavailable link', () => {
  test('says so in both languages', async () => {
    const { body } = await openPage({ path: '/r/unknown%00' });
    expect(body).toContain('This request is no longer available.');
    expect(body).toContain('이 요청은 더 이상 볼 수 없습니다.');
  });

  test('is one identical 410 page, whether revoked, expired or unknown', async () => {
    const client = await server.signIn();
    const expiredShare = await createShare(client);
    advanceClock({ days: 30 });
    const revokedShare = await createShare(client);
    await client.delete(`/share/${revokedShare.id}`);

    const { body } = await openPage({ path: `/r/${'a'.repeat(43)}` });
    const responses = [await openPage(expiredShare), await openPage(revokedShare, ENGLISH)];
    expect(responses).toMatchObject(Array(2).fill({ status: 410, body }));
  });
});
