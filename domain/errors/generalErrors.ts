import type { ErrorMessages } from './types';

export const generalErrorMessages = {
  invalidInput: ({ userMessage }) => String(userMessage),
  unknownOperation: 'This version of Floorcall can’t do that. Update the app and try again.',
  commandIdReused: 'That didn’t go through. Try again.',
  unauthenticated: 'You’re signed out. Sign in again to continue.',
  noAccess: 'No access. Ask your manager if you need it.',
  contention: 'Someone else was changing the same thing. Try again.',
  offline: 'You’re offline. Changes are paused until you reconnect.',
  unreachable: 'Can’t reach Floorcall. Check your connection and try again.',
  timeout: 'No answer from Floorcall. Try again: it won’t be done twice.',
  internal: 'Something went wrong on our side. Try again.',
} satisfies ErrorMessages;
