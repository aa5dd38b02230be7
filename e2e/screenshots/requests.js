import { addToDate, getKoreaDate } from '../../domain/koreaTime';
import { openFirstAccident, selectTab } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import { openRequestsTab } from '../support/requestSteps';

const SCHEDULED_AT = `${addToDate(getKoreaDate(), { days: 1 })}T01:30:00.000Z`;
const STATUS_PATHS = {
  pending: [],
  accepted: ['accepted'],
  scheduled: ['accepted', 'scheduled'],
  completed: ['accepted', 'scheduled', 'completed'],
  declined: ['declined'],
  cancelled: ['cancelled'],
};
const PARTNER_NOTES = {
  scheduled: '신분증과 대인 접수번호를 가지고 10분 전까지 와 주세요.',
  declined: '그날은 예약이 모두 찼습니다.',
};

async function seedRequest({ server, account, accident }, status, fields) {
  const request = await account.createRequest(accident, fields);
  for (const nextStatus of STATUS_PATHS[status]) {
    await server.moveRequest(request.id, {
      status: nextStatus,
      scheduledAt: SCHEDULED_AT,
      partnerNote: PARTNER_NOTES[nextStatus] ?? null,
    });
  }
  return request;
}

async function seedBooking({ server, account, accident }, status) {
  const [hospital] = await server.seedPartners([{}]);
  const fields = { type: 'hospitalBooking', partnerId: hospital.id, details: { injuryGrade: 12 } };
  return seedRequest({ server, account, accident }, status, fields);
}

function getRequestCard({ page, t }, status) {
  return page.getByRole('button', { name: new RegExp(`, ${t(`requests.statuses.${status}`)}$`) });
}

test('list', async ({ page, phone, server, account, t, captureScreen }) => {
  const context = { server, account, accident: await account.createEstimatedAccident() };
  await seedRequest(context, 'cancelled', { type: 'rental' });
  await seedBooking(context, 'declined');
  await seedRequest(context, 'completed', { type: 'adjuster' });
  const rental = await seedRequest(context, 'pending', { type: 'rental' });
  await seedRequest(context, 'pending', { type: 'repair' });
  await seedBooking(context, 'scheduled');
  await openRequestsTab({ page, phone, account, t });
  await expect(getRequestCard({ page, t }, 'scheduled')).toBeVisible();
  await captureScreen('requests-list');
  await captureScreen('requests-list-full', { isFullLength: true });

  await server.moveRequest(rental.id, { status: 'accepted' });
  await expect(getRequestCard({ page, t }, 'accepted')).toBeVisible();
  await captureScreen('requests-list-updated');

  await phone.setOnline(false);
  await captureScreen('requests-list-offline');

  await page.getByRole('button', { name: t('requests.cancel.action') }).click();
  await captureScreen('requests-cancel');
  await page.getByRole('button', { name: t('requests.cancel.confirm') }).click();
  await expect(page.getByText(t('errors.NETWORK_ERROR'))).toBeVisible();
  await captureScreen('requests-cancel-failed');
});

test('answered while cancelling', async ({ page, phone, server, account, t, captureScreen }) => {
  const request = await account.createRequest(await account.createAccident(), { type: 'repair' });
  await openRequestsTab({ page, phone, account, t });
  await page.getByRole('button', { name: t('requests.cancel.action') }).click();
  await server.moveRequest(request.id, { status: 'accepted' });
  await expect(page.getByText(t('errors.REQUEST_NOT_PENDING'))).toBeVisible();
  await captureScreen('requests-cancel-answered');
});

test('refresh failed', async ({ page, phone, server, account, t, captureScreen }) => {
  await account.createRequest(await account.createAccident(), { type: 'repair' });
  await openRequestsTab({ page, phone, account, t });
  await expect(getRequestCard({ page, t }, 'pending')).toBeVisible();
  await page.route(`${server.url}/requests`, (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'SERVICE_UNAVAILABLE' } } }),
  );
  await openRequestsTab({ page, phone, t });
  await expect(page.getByText(t('requests.list.refreshFailed'))).toBeVisible();
  await captureScreen('requests-list-outdated');
});

test('empty', async ({ page, phone, account, t, captureScreen }) => {
  await openRequestsTab({ page, phone, account, t });
  await expect(page.getByText(t('requests.list.emptyTitle'))).toBeVisible();
  await captureScreen('requests-empty');
});

test('loading and error', async ({ page, phone, server, account, t, captureScreen }) => {
  await page.route(`${server.url}/requests`, () => {});
  await openRequestsTab({ page, phone, account, t });
  await captureScreen('requests-loading');

  await page.route(`${server.url}/requests`, (route) => route.abort());
  await openRequestsTab({ page, phone, t });
  await expect(page.getByRole('heading', { name: t('common.loadFailed') })).toBeVisible();
  await captureScreen('requests-error');
});

test('detail', async ({ page, phone, server, account, t, captureScreen }) => {
  const context = { server, account, accident: await account.createAccident() };
  // Only one booking can be pending, so that one is created last.
  const statuses = Object.keys(STATUS_PATHS).toReversed();
  for (const status of statuses) await seedBooking(context, status);
  await openRequestsTab({ page, phone, account, t });

  for (const status of statuses) {
    await getRequestCard({ page, t }, status).click();
    await expect(page.getByText(t('requests.detail.sharedTitle'))).toBeVisible();
    await captureScreen(`requests-detail-${status}`);
    await page.getByRole('button', { name: t('common.back') }).click();
  }
});

test('accident tab', async ({ page, phone, server, account, t, captureScreen }) => {
  const accident = await account.createEstimatedAccident();
  await phone.openApp(account);
  await openFirstAccident(page, t);
  await selectTab(page, t('accident.tabs.requests'));
  await expect(page.getByText(t('requests.list.accidentEmptyTitle'))).toBeVisible();
  await captureScreen('requests-tab-empty');

  await seedBooking({ server, account, accident }, 'scheduled');
  await expect(getRequestCard({ page, t }, 'scheduled')).toBeVisible();
  await captureScreen('requests-tab');
});

test('detail deleted', async ({ page, phone, server, account, t, captureScreen }) => {
  const accident = await account.createAccident();
  await seedRequest({ server, account, accident }, 'pending', { type: 'repair' });
  await openRequestsTab({ page, phone, account, t });
  await expect(getRequestCard({ page, t }, 'pending')).toBeVisible();
  await account.callApi('DELETE', `/accidents/${accident.id}`);
  await getRequestCard({ page, t }, 'pending').click();
  await expect(page.getByText(t('requests.detail.missingTitle'))).toBeVisible();
  await captureScreen('requests-detail-deleted');
});
