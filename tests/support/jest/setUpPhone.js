// Replaces the native modules with their libraries' own mocks. Firebase is not mocked.
require('react-native-gesture-handler/jestSetup');

const { configure } = require('@testing-library/react-native');
const reanimated = require('react-native-reanimated');

reanimated.setUpTests();
// Under Jest a scroll view has no native tag, about which a sortable list's auto-scroll warns.
reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });

Object.assign(globalThis, globalThis.nodeNetworkGlobals);
configure({ asyncUtilTimeout: 20_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The picker ships no mock for its Android dialog.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// FlashList's own setup file names an export that this version lacks; this is its layout part.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 60 }),
}));

// Snapshots from the emulators arrive at any time, so `act` cannot wrap the updates they cause.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
