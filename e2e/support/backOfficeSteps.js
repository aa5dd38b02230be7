import { en } from '../../server/src/backOffice/texts/en.js';
import { ko } from '../../server/src/backOffice/texts/ko.js';
import { getButton } from './appSteps';

export const BACK_OFFICE_TEXTS = { en, ko };

/** Adds a staff member, an operator unless `partnerId` is given, and signs `page` in as them. */
export async function signInStaff({ page, server, language = 'en', partnerId = null }) {
  const texts = BACK_OFFICE_TEXTS[language].signIn;
  const email = 'staff@example.com';
  await server.runSql('INSERT INTO staff (email, partner_id) VALUES ($1, $2)', [email, partnerId]);

  await page.goto(`${server.url}/back-office/sign-in?lang=${language}`);
  await page.getByLabel(texts.email).fill(email);
  await getButton(page, texts.sendCode).click();
  await page.getByLabel(texts.code).waitFor();
  await page.getByLabel(texts.code).fill(await server.getLatestCode(email));
  await getButton(page, texts.title).click();
  await page.waitForURL('**/back-office/requests');
}
