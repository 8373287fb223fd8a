import type { ComponentProps, ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useSessionStore, type SignOutReason } from '../../stores/sessionStore';

const NOTICES: Record<SignOutReason, ComponentProps<typeof Notice>> = {
  revoked: {
    tone: 'warning',
    icon: 'lock-closed',
    title: 'Your access was removed',
    message: 'You’ve been signed out. If that’s a mistake, ask your manager for a new invite.',
  },
  accountDeleted: {
    tone: 'success',
    icon: 'checkmark-circle',
    title: 'Your account was deleted',
    message: 'Your sign-in, name and email have been removed from Floorcall.',
  },
};

/** Explains a return to Sign-in that was not a plain sign-out. */
export function SignOutNotice(): ReactNode {
  const reason = useSessionStore((state) => state.signOutReason);
  return reason && <Notice {...NOTICES[reason]} />;
}
