const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');
const basePreset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const modulePathIgnorePatterns = ['<rootDir>/dev/backend/dist', '<rootDir>/functions/dist'];

/** The platform presets expect a Babel configuration file, so they get the base preset's options. */
function getTransform({ transform }) {
  const [transformer, baseOptions] = basePreset.transform[SOURCE_PATTERN];
  const [, platformOptions] = transform[SOURCE_PATTERN];
  return { ...transform, [SOURCE_PATTERN]: [transformer, { ...baseOptions, ...platformOptions }] };
}

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    modulePathIgnorePatterns,
    transform: getTransform(iosPreset),
    testEnvironment: 'node',
  };
}

function createScreenProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    modulePathIgnorePatterns,
    transform: getTransform(preset),
    displayName,
    testMatch: ['<rootDir>/tests/screens/**/*.test.ts?(x)'],
    resolver: '<rootDir>/tests/support/jest/resolver.js',
    testEnvironment: '<rootDir>/tests/support/jest/phoneEnvironment.js',
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|standard-navigation|react-error-boundary))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpPhone.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '75%',
  projects: [
    createNodeProject('unit', ['<rootDir>/{domain,src,functions,dev,scripts}/**/*.test.ts']),
    createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    createNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
    createScreenProject('screens-ios', iosPreset),
    createScreenProject('screens-android', androidPreset),
  ],
};
