import { fireEvent, screen, within } from '@testing-library/react-native';
import { openAccidentTab } from '../support/appSteps';
import { DEFAULT_INJURY } from '../support/createAccount';
import { createTestAccount, renderApp } from '../support/renderApp';

const FIVE_TOTALS = [1_000_000, 1_500_000, 2_000_000, 2_500_000, 4_000_000];

const buildSamples = (totals, fields) => totals.map((total) => ({ total, ...fields }));

/** The default injury is grade 12 with 5 hospital days and 10 visits, estimated at 2,364,000. */
async function openSimilarCases({ samples = buildSamples(FIVE_TOTALS), injury, failure } = {}) {
  const account = await createTestAccount();
  const accident = await account.createAccident({ injury: { ...injury } });
  // Keeps the accident's own estimate out of the samples.
  await account.backend.repositories.accidents.markSampled(accident.id);
  await account.backend.seedSamples(samples);
  if (failure) account.backend.setSwitch({ path: '/cases', ...failure });
  const app = await renderApp({ account });
  await openAccidentTab(app.user, 'Similar cases');
  return app;
}

const findChart = () => screen.findByRole('img', { name: /^Chart of similar estimates/ });

async function pressWhatIfStep(user, name) {
  await user.press(await screen.findByRole('button', { name: /What if/ }));
  await user.press(screen.getByRole('button', { name }));
}

describe('the summary', () => {
  test('shows the mean of the middle two as the median of an even count', async () => {
    await openSimilarCases({ samples: buildSamples(FIVE_TOTALS.slice(0, 4)) });
    expect(await screen.findByText('₩1,750,000')).toBeVisible();
  });

  test('names the range in the label of the chart', async () => {
    await openSimilarCases();
    expect(await findChart()).toHaveAccessibleName(/from ₩1,000,000 to ₩4,000,000/);
  });

  test('shows the middle half', async () => {
    await openSimilarCases();
    expect(await screen.findByText('₩1,500,000 – ₩2,500,000')).toBeVisible();
  });

  test("ranks the user's estimate and compares it with the median", async () => {
    await openSimilarCases();
    expect(await screen.findByText('Higher than 3 of 5')).toBeVisible();
    expect(screen.getByText('₩364,000 above the median')).toBeVisible();
  });

  test.each([
    ['Higher than all of them', [100_000, 200_000, 300_000]],
    ['Lower than all of them', [5_000_000, 6_000_000, 7_000_000]],
  ])('still marks an estimate that is "%s"', async (rankText, totals) => {
    await openSimilarCases({ samples: buildSamples(totals) });
    expect(within(await findChart()).getByText('You')).toBeVisible();
    expect(screen.getByText(rankText)).toBeVisible();
  });

  test('replaces the range by one amount when all totals are equal', async () => {
    await openSimilarCases({ samples: buildSamples([900_000, 900_000, 900_000]) });
    expect(await screen.findByText('All the same')).toBeVisible();
    expect(screen.queryByText('Lowest')).toBeNull();
  });

  test('explains the bar of an extreme outlier', async () => {
    await openSimilarCases({ samples: buildSamples([...FIVE_TOTALS, 90_000_000]) });
    expect(await screen.findByText(/share the bar past the break/)).toBeVisible();
  });

  test("lists the bins as text, with the user's bin named", async () => {
    const { user } = await openSimilarCases();
    await user.press(await screen.findByRole('button', { name: 'Chart as a list' }));
    expect(screen.getByRole('listitem', { name: /Your estimate is here/ })).toHaveTextContent(
      '₩2,202,000 – ₩2,802,000Your estimate is here1 case',
    );
  });

  test('says that the cases are estimates and not payments', async () => {
    await openSimilarCases();
    expect(await screen.findByText(/not amounts paid, and may include your own/)).toBeVisible();
  });
});

describe('the closest cases', () => {
  test('start with the nearest hospital days, then visits', async () => {
    await openSimilarCases({
      samples: [
        { hospitalDays: 7, outpatientVisits: 10, total: 3_000_000 },
        { hospitalDays: 5, outpatientVisits: 30, total: 2_000_000 },
        { hospitalDays: 5, outpatientVisits: 11, total: 1_000_000 },
      ],
    });
    const rows = await screen.findAllByRole('listitem');
    expect(rows[0]).toHaveTextContent('Grade 125 days · 11 visits₩1,000,000');
    expect(rows[2]).toHaveTextContent(/7 days/);
  });

  test('expand to 50 rows, while the summary covers all 60 matches', async () => {
    const { user } = await openSimilarCases({ samples: Array(60).fill({}) });
    await user.press(await screen.findByRole('button', { name: 'Show the closest 50' }));
    expect(screen.getAllByRole('listitem')).toHaveLength(50);
    expect(screen.getByText('Median of 60 similar estimates')).toBeVisible();
  });
});

