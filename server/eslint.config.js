import js from '@eslint/js';
import globals from 'globals';

const DEV_ONLY_DIRECTORIES = ['dev', 'test', 'bench'];
const HTTP_DIRECTORIES = ['routes', 'middleware', 'backOffice', 'views', 'hub'];
const DATABASE_PACKAGES = ['pg', 'drizzle-orm'];

/** Imports run one way: routes, services, repositories, domain. */
function restrictImports(files, { directories = [], packages = [] }) {
  const directoryNames = [...DEV_ONLY_DIRECTORIES, ...directories].join('|');
  const patterns = [
    { regex: `^(\\.{1,2}/)+(${directoryNames})/`, message: 'This layer may not depend on it.' },
    { regex: '^(\\.\\./)+domain/', message: 'Import it as @jemok/domain.' },
    ...packages.map((name) => ({ regex: `^${name}(/|$)`, message: 'It is for another layer.' })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  // Output goes through the logger, which keeps personal data out.
  { files: ['src/**'], ignores: ['src/cli/**', 'src/index.js'], rules: { 'no-console': 'error' } },
  restrictImports(['src/**'], {}),
  restrictImports(
    HTTP_DIRECTORIES.map((directory) => `src/${directory}/**`),
    { directories: ['db'], packages: DATABASE_PACKAGES },
  ),
  restrictImports(['src/services/**'], {
    directories: [...HTTP_DIRECTORIES, 'db'],
    packages: [...DATABASE_PACKAGES, 'hono'],
  }),
  restrictImports(['src/repositories/**', 'src/db/**'], {
    directories: [...HTTP_DIRECTORIES, 'services'],
    packages: ['hono'],
  }),
];
