import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import {
  createCsv,
  createHiraRow,
  createTemplateRow,
  encodeCp949,
} from '../support/partnerFiles.js';
import { runCli } from '../support/runCli.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
const HIRA_FILE = encodeCp949(createCsv([createHiraRow()]));

async function runImport(content, options = []) {
  const directory = await mkdtemp(path.join(tmpdir(), 'partner-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'partners.csv');
  await writeFile(filePath, content);
  return runCli(server, 'importPartners', [filePath, ...options]);
}

test('the command imports a file with its options', async () => {
  const { stdout } = await runImport(HIRA_FILE, [
    '--encoding',
    'CP949',
    '--accepts-auto-insurance',
  ]);
  expect(stdout).toContain('Imported: 1 added, 0 changed, 0 unchanged, 0 refused.');
  expect(await server.runSql('select name from partners where accepts_auto_insurance')).toEqual([
    { name: '똠방병원' },
  ]);
});

test('--dry-run lists each row and writes no partner', async () => {
  const rows = [createTemplateRow(), createTemplateRow({ externalId: 'h-2', inpatient: '?' })];
  const { stdout } = await runImport(createCsv(rows), ['--dry-run']);
  expect(stdout).toMatch(/Row 2 added.*\nRow 3 refused.*\n {2}Inpatient “\?”: Use Y or N/);
  expect(await server.runSql('select from partners')).toEqual([]);
});

test('a wrong encoding fails and names the option', async () => {
  expect(await runImport(HIRA_FILE)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('--encoding cp949'),
  });
});

test('a missing file fails and is named', async () => {
  expect(await runCli(server, 'importPartners', ['missing.csv'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('missing.csv'),
  });
});
