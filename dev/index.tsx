import '../src/services/phone/intlPolyfills';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createBackendServices } from '../src/services/firebase/backendServices';
import { createPhonePersistence } from '../src/services/firebase/phonePersistence';
import { startNativeAppearanceSync } from '../src/services/phone/nativeAppearance';
import { PhoneDateTimePicker } from '../src/services/phone/PhoneDateTimePicker';
import { phoneFiles } from '../src/services/phone/phoneFiles';
import type { Services } from '../src/services/services';

import { applyBrowserStyles } from './browser/applyBrowserStyles';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserFiles } from './browser/browserFiles';
import { connectEmulators } from './connectEmulators';
import { getAddressFromAppHost } from './emulatorConfig';
import { createFakePushGateway } from './fakes/fakePushGateway';
import { fakeSocialSignIn } from './fakes/fakeSocialSignIn';
import { releaseListeners } from './releaseListeners';
import { TestLoginPicker } from './TestLoginPicker';

const isBrowser = Platform.OS === 'web';
const address = getAddressFromAppHost(
  isBrowser ? window.location.host : String(Constants.expoConfig?.hostUri),
);
const handles = connectEmulators(
  address,
  isBrowser ? browserLocalPersistence : createPhonePersistence(),
);

const fakePushGateway = createFakePushGateway(address);
const services: Services = {
  ...createBackendServices(handles, randomUUID),
  pushGateway: fakePushGateway,
  socialSignIn: fakeSocialSignIn,
  files: isBrowser ? browserFiles : phoneFiles,
  DateTimePicker: isBrowser ? BrowserDateTimePicker : PhoneDateTimePicker,
  SignInFooter: TestLoginPicker,
};

// For browser tests and the developer console.
Object.assign(globalThis, {
  fakePushGateway,
  navigationRef,
  releaseListeners: () => releaseListeners(services),
});

if (isBrowser) applyBrowserStyles();
else startNativeAppearanceSync();

registerRootComponent(() => <App services={services} />);
