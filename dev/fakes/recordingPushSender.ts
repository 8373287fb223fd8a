import type { PushMessage } from '@floorcall/domain/notifications/types';

import type { PushSender } from '../../functions/src/dependencies';

export interface RecordingPushSender extends PushSender {
  sentMessages: (PushMessage & { token: string })[];
}

/** Records sends in memory. */
export function createRecordingPushSender(): RecordingPushSender {
  const sentMessages: RecordingPushSender['sentMessages'] = [];
  return {
    sentMessages,
    send(token, title, body, data) {
      sentMessages.push({ token, title, body, data });
      return Promise.resolve();
    },
  };
}
