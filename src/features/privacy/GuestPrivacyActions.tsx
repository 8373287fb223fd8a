import type { Guest } from '@floorcall/domain/guests/types';
import type { ReactNode } from 'react';

export function GuestPrivacyActions(_props: { guest: Guest; onErased: () => void }): ReactNode {
  return null;
}
