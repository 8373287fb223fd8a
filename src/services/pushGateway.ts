import type { PushMessage } from '@floorcall/domain/notifications/types';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface IncomingPushMessage extends PushMessage {
  /** The user tapped the notification, as opposed to it arriving while the app was open. */
  isOpened: boolean;
}

export interface PushGateway {
  /** Asks for permission if needed. Resolves to the device's token, or null if there is none. */
  register(): Promise<string | null>;
  getPermission(): Promise<PushPermission>;
  onMessage(handler: (message: IncomingPushMessage) => void): () => void;
}
