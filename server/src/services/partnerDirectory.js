import { requireFound } from '../errors.js';
import { EMPTY_PARTNER, mergePartner } from './mergePartner.js';
import { parseFields } from './parseFields.js';
import { PARTNER_FIELD_SCHEMAS } from './partnerFields.js';

async function isExternalIdTaken(transaction, externalId, partnerId) {
  if (externalId === null) return false;
  const [owner] = await transaction.partnerDirectory.listByExternalIds([externalId]);
  return Boolean(owner) && owner.id !== partnerId;
}

async function writePartner(transaction, partner, partnerId) {
  if (partnerId) {
    return requireFound(await transaction.partnerDirectory.update(partnerId, partner), 'Partner');
  }
  const [insertedPartner] = await transaction.partners.insertMany([partner]);
  return insertedPartner;
}

/** Updates the partner with `partnerId`, or adds one without it. `texts` holds every field. */
export async function savePartner(repositories, operator, texts, partnerId) {
  const parsed = parseFields(PARTNER_FIELD_SCHEMAS, texts);
  if (parsed.problems.length > 0) return { problems: parsed.problems };
  const { partner, problems } = mergePartner(EMPTY_PARTNER, parsed.values);
  if (problems.length > 0) return { problems };

  return repositories.runTransaction(async (transaction) => {
    await transaction.partnerDirectory.lockDirectory();
    if (await isExternalIdTaken(transaction, partner.externalId, partnerId)) {
      return { problems: [{ field: 'externalId', code: 'EXTERNAL_ID_TAKEN' }] };
    }
    const { id, name } = await writePartner(transaction, partner, partnerId);
    const action = partnerId ? 'partnerUpdated' : 'partnerCreated';
    await transaction.auditEvents.insert(operator, { action, subject: name });
    return { id, problems: [] };
  });
}

export function setPartnerActive(repositories, operator, partnerId, isActive) {
  return repositories.runTransaction(async (transaction) => {
    const { name } = await writePartner(transaction, { isActive }, partnerId);
    const action = isActive ? 'partnerActivated' : 'partnerDeactivated';
    await transaction.auditEvents.insert(operator, { action, subject: name });
  });
}
