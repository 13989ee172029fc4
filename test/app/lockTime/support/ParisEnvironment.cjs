const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Runs a test file in Europe/Paris. A test's own `process.env` is a copy, and cannot do this. */
module.exports = class ParisEnvironment extends ReactNativeEnvironment {
  async setup() {
    this.originalTimeZone = process.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = 'Europe/Paris';
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
