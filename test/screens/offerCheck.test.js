import { screen, waitFor } from '@testing-library/react-native';
import { renderAccident } from '../support/accidentSteps';
import { openFirstAccident, pressButton, typeInto } from '../support/appSteps';

// The default accident's estimate is 2,364,000 and its low figure is 592,000.
async function openOfferCheck(fields) {
  const app = await renderAccident({ injury: {}, ...fields });
  await pressButton(app.user, /Check the insurer's offer/);
  await screen.findByText('Why an insurer may pay less');
  return app;
}

const HOSPITAL_DAYS_SWITCH = { name: 'Does not apply to me: Only hospital days count' };

test.each([
  ['500000', 'The offer is ₩92,000 below the low figure'],
  ['1500000', 'The offer is ₩864,000 below your estimate'],
  ['2364000', 'The offer equals your estimate'],
  ['3000000', 'The offer is ₩636,000 above your estimate'],
])('an offer of %s reads %j', async (amount, expectedText) => {
  await openOfferCheck();
  typeInto("Insurer's offer", amount);
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('only the grounds that change the amount are listed', async () => {
  await openOfferCheck({ injury: { daysOff: 0, futureVisits: 0 } });
  expect(screen.getAllByRole('switch')).toHaveLength(1);
});

test('paid treatment adds its ground', async () => {
  await openOfferCheck();
  typeInto('Treatment bills paid so far', '1000000');
  expect(await screen.findByText('−₩200,000')).toBeVisible();
});

test('switching a ground off raises the low figure', async () => {
  const app = await openOfferCheck();
  await app.user.press(screen.getByRole('switch', HOSPITAL_DAYS_SWITCH));
  expect(await screen.findByText('₩1,816,000')).toBeVisible();
});

test('a ground that is switched off stays listed after a restart', async () => {
  const app = await openOfferCheck();
  await app.user.press(screen.getByRole('switch', HOSPITAL_DAYS_SWITCH));

  const restartedApp = await app.restartApp();
  await openFirstAccident(restartedApp.user);
  await pressButton(restartedApp.user, /Check the insurer's offer/);

  expect(await screen.findByRole('switch', HOSPITAL_DAYS_SWITCH)).toBeChecked();
});

test('an offer typed offline syncs after reconnecting', async () => {
  const app = await openOfferCheck();
  await app.setOnline(false);
  typeInto("Insurer's offer", '150만');

  await app.setOnline(true);

  await waitFor(async () =>
    expect(await app.account.listAccidents()).toMatchObject([{ offerAmount: 1_500_000 }]),
  );
});

test('an offer is saved while the other field is invalid', async () => {
  const app = await openOfferCheck();
  typeInto('Treatment bills paid so far', '100');

  typeInto("Insurer's offer", '2000000');

  await waitFor(async () =>
    expect(await app.account.listAccidents()).toMatchObject([
      { offerAmount: 2_000_000, paidTreatmentAmount: null },
    ]),
  );
});
