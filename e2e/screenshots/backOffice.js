import { getButton } from '../support/appSteps';
import { BACK_OFFICE_TEXTS, signInStaff } from '../support/backOfficeSteps';
import { test } from '../support/fixtures';

const DESK_VIEWPORT = { width: 1280, height: 800 };
const PARTNER_CSV =
  'externalId,type,name,region,lat,lng\nh-1,hospital,새봄의원,11440,37.55,126.92\nh-2,hospital,누리의원,11440,126.92,37.55\n';

test('back office', async ({ page, server, account, language, captureScreen }) => {
  test.slow();
  const texts = BACK_OFFICE_TEXTS[language];
  const phoneViewport = page.viewportSize();

  async function capturePage(name) {
    await captureScreen(`back-office-${name}`, { isFullLength: true });
    await page.setViewportSize(DESK_VIEWPORT);
    await captureScreen(`back-office-${name}-desk`, { isFullLength: true });
    await page.setViewportSize(phoneViewport);
  }

  async function capturePath(name, path = name) {
    await page.goto(`${server.url}/back-office/${path}`);
    await capturePage(name);
  }

  const [hospital] = await server.seedPartners([{}]);
  const accident = await account.createAccident();
  const booking = await account.createRequest(accident, {
    type: 'hospitalBooking',
    partnerId: hospital.id,
  });
  const repair = await account.createRequest(accident, { type: 'repair' });

  await capturePath('sign-in');
  await signInStaff({ page, server, language });
  await capturePath('requests');
  await capturePath('assign', `requests/${repair.id}/assign`);
  await capturePath('request', `requests/${booking.id}`);
  await getButton(page, texts.requests.accept).click();
  await page.getByRole('status').waitFor();
  await capturePage('request-accepted');
  await capturePath('partner', `partners/${hospital.id}`);
  for (const path of ['partners', 'rate-tables', 'staff', 'activity', 'imports']) {
    await capturePath(path);
  }

  await page.getByLabel(texts.imports.file).setInputFiles({
    name: 'partners.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(PARTNER_CSV),
  });
  await getButton(page, texts.imports.check).click();
  await page.getByText(texts.imports.previewNotice).waitFor();
  await capturePage('import-preview');

  await capturePath('rate-form', 'rate-tables/new');
  await page.getByLabel(texts.rateFields.version, { exact: true }).fill('2027-01');
  await page.getByLabel(texts.rateFields.minMonthlyIncome).fill('3,400,000');
  await getButton(page, texts.rateTables.preview).click();
  await page.getByText(texts.rateTables.examples).waitFor();
  await capturePage('rate-preview');
});
