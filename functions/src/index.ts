import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createRelayPushSender } from './notifications/relayPushSender';

const noteKeys = defineSecret('NOTE_KEYS');
const pushRelaySecret = defineSecret('PUSH_RELAY_SECRET');
const pushRelayUrl = defineString('PUSH_RELAY_URL', {
  default: '',
  description: 'URL that receives push notifications. Leave it empty to turn push off.',
});
const minInstances = defineInt('MIN_INSTANCES', {
  default: 1,
  description: 'Instances of executeCommand to keep warm.',
});

const app = initializeApp();

export const { executeCommand, executeQuery, runScheduledJobs } = createFunctions(
  {
    firestore: getFirestore(app),
    auth: getAuth(app),
    pushSender: createRelayPushSender({
      getUrl: () => pushRelayUrl.value(),
      getSecret: () => pushRelaySecret.value(),
      logInfo: logger.info,
    }),
    logger: {
      error: logger.error,
      recordUsage: (operationName, usage) => logger.debug('usage', { operationName, ...usage }),
    },
    getCurrentTime: Date.now,
    getNoteKeys: () =>
      noteKeys
        .value()
        .split(',')
        .map((key) => Buffer.from(key, 'base64')),
  },
  { secrets: [noteKeys, pushRelaySecret], minInstances },
);
