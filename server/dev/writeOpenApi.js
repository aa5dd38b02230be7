import { writeFile } from 'node:fs/promises';
import { createDescriptiveApi } from './fakeBackend/descriptiveApi.js';

const document = createDescriptiveApi().getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Jemok API', version: '1.0.0' },
});
const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(document, null, 2)}\n`);
