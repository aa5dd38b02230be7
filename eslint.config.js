const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEVICE_PACKAGES = [
  '@react-native-community/netinfo',
  'expo-calendar',
  'expo-clipboard',
  'expo-constants',
  'expo-crypto',
  'expo-localization',
  'expo-location',
  'expo-secure-store',
  'expo-splash-screen',
  'expo-sqlite',
  'react-native-map-clustering',
  'react-native-maps',
];
const UI_DIRECTORIES = ['screens', 'navigation', 'components'];

function forbidDirectories(directories, message) {
  return { regex: `^(\\.{1,2}/)+(${directories.join('|')})(/|$)`, message };
}

const noToolingCode = forbidDirectories(
  ['dev', 'test', 'e2e', 'scripts', 'server'],
  'Shipped code must not import development, test or server code.',
);
const noIconIndex = {
  regex: '^lucide-react-native(/icons)?$',
  message: 'Import lucide-react-native/icons/<name>: the index adds 2.85 MB to the bundle.',
};
const noDevicePackages = {
  group: DEVICE_PACKAGES,
  message: 'Only src/adapters imports device modules. Use the adapters passed to <App>.',
};
const noDeviceApis = {
  regex: '^react-native$',
  importNames: ['Linking', 'Share'],
  message: noDevicePackages.message,
};
const noAdapters = forbidDirectories(['adapters'], 'Only an entry point chooses adapters.');
const noReact = {
  regex: '^(react|react-native|react-i18next)$',
  message: 'This layer must not depend on React.',
};

const shippedCodePatterns = [noToolingCode, noIconIndex];
const appPatterns = [...shippedCodePatterns, noDevicePackages, noDeviceApis, noAdapters];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'src/api/schema.d.ts',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    // The default resolver of eslint-plugin-import ignores the "exports" field of a package.
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // These rules parse every imported package, which triples the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', '**/*.mjs', 'e2e/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  // Playwright names a fixture's callback `use`, which this rule mistakes for React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },

  // Imports run one way: screens -> hooks -> services -> domain.
  restrictImports(['src/**'], appPatterns),
  restrictImports(['index.js', 'src/adapters/**'], shippedCodePatterns),
  restrictImports(
    ['src/components/**'],
    [...appPatterns, forbidDirectories(['screens'], 'Shared components must not import screens.')],
  ),
  restrictImports(
    ['src/hooks/**', 'src/stores/**'],
    [...appPatterns, forbidDirectories(UI_DIRECTORIES, 'Hooks and stores must not import UI.')],
  ),
  restrictImports(
    ['src/services/**'],
    [
      ...appPatterns,
      noReact,
      forbidDirectories([...UI_DIRECTORIES, 'hooks'], 'Services must not import UI or hooks.'),
    ],
  ),
  restrictImports(
    ['domain/**'],
    [
      noToolingCode,
      noDevicePackages,
      noReact,
      forbidDirectories(['src'], 'domain/ must not import the app.'),
    ],
  ),
]);
