import { configure } from '@testing-library/react-native';
import { runCleanups } from './cleanups';

Object.assign(global, global.nodeGlobals);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Screens wait for real HTTP calls to the fake backend.
configure({ asyncUtilTimeout: 10_000 });

afterEach(runCleanups);