describe('the what-if control', () => {
  const samples = [
    ...buildSamples(FIVE_TOTALS),
    ...buildSamples([100_000, 200_000, 300_000], { grade: 13 }),
    ...buildSamples([600_000, 700_000, 800_000, 900_000], { hospitalDays: 30 }),
  ];

  test('compares another grade', async () => {
    const { user } = await openSimilarCases({ samples });
    await pressWhatIfStep(user, 'Increase Injury grade');
    expect(await screen.findByText('Median of 3 similar estimates')).toBeVisible();
  });

  test('compares typed hospital days', async () => {
    const { user } = await openSimilarCases({ samples });
    await user.press(screen.getByRole('button', { name: /What if/ }));
    fireEvent.changeText(screen.getByLabelText('Hospital days'), '３０');
    expect(await screen.findByText('Median of 4 similar estimates')).toBeVisible();
  });

  test('leaves the injury record unchanged', async () => {
    const { user, account } = await openSimilarCases({ samples });
    await pressWhatIfStep(user, 'Increase Injury grade');
    await screen.findByText('Median of 3 similar estimates');
    expect((await account.listAccidents())[0].injury.grade).toBe(12);
    expect(screen.getByText('₩2,364,000')).toBeVisible();
  });

  test("offers a way back to the user's own case", async () => {
    const { user } = await openSimilarCases({ samples });
    await pressWhatIfStep(user, 'Increase Injury grade');
    await screen.findByText('Median of 3 similar estimates');
    await user.press(screen.getByRole('button', { name: 'Back to my own case' }));
    expect(await screen.findByText('Median of 5 similar estimates')).toBeVisible();
  });

  test('starts the band of days at 0', async () => {
    await openSimilarCases({ injury: { hospitalDays: 1 } });
    expect(await screen.findByText('0–4 hospital days')).toBeVisible();
  });
});

describe('without a result', () => {
  test('two cases are not enough, and the next step opens the what-if control', async () => {
    const { user } = await openSimilarCases({ samples: buildSamples([1_000_000, 2_000_000]) });
    await screen.findByRole('heading', { name: 'Not enough similar cases yet' });
    await user.press(screen.getByRole('button', { name: 'Try another grade or days' }));
    expect(screen.getByLabelText('Hospital days')).toBeVisible();
  });

  test('an accident without a grade leads to the injury tab', async () => {
    const { user } = await openSimilarCases({ injury: { grade: null } });
    await user.press(await screen.findByRole('button', { name: 'Enter your injury' }));
    expect(screen.getByRole('tab', { name: 'Injury & treatment' })).toBeSelected();
  });

  test('a failed load can be retried', async () => {
    const { user } = await openSimilarCases({ failure: { type: 429, count: 1 } });
    await user.press(await screen.findByRole('button', { name: 'Retry' }));
    expect(await findChart()).toBeVisible();
  });
});

describe('offline', () => {
  async function reopenOffline(app) {
    await app.setOnline(false);
    const { user } = await app.restartApp();
    await openAccidentTab(user, 'Similar cases');
    return user;
  }

  test('shows the last result with its date after a restart', async () => {
    const app = await openSimilarCases();
    await findChart();
    await reopenOffline(app);
    expect(await screen.findByText(/^Last result, \d+ \w+ \d{4}, \d\d:\d\d$/)).toBeVisible();
    expect(screen.getByText('Median of 5 similar estimates')).toBeVisible();
  });

  test("a what-if result never replaces the user's own stored result", async () => {
    const app = await openSimilarCases();
    await findChart();
    await pressWhatIfStep(app.user, 'Increase Injury grade');
    await screen.findByText('Not enough similar cases yet');
    await reopenOffline(app);
    expect(await screen.findByText('Median of 5 similar estimates')).toBeVisible();
  });

  test('a what-if says that it failed, instead of showing the stored result', async () => {
    const app = await openSimilarCases();
    await findChart();
    await pressWhatIfStep(await reopenOffline(app), 'Increase Injury grade');
    expect(await screen.findByText('We could not load this')).toBeVisible();
  });
});

test('a stored result marks the current estimate, without the rank of the earlier one', async () => {
  const { account, backend, setAppState } = await openSimilarCases();
  await screen.findByText('Higher than 3 of 5');
  const [{ id }] = await account.listAccidents();
  await account.callApi('PATCH', `/accidents/${id}`, { faultPct: 50 });
  backend.setSwitch({ type: 429, path: '/cases' });
  await setAppState('active');
  await screen.findByText('₩335,000 below the median');
  await screen.findByText(/^Last result/);
  expect(screen.queryByText(/^Higher than/)).toBeNull();
});

test('a stored result names its criteria after the grade has changed', async () => {
  const { account, backend, setAppState } = await openSimilarCases();
  await findChart();
  const [{ id }] = await account.listAccidents();
  await account.callApi('PUT', `/accidents/${id}/injury`, { ...DEFAULT_INJURY, grade: 9 });
  backend.setSwitch({ type: 429, path: '/cases' });
  await setAppState('active');
  expect(await screen.findByText(/earlier details: grade 12, 2–8 hospital days/)).toBeVisible();
});

test('the tab never asks for or reads the location', async () => {
  const { adapters } = await openSimilarCases();
  await findChart();
  expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  expect(adapters.location.getPosition).not.toHaveBeenCalled();
});
