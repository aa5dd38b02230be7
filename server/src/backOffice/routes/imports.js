import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';
import { requireFound } from '../../errors.js';
import { ENCODINGS, MAX_FILE_BYTES } from '../../services/partnerImport/fileRules.js';
import { commitImport, previewImport } from '../../services/partnerImport/importPartners.js';
import { ROW_OUTCOMES } from '../../services/partnerImport/planRow.js';
import { TEMPLATE_CSV } from '../../services/partnerImport/template.js';
import {
  numericCursorSchema,
  readId,
  readQuery,
  readUpload,
  redirectTo,
  renderView,
} from '../http.js';
import { renderImportFormPage } from '../views/importFormPage.js';
import { renderImportReportPage } from '../views/importReportPage.js';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const REPORT_SCHEMAS = { outcome: z.enum(ROW_OUTCOMES), after: numericCursorSchema };

function refuseFile(context, { problem, values, status }) {
  const problems = [{ ...problem, field: 'file' }];
  return renderView(context, renderImportFormPage, { values, problems }, status);
}

const limitUploadSize = bodyLimit({
  maxSize: MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
  onError: (context) => refuseFile(context, { problem: { code: 'FILE_TOO_LARGE' }, status: 413 }),
});

export function createImportRoutes({ repositories }) {
  const routes = new Hono();

  routes.get('/', (context) => renderView(context, renderImportFormPage));

  routes.get('/template.csv', (context) =>
    context.body(TEMPLATE_CSV, 200, {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': 'attachment; filename="partners.csv"',
    }),
  );

  routes.post('/', limitUploadSize, async (context) => {
    const { file, ...values } = Object.fromEntries(await readUpload(context));
    if (!file?.name) return refuseFile(context, { problem: { code: 'FILE_REQUIRED' }, values });

    const { partnerImport, problem } = await previewImport(repositories, file, {
      fileName: file.name,
      encoding: ENCODINGS.includes(values.encoding) ? values.encoding : ENCODINGS[0],
      acceptsAutoInsurance: values.acceptsAutoInsurance === 'Y',
    });
    if (problem) return refuseFile(context, { problem, values });
    return redirectTo(context, `/imports/${partnerImport.id}`);
  });

  routes.get('/:id', async (context) => {
    const partnerImport = await repositories.partnerImports.findById(readId(context));
    requireFound(partnerImport, 'Import');
    const query = readQuery(context, REPORT_SCHEMAS);
    const outcome = query.outcome ?? ROW_OUTCOMES.find((name) => partnerImport.summary[name] > 0);
    const result = await repositories.partnerImports.listPlans(partnerImport.id, {
      outcome,
      after: query.after,
    });
    return renderView(context, renderImportReportPage, { partnerImport, outcome, result });
  });

  routes.post('/:id', async (context) => {
    const id = readId(context);
    await commitImport(repositories, context.get('staff'), id);
    return redirectTo(context, `/imports/${id}`);
  });

  return routes;
}
