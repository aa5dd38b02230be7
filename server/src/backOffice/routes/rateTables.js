import { Hono } from 'hono';
import { requireFound } from '../../errors.js';
import { compareTypicalEstimates } from '../../services/rateTableComparison.js';
import { formatRateFields, RATE_TABLE_FIELDS } from '../../services/rateTableFields.js';
import { checkRateTable, publishRateTable } from '../../services/rateTablePublishing.js';
import { readForm, redirectTo, renderView } from '../http.js';
import { renderRateFormPage } from '../views/rateFormPage.js';
import { renderRatePreviewPage } from '../views/ratePreviewPage.js';
import { renderRateTablePage } from '../views/rateTablePage.js';

export function createRateTableRoutes({ repositories }) {
  const routes = new Hono();

  routes.get('/', async (context) => {
    const history = await repositories.rateTableHistory.list();
    const selectedVersion = context.req.query('version') ?? history[0].version;
    const rateTable = history.find(({ version }) => version === selectedVersion);
    requireFound(rateTable, 'Rate table');
    return renderView(context, renderRateTablePage, { history, rateTable });
  });

  routes.get('/new', async (context) => {
    const currentTable = await repositories.rateTables.findCurrent();
    const values = { ...formatRateFields(currentTable), source: currentTable.source };
    return renderView(context, renderRateFormPage, { currentTable, values });
  });

  routes.post('/new', async (context) => {
    const { intent, ...values } = await readForm(context, ['intent', ...RATE_TABLE_FIELDS]);
    const currentTable = await repositories.rateTables.findCurrent();
    const { rateTable, problems } =
      intent === 'publish'
        ? await publishRateTable(repositories, context.get('staff'), values)
        : await checkRateTable(repositories, values);

    if (problems.length > 0 || intent === 'edit') {
      return renderView(context, renderRateFormPage, { currentTable, values, problems });
    }
    if (intent === 'publish') return redirectTo(context, '/rate-tables', 'rateTablePublished');
    const examples = compareTypicalEstimates(currentTable, rateTable);
    return renderView(context, renderRatePreviewPage, {
      currentTable,
      rateTable,
      values,
      examples,
    });
  });

  return routes;
}
