const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo replaces these globals with stubs, so setup.js restores them from `nodeGlobals`. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, TextDecoder, URL, URLSearchParams };
  }
};
