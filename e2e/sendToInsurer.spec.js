import { expect, test } from './support/claimSteps';

/** Opens `url` as the insurer's handler would, in a browser with no session. */
async function openAsHandler(browser, url) {
  const handlerPage = await browser.newPage({ locale: 'en-US' });
  await handlerPage.goto(url);
  return handlerPage;
}

test('acceptance check 6: a shared link opens a read-only breakdown and sets viewedAt', async ({
  page,
  browser,
  phone,
  server,
  account,
  steps,
}) => {
  await account.createEstimatedAccident();
  await steps.openSendToInsurer();
  await page.getByRole('textbox', { name: 'Message' }).fill('Please review this.');
  await steps.tickShareConsent();
  await steps.pressButton('Create link and share');
  await expect.poll(() => phone.listDeviceCalls('shareText')).toHaveLength(1);

  const [url] = phone.listDeviceCalls('shareText')[0].match(/http\S+/);
  const handlerPage = await openAsHandler(browser, url);
  const pageBody = handlerPage.locator('body');
  await expect(pageBody).toContainText(/Lost income\s*2,040,000\s*3,600,000 ÷ 30 × 20 days × 85%/);
  await expect(pageBody).toContainText(/Total\s*₩2,364,000/);
  await expect(handlerPage.getByText('Please review this.')).toBeVisible();
  await expect(handlerPage.locator('form, input, textarea, button')).toHaveCount(0);
  await handlerPage.close();

  expect(await server.runSql('SELECT viewed_at FROM settlement_requests')).toEqual([
    { viewed_at: expect.anything() },
  ]);
  await steps.openSendToInsurer();
  await expect(page.getByText('Link opened')).toBeVisible();
});

test('acceptance check 7: a revoked link is no longer available', async ({
  page,
  browser,
  account,
  steps,
}) => {
  const accident = await account.createEstimatedAccident();
  const { url } = await account.createShare(accident);
  await steps.openSendToInsurer();
  await steps.pressButton('Revoke link');
  await steps.pressButton('Revoke');
  await expect(page.getByText('Link revoked')).toBeVisible();

  const handlerPage = await openAsHandler(browser, url);
  await expect(handlerPage.getByText('This request is no longer available.')).toBeVisible();
  await handlerPage.close();
});

test('an expired link shows as expired and offers a new one', async ({
  page,
  server,
  account,
  steps,
}) => {
  const accident = await account.createEstimatedAccident();
  await account.createShare(accident);
  await server.runSql('UPDATE settlement_requests SET expires_at = now()');
  await steps.openSendToInsurer();

  await expect(page.getByText('Link expired')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create a new link' })).toBeVisible();
});

test('the public page prints on one A4 page with the longest message', async ({
  page,
  account,
}) => {
  const accident = await account.createEstimatedAccident();
  const { url } = await account.createShare(accident, { message: '검토바람\n'.repeat(100) });
  await page.goto(url);

  const pdf = await page.pdf({ format: 'A4', preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
