import '../src/services/phone/intlPolyfills';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createBackendServices } from '../src/services/firebase/backendServices';
import { createPhonePersistence } from '../src/services/firebase/phonePersistence';
import { PhoneDateTimePicker } from '../src/services/phone/PhoneDateTimePicker';
import { phoneFiles } from '../src/services/phone/phoneFiles';
import type { Services } from '../src/services/services';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserFiles } from './browser/browserFiles';
import { connectEmulators } from './connectEmulators';
import { getAddressFromAppHost } from './emulatorConfig';
import { createFakePushGateway } from './fakes/fakePushGateway';
import { fakeSocialSignIn } from './fakes/fakeSocialSignIn';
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
// Lets browser tests and the developer console read and deliver notifications.
Object.assign(globalThis, { fakePushGateway });

const services: Services = {
  ...createBackendServices(handles, randomUUID),
  pushGateway: fakePushGateway,
  socialSignIn: fakeSocialSignIn,
  files: isBrowser ? browserFiles : phoneFiles,
  DateTimePicker: isBrowser ? BrowserDateTimePicker : PhoneDateTimePicker,
  SignInFooter: TestLoginPicker,
};

// A hidden toast waits below the screen's edge, where a browser would scroll to it.
if (isBrowser) document.getElementById('root')?.style.setProperty('overflow', 'clip');

registerRootComponent(() => <App services={services} />);
