const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Loading the app blocks the event loop for longer than the emulators keep an idle connection open. */
function fetchOnNewConnection(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return fetch(url, { ...options, headers });
}

/** Keeps Node's network globals, which jest-expo replaces, for `setUpPhone.js` to put back. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeNetworkGlobals = { fetch: fetchOnNewConnection, Headers, Request, Response };
  }
};
