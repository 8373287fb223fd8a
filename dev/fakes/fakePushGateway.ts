import type { PushMessage } from '@floorcall/domain/notifications/types';

import { getBackoffDelay } from '../../src/services/backoff';
import type {
  IncomingPushMessage,
  PushGateway,
  PushPermission,
} from '../../src/services/pushGateway';
import type { EmulatorAddress } from '../emulatorConfig';

export interface FakePushGateway extends PushGateway {
  token: string;
  /** Every message that reached an `onMessage` handler. */
  deliveredMessages: IncomingPushMessage[];
  /** Calls the `onMessage` handlers, as an arriving or a tapped notification does. */
  deliverMessage(message: IncomingPushMessage): void;
}

/** Long-polls the development relay. Returns the function that stops. */
function startPolling(url: string, handleMessage: (message: PushMessage) => void): () => void {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function pollRelay(attemptIndex: number): Promise<void> {
    const messages = await fetch(url, { signal: controller.signal })
      .then((response) => response.json() as Promise<PushMessage[]>)
      .catch(() => null);
    if (controller.signal.aborted) return;
    if (!messages) {
      retryTimer = setTimeout(
        () => void pollRelay(attemptIndex + 1),
        getBackoffDelay(attemptIndex),
      );
      return;
    }
    void pollRelay(0);
    messages.forEach(handleMessage);
  }

  void pollRelay(0);
  return () => {
    clearTimeout(retryTimer);
    controller.abort();
  };
}

/** `promptAnswer` is what the user chooses when `register` asks for permission. */
export function createFakePushGateway(
  { host, ports }: EmulatorAddress,
  promptAnswer: PushPermission = 'granted',
): FakePushGateway {
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  const handlers = new Set<(message: IncomingPushMessage) => void>();
  const deliveredMessages: IncomingPushMessage[] = [];
  let permission: PushPermission = 'undetermined';
  let stopPolling: (() => void) | null = null;

  function deliverMessage(message: IncomingPushMessage): void {
    if (handlers.size > 0) deliveredMessages.push(message);
    for (const handler of handlers) handler(message);
  }

  return {
    platform: 'android',
    token,
    deliveredMessages,
    deliverMessage,
    register() {
      permission = promptAnswer;
      return Promise.resolve(permission === 'granted' ? token : null);
    },
    unregister: () => Promise.resolve(),
    getPermission: () => Promise.resolve(permission),
    onMessage(handler) {
      handlers.add(handler);
      stopPolling ??= startPolling(`http://${host}:${ports.pushRelay}/${token}`, (message) =>
        deliverMessage({ ...message, isOpened: false }),
      );
      return () => {
        handlers.delete(handler);
        if (handlers.size > 0) return;
        stopPolling?.();
        stopPolling = null;
      };
    },
  };
}
