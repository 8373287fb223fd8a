const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const FIREBASE_PATTERN = /(^|node_modules\/)@?firebase(\/|$)/;
const FIRESTORE_PATTERN = /^@firebase\/(firestore|webchannel-wrapper)(\/|$)/;

/**
 * Firebase's React Native build needs a phone's network stack, so tests load its Node build.
 * Firestore's is the exception: it uses gRPC, and its browser build uses WebChannel as a phone does.
 */
module.exports = function resolveModule(request, options) {
  if (!FIREBASE_PATTERN.test(request) && !FIREBASE_PATTERN.test(options.basedir))
    return resolveWithWorklets(request, options);
  const platformCondition = FIRESTORE_PATTERN.test(request) ? 'browser' : 'node';
  return options.defaultResolver(request, {
    ...options,
    conditions: [platformCondition, 'require', 'default'],
  });
};
