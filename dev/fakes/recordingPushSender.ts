import type { PushMessage } from '@floorcall/domain/notifications/types';
import type { DevicePlatform } from '@floorcall/domain/users/types';

import type { PushSender } from '../../functions/src/dependencies';

export interface RecordingPushSender extends PushSender {
  sentMessages: (PushMessage & { token: string; platform?: DevicePlatform })[];
}

/** Records sends in memory. */
export function createRecordingPushSender(): RecordingPushSender {
  const sentMessages: RecordingPushSender['sentMessages'] = [];
  return {
    sentMessages,
    send(token, title, body, data, platform) {
      sentMessages.push({ token, platform, title, body, data });
      return Promise.resolve();
    },
  };
}
