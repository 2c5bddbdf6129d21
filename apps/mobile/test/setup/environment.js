const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Exposes to the fake device two Node APIs that code inside Jest's sandbox cannot reach. */
module.exports = class AppTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setProcessTimeZone('UTC');
    // jest-expo replaces the global fetch with a stub.
    this.global.nodeFetch = fetch;
    // The sandbox has a copy of process.env, so assigning TZ there has no effect on Date.
    this.global.setProcessTimeZone = setProcessTimeZone;
  }
};
