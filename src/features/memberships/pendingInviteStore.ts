import { create } from 'zustand';

/** The code of an opened invite link, held until the signed-in app can show it. */
export const usePendingInviteStore = create<{ inviteCode: string | null }>(() => ({
  inviteCode: null,
}));
