import { screen, waitFor } from '@testing-library/react-native';
import { chooseGrade, renderAccident } from '../support/accidentSteps';
import { openFirstAccident, pressButton, selectTab, typeInto } from '../support/appSteps';

async function waitForStoredInjury({ account }, injury) {
  await waitFor(async () => expect(await account.listAccidents()).toMatchObject([{ injury }]));
}

test('a diagnosis found by search sets the grade', async () => {
  const app = await renderAccident();
  await pressButton(app.user, /^Injury grade/);
  typeInto(/^Diagnosis/, 'whiplash');

  await pressButton(app.user, /Neck or back sprain/);

  expect(screen.getByRole('button', { name: 'Injury grade, Grade 12' })).toBeVisible();
});

test('the injury saves without a grade', async () => {
  const app = await renderAccident();
  typeInto('Days in hospital', '5');

  await pressButton(app.user, 'Save');

  await waitForStoredInjury(app, { grade: null, hospitalDays: 5 });
});

test('choosing a grade clears the grade message', async () => {
  const app = await renderAccident();
  await pressButton(app.user, 'Estimate');
  await screen.findByText('Choose an injury grade.');

  await chooseGrade(app, 12);

  expect(screen.queryByText('Choose an injury grade.')).toBeNull();
});

test('the running total follows the typing', async () => {
  await chooseGrade(await renderAccident({ faultPct: 0 }), 12);
  typeInto('Outpatient visits so far', '10');
  expect(await screen.findByText('₩230,000')).toBeVisible();
});

test('the stepper adds one', async () => {
  const { user } = await renderAccident();
  await pressButton(user, 'Increase Days in hospital');
  expect(screen.getByLabelText('Days in hospital')).toHaveDisplayValue('1');
});

test('money is grouped and echoed in Korean units', async () => {
  await renderAccident();
  typeInto('Monthly income after tax', '３００００００');

  expect(await screen.findByText('300만 원')).toBeVisible();
  expect(screen.getByLabelText('Monthly income after tax')).toHaveDisplayValue('3,000,000');
});

test('an income typed in units of 10,000 is offered in full', async () => {
  const app = await renderAccident();
  typeInto('Monthly income after tax', '300');
  await pressButton(app.user, 'Save');

  await pressButton(app.user, 'Use ₩3,000,000');
  await pressButton(app.user, 'Save');

  await waitForStoredInjury(app, { monthlyIncome: 3_000_000 });
});

test('a value out of range keeps the user on the form', async () => {
  const app = await renderAccident();
  typeInto('Days off work', '366');

  await selectTab(app.user, 'Estimate');

  expect(await screen.findByText('Enter a number from 0 to 365.')).toBeVisible();
});

test('changing tab saves the typed values', async () => {
  const app = await renderAccident();
  typeInto('Days off work', '20');

  await selectTab(app.user, 'Requests');

  await waitForStoredInjury(app, { daysOff: 20 });
});

test('going back saves the typed values', async () => {
  const app = await renderAccident();
  typeInto('Days off work', '20');

  await pressButton(app.user, 'Back');

  await waitForStoredInjury(app, { daysOff: 20 });
});

test('values typed before the app closed are shown first', async () => {
  const app = await renderAccident({ injury: {} });
  await selectTab(app.user, 'Injury & treatment');
  typeInto('Days off work', '31');

  const { user } = await app.restartApp();
  await openFirstAccident(user);

  expect(await screen.findByLabelText('Days off work')).toHaveDisplayValue('31');
});

test('deleting the first digit of an amount keeps its zeros', async () => {
  await renderAccident();
  typeInto('Monthly income after tax', ',000,000');
  expect(screen.getByLabelText('Monthly income after tax')).toHaveDisplayValue(',000,000');
});

test('the deadlines follow a grade that was just chosen', async () => {
  const app = await renderAccident();
  await chooseGrade(app, 12);

  await pressButton(app.user, /^Deadlines/);

  expect(await screen.findByText('Medical certificate (4 weeks)')).toBeVisible();
});
