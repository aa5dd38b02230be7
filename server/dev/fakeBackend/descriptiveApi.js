import { createApi } from '../../src/api.js';
import { createDevConfiguration } from '../devConfiguration.js';
import { createMemoryRepositories } from './repositories/index.js';

/** An API instance that serves nothing, for reading the routes' definitions. */
export function createDescriptiveApi() {
  return createApi({
    repositories: createMemoryRepositories(),
    configuration: createDevConfiguration(),
  });
}
