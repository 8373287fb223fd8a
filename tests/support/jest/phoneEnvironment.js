const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const XMLHttpRequest = require('./FetchXmlHttpRequest');

/** Loading the app blocks the event loop for longer than the emulators keep an idle connection open. */
function fetchOnNewConnection(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return fetch(url, { ...options, headers });
}

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];

  constructor(config, context) {
    super(config, context);
    // jest-expo replaces these, and `setUpPhone.js` puts them back.
    this.global.nodeNetworkGlobals = {
      fetch: fetchOnNewConnection,
      Headers,
      Request,
      Response,
      XMLHttpRequest,
    };
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  /** A phone's timers end with the app. Here those of Firebase's retries would keep Jest running. */
  teardown() {
    this.timers.forEach(clearTimeout);
    return super.teardown();
  }
};
