const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Firebase's React Native build needs a phone's network stack, so tests load its Node build. */
module.exports = function resolveModule(request, options) {
  const isFirebase =
    /^@?firebase(\/|$)/.test(request) || /node_modules\/@?firebase\//.test(options.basedir);
  if (!isFirebase) return resolveWithWorklets(request, options);
  return options.defaultResolver(request, {
    ...options,
    conditions: ['node', 'require', 'default'],
  });
};
