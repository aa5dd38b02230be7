import { randomUUID } from 'node:crypto';
import { addToDate, getKoreaDate } from '@jemok/domain/koreaTime.js';
import { formatRateFields } from '../../../src/services/rateTableFields.js';
import { createRequest } from '../factories.js';
import { createCsv, createTemplateRow } from '../partnerFiles.js';
import { createStaffClient, signInStaff } from '../staffClient.js';

const createEmail = () => `${randomUUID()}@example.com`;
const createPartnerRow = () => createTemplateRow({ externalId: randomUUID() });

function getStaffHeaders({ cookies }) {
  return { Cookie: [...cookies.values()].join('; '), 'Sec-Fetch-Site': 'same-origin' };
}

export function asOperator(prepareCall = () => ({})) {
  return async (server) => ({
    headers: getStaffHeaders(server.operator),
    ...(await prepareCall(server)),
  });
}

/** An operator's call with `fields`, on the record whose id `createRecord(server)` gives. */
function withRecord(createRecord, fields) {
  return asOperator(async (server) => ({
    params: { id: (await createRecord(server)).id },
    ...fields,
  }));
}

async function createPartner(server) {
  const [partner] = await server.seedPartners([{ type: 'repair' }]);
  return partner;
}

async function signInPartnerStaff(server) {
  return signInStaff(server, { email: createEmail(), partnerId: (await createPartner(server)).id });
}

async function createMember(server) {
  return (await signInPartnerStaff(server)).member;
}

async function createUnassignedRequest(server) {
  return createRequest(await server.signIn());
}

async function createAcceptedRequest(server) {
  const { id: partnerId } = await createPartner(server);
  const { id } = await createRequest(await server.signIn(), { partnerId });
  return server.moveRequest(id, { status: 'accepted' });
}

async function createImport({ operator }) {
  const { location } = await operator.upload(createCsv([createPartnerRow()]));
  return { id: location.replace('/imports/', '') };
}

function withRateForm(intent) {
  return asOperator(async ({ repositories }) => {
    const rates = formatRateFields(await repositories.rateTables.findCurrent());
    return { form: { ...rates, intent, version: randomUUID().slice(0, 8), source: '약관' } };
  });
}

export const BACK_OFFICE_CALLS = {
  'GET /back-office': asOperator(),
  'GET /back-office/assets/styles.css': () => ({}),
  'GET /back-office/assets/submitOnce.js': () => ({}),
  'GET /back-office/assets/favicon.svg': () => ({}),

  'GET /back-office/sign-in': () => ({ query: { lang: 'ko', notice: 'partnerSaved' } }),
  'POST /back-office/sign-in send': asOperator(async (server) => ({
    form: { intent: 'send', email: (await createMember(server)).email },
  })),
  'POST /back-office/sign-in verify': asOperator(async (server) => {
    const { email } = await createMember(server);
    await createStaffClient(server).post('/sign-in', { email });
    return { form: { intent: 'verify', email, code: await server.getLatestCode(email) } };
  }),
  'POST /back-office/sign-out': async (server) => ({
    headers: getStaffHeaders(await signInPartnerStaff(server)),
  }),

  'GET /back-office/requests': asOperator(),
  'GET /back-office/requests filtered': asOperator(() => ({
    query: { status: 'pending', type: 'repair', unassigned: '1', after: '1' },
  })),
  'GET /back-office/requests/:id': withRecord(createAcceptedRequest),
  'POST /back-office/requests/:id decline': withRecord(createUnassignedRequest, {
    form: { intent: 'decline', reason: '휴무' },
  }),
  'POST /back-office/requests/:id schedule': withRecord(createAcceptedRequest, {
    form: {
      intent: 'schedule',
      date: addToDate(getKoreaDate(), { days: 2 }),
      time: '10:00',
      note: '2층',
    },
  }),
  'GET /back-office/requests/:id/assign': withRecord(createUnassignedRequest, {
    query: { region: '11', searchQuery: '' },
  }),
  'POST /back-office/requests/:id/assign': asOperator(async (server) => ({
    params: { id: (await createUnassignedRequest(server)).id },
    form: { partnerId: (await createPartner(server)).id },
  })),

  'GET /back-office/partners': asOperator(),
  'GET /back-office/partners filtered': asOperator(async (server) => {
    const { id: after } = await createPartner(server);
    return { query: { type: 'hospital', region: '11', searchQuery: '의원', after } };
  }),
  'GET /back-office/partners/new': asOperator(),
  'POST /back-office/partners/new': asOperator(() => ({ form: createPartnerRow() })),
  'GET /back-office/partners/:id': withRecord(createPartner),
  'POST /back-office/partners/:id save': asOperator(async (server) => ({
    params: { id: (await createPartner(server)).id },
    form: { ...createPartnerRow(), type: 'repair' },
  })),
  'POST /back-office/partners/:id add staff': asOperator(async (server) => ({
    params: { id: (await createPartner(server)).id },
    form: { intent: 'addStaff', email: createEmail() },
  })),

  'GET /back-office/imports': asOperator(),
  'GET /back-office/imports/template.csv': asOperator(),
  'POST /back-office/imports': asOperator(() => ({
    multipart: {
      file: new File([createCsv([createPartnerRow()])], 'partners.csv'),
      encoding: 'utf-8',
      acceptsAutoInsurance: 'Y',
    },
  })),
  'GET /back-office/imports/:id': withRecord(createImport, {
    query: { outcome: 'added', after: '1' },
  }),
  'POST /back-office/imports/:id': withRecord(createImport),

  'GET /back-office/rate-tables': asOperator(() => ({ query: { version: '2026-01' } })),
  'GET /back-office/rate-tables/new': asOperator(),
  'POST /back-office/rate-tables/new preview': withRateForm('preview'),
  'POST /back-office/rate-tables/new publish': withRateForm('publish'),

  'GET /back-office/staff': asOperator(() => ({ query: { after: 'a@example.com' } })),
  'POST /back-office/staff': asOperator(() => ({ form: { email: createEmail() } })),
  'GET /back-office/staff/:id/remove': withRecord(createMember),
  'POST /back-office/staff/:id/remove': withRecord(createMember),

  'GET /back-office/activity': asOperator(() => ({ query: { after: '999999999' } })),
};
