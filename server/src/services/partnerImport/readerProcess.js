// The child process of readPartnerFile. It reads the file from standard input and its options from
// the first argument, and sends either batches of mapped rows or one problem.
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { parseHeader } from './fileFormats.js';
import { BATCH_SIZE, ImportFileError } from './fileRules.js';
import { createRowMapper } from './mapRows.js';
import { readTable } from './readTable.js';

/** Waits for the parent's acknowledgement, so that batches do not pile up in its memory. */
async function sendMessage(message) {
  process.send(message);
  await once(process, 'message');
}

try {
  const options = JSON.parse(process.argv[2]);
  const { headerCells, rows } = await readTable(await buffer(process.stdin), options);
  const header = parseHeader(headerCells);
  const mapRow = createRowMapper(header, options);
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    await sendMessage({ header, rows: rows.slice(start, start + BATCH_SIZE).map(mapRow) });
  }
} catch (error) {
  if (!(error instanceof ImportFileError)) throw error;
  await sendMessage({ problem: error.problem });
}
