import { createTemporaryDatabase } from '../../dev/localDatabase.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';

/** Migrates one template for this run, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
