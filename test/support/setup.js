import { configure } from '@testing-library/react-native';
import { runCleanups } from './cleanups';

Object.assign(global, global.nodeGlobals);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// @react-navigation/stack reads InteractionManager at import, which would warn in every test file.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    warn(message, ...details);
};

// Screens wait for real HTTP calls to the fake backend.
configure({ asyncUtilTimeout: 10_000 });

afterEach(runCleanups);
