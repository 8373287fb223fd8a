import type { PushSender } from '../dependencies';

import { PUSH_TIMEOUT_MS } from './pushTimeout';

/** Deploy parameters are readable only while a function runs, hence the getters. */
interface RelayOptions {
  getUrl: () => string;
  getSecret: () => string;
  logInfo: (message: string) => void;
}

/** Posts each notification to the operator's relay, which forwards it to APNs or FCM. */
export function createRelayPushSender({ getUrl, getSecret, logInfo }: RelayOptions): PushSender {
  return {
    async send(token, title, body, data, platform) {
      const url = getUrl();
      if (url === '') {
        logInfo('push is off: PUSH_RELAY_URL is empty');
        return;
      }
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${getSecret()}` },
        body: JSON.stringify({ token, platform, title, body, data }),
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      // An unread body keeps its connection busy.
      await response.body?.cancel();
      if (!response.ok) throw new Error(`push relay answered with status ${response.status}`);
    },
  };
}
