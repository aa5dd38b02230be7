import { DateTime } from 'luxon';
import { requireFound } from '../../errors.js';
import { BATCH_SIZE, ImportFileError } from './fileRules.js';
import { planRow } from './planRow.js';
import { readPartnerFile } from './readPartnerFile.js';
import { addToSummary, EMPTY_SUMMARY } from './summary.js';

const IMPORT_LIFETIME = { days: 1 };

async function planRows(repositories, rows) {
  const externalIds = rows.map(({ values }) => values.externalId).filter(Boolean);
  const storedPartners = await repositories.partnerDirectory.listByExternalIds(externalIds);
  const partnersByExternalId = new Map(
    storedPartners.map((partner) => [partner.externalId, partner]),
  );
  return rows.map((row) => planRow(row, partnersByExternalId.get(row.values.externalId)));
}

function savePlans(repositories, importId, plans) {
  const storedPlans = plans.map(({ partner, ...plan }) => plan);
  return repositories.partnerImports.savePlans(importId, storedPlans);
}

async function storeDryRun(repositories, file, options) {
  let partnerImport;
  let summary = EMPTY_SUMMARY;
  for await (const { header, rows } of readPartnerFile(file, options)) {
    partnerImport ??= await repositories.partnerImports.insert({
      fileName: options.fileName,
      format: header.format,
      ignoredColumns: header.ignoredColumns,
      expiresAt: DateTime.now().plus(IMPORT_LIFETIME).toJSDate(),
    });
    const plans = await planRows(repositories, rows);
    await savePlans(repositories, partnerImport.id, plans);
    summary = addToSummary(summary, plans);
  }
  return repositories.partnerImports.update(partnerImport.id, { summary });
}

/**
 * Stores what importing `file` would do, and changes no partner.
 * @param {Blob} file
 * @param {{ fileName: string, encoding: string, acceptsAutoInsurance: boolean }} options
 * @returns `{ partnerImport }`, or `{ problem }` when the file as a whole is refused.
 */
export async function previewImport(repositories, file, options) {
  try {
    const fileName = options.fileName.normalize('NFC').replaceAll('\0', '');
    return { partnerImport: await storeDryRun(repositories, file, { ...options, fileName }) };
  } catch (error) {
    if (error instanceof ImportFileError) return { problem: error.problem };
    throw error;
  }
}

/** The directory may have changed since the dry run, so each row is planned again. */
async function commitRows(transaction, importId, previewedPlans) {
  const plans = await planRows(transaction, previewedPlans);
  const partners = plans
    .filter(({ outcome }) => outcome === 'added' || outcome === 'changed')
    .map(({ partner }) => partner);
  await transaction.partnerDirectory.upsertMany(partners);
  const outdatedPlans = plans.filter(
    (plan, index) => plan.outcome !== previewedPlans[index].outcome,
  );
  await savePlans(transaction, importId, outdatedPlans);
  return plans;
}

/** Writes the accepted rows of a dry run in one transaction. A second commit changes nothing. */
export function commitImport(repositories, actor, importId) {
  return repositories.runTransaction(async (transaction) => {
    await transaction.partnerDirectory.lockDirectory();
    const { partnerImports } = transaction;
    const partnerImport = requireFound(await partnerImports.findById(importId), 'Import');
    if (partnerImport.committedAt) return partnerImport;

    let summary = EMPTY_SUMMARY;
    for (let first = 1; first <= partnerImport.summary.lastRowNumber; first += BATCH_SIZE) {
      const plans = await partnerImports.listPlansInRange(importId, first, first + BATCH_SIZE - 1);
      summary = addToSummary(summary, await commitRows(transaction, importId, plans));
    }
    const event = { action: 'partnersImported', subject: partnerImport.fileName };
    await transaction.auditEvents.insert(actor, event);
    return partnerImports.update(importId, { summary, committedAt: new Date() });
  });
}
