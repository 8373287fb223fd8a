import type { PushMessage } from '@floorcall/domain/notifications/types';
import type { DevicePlatform } from '@floorcall/domain/users/types';

/** `undetermined` means that `register` can still ask; after `denied` only the system settings can. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface IncomingPushMessage extends PushMessage {
  /** The user tapped the notification, as opposed to it arriving while the app was open. */
  isOpened: boolean;
}

export interface PushGateway {
  /** Whose push service issues this device's token. */
  platform: DevicePlatform;
  /** Asks for permission if needed. Resolves to the device's token, or null if there is none. */
  register(): Promise<string | null>;
  /** Stops delivery to this device until the next `register`, and clears its notifications. */
  unregister(): Promise<void>;
  getPermission(): Promise<PushPermission>;
  /** Also reports, once, a tap that came before the subscription, such as the one that launched the app. */
  onMessage(handler: (message: IncomingPushMessage) => void): () => void;
}
