import './src/services/phone/intlPolyfills';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from './src/App';
import { createBackendServices } from './src/services/firebase/backendServices';
import { initializeFirebase } from './src/services/firebase/initializeFirebase';
import { createPhonePersistence } from './src/services/firebase/phonePersistence';
import { readAppConfig } from './src/services/phone/config';
import { startNativeAppearanceSync } from './src/services/phone/nativeAppearance';
import { PhoneDateTimePicker } from './src/services/phone/PhoneDateTimePicker';
import { phoneFiles } from './src/services/phone/phoneFiles';
import { phonePushGateway } from './src/services/phone/phonePushGateway';
import { createPhoneSocialSignIn } from './src/services/phone/phoneSocialSignIn';
import type { Services } from './src/services/services';

const config = readAppConfig();

const services: Services = {
  ...createBackendServices(
    initializeFirebase(config.firebase, createPhonePersistence()),
    randomUUID,
  ),
  pushGateway: phonePushGateway,
  socialSignIn: createPhoneSocialSignIn(config.google),
  files: phoneFiles,
  DateTimePicker: PhoneDateTimePicker,
};

startNativeAppearanceSync();
registerRootComponent(() => createElement(App, { services }));
