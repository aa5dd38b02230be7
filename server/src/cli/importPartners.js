import { openAsBlob } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  describeChange,
  describeProblem,
  describeRowProblem,
  listImportWarnings,
  TEXTS,
} from '../backOffice/texts/index.js';
import { ENCODINGS } from '../services/partnerImport/fileRules.js';
import { commitImport, previewImport } from '../services/partnerImport/importPartners.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run partners:import -- FILE [options]
  --dry-run                  Show the result and change nothing
  --encoding utf-8|cp949     Encoding of a CSV file (default: utf-8)
  --accepts-auto-insurance   The new hospitals of a HIRA file accept motor insurance`;

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'dry-run': { type: 'boolean', default: false },
      encoding: { type: 'string', default: ENCODINGS[0] },
      'accepts-auto-insurance': { type: 'boolean', default: false },
    },
  });
  const encoding = values.encoding.toLowerCase();
  if (positionals.length !== 1 || !ENCODINGS.includes(encoding)) throw new Error(USAGE);
  return {
    // npm runs scripts in the package's directory; INIT_CWD is where the user ran it.
    filePath: path.resolve(process.env.INIT_CWD ?? '', positionals[0]),
    isDryRun: values['dry-run'],
    encoding,
    acceptsAutoInsurance: values['accepts-auto-insurance'],
  };
}

async function printRows(repositories, importId, outcome) {
  let after = 0;
  while (after !== null) {
    const page = await repositories.partnerImports.listPlans(importId, { outcome, after });
    for (const { rowNumber, name, changes, problems } of page.items) {
      console.log(`Row ${rowNumber} ${outcome}: ${name}`);
      changes.forEach((change) => console.log(`  ${describeChange('en', change)}`));
      problems.forEach((problem) => console.log(`  ${describeRowProblem(TEXTS.en, problem)}`));
    }
    after = page.nextCursor;
  }
}

async function printReport(repositories, partnerImport) {
  const { id, summary, committedAt } = partnerImport;
  const listedOutcomes = committedAt ? ['refused'] : ['added', 'changed', 'refused'];
  for (const outcome of listedOutcomes) await printRows(repositories, id, outcome);
  console.log(
    `${committedAt ? 'Imported' : 'Dry run'}: ${summary.added} added, ${summary.changed} changed, ` +
      `${summary.unchanged} unchanged, ${summary.refused} refused.`,
  );
  listImportWarnings(TEXTS.en, partnerImport).forEach((warning) => console.log(warning));
}

await runCommand(async (repositories) => {
  const { filePath, isDryRun, ...options } = readArguments();
  // openAsBlob's own error names neither the file nor the cause.
  if (!(await stat(filePath)).isFile()) throw new Error(`${filePath} is not a file`);
  const { partnerImport, problem } = await previewImport(repositories, await openAsBlob(filePath), {
    ...options,
    fileName: path.basename(filePath),
  });
  if (problem?.code === 'WRONG_ENCODING') {
    throw new Error(`${describeProblem(TEXTS.en, problem)} (--encoding ${problem.otherEncoding})`);
  }
  if (problem) throw new Error(describeProblem(TEXTS.en, problem));

  const result = isDryRun
    ? partnerImport
    : await commitImport(repositories, null, partnerImport.id);
  await printReport(repositories, result);
});
