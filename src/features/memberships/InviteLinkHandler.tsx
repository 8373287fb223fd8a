import type { ReactNode } from 'react';

export function InviteLinkHandler(): ReactNode {
  return null;
}
