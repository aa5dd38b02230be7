import { listLargeChanges, parseRateTable } from './rateTableFields.js';

const VERSION_TAKEN = { field: 'version', code: 'VERSION_TAKEN' };

/** Parses the form's texts, and reports every reason why they cannot be published. */
export async function checkRateTable(repositories, texts) {
  const { rateTable, problems } = parseRateTable(texts);
  if (!texts.isLargeChangeConfirmed) {
    // First, because a wrong digit also makes a neighbouring grade's amount look wrong.
    problems.unshift(...listLargeChanges(await repositories.rateTables.findCurrent(), rateTable));
  }
  const { version } = rateTable;
  const isVersionTaken = version && (await repositories.rateTables.findByVersion(version));
  return { rateTable, problems: isVersionTaken ? [...problems, VERSION_TAKEN] : problems };
}

/** Publishes a new version, which becomes the current one. Nothing updates a published table. */
export async function publishRateTable(repositories, operator, texts) {
  const { rateTable, problems } = await checkRateTable(repositories, texts);
  if (problems.length > 0) return { problems };

  return repositories.runTransaction(async (transaction) => {
    const inserted = await transaction.rateTables.insert({ ...rateTable, publishedAt: new Date() });
    if (!inserted) return { problems: [VERSION_TAKEN] };
    const event = { action: 'rateTablePublished', subject: rateTable.version };
    await transaction.auditEvents.insert(operator, event);
    return { problems: [] };
  });
}
