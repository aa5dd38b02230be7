import { timeoutManager } from '@tanstack/react-query';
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

// Those calls also finish between a test's steps, where no act() can wrap their state updates.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// A query's 5-minute garbage collection timer outlives the app, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(runCleanups);
