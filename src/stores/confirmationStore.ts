import { create } from 'zustand';

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The open question. It is here because route parameters cannot hold a function. */
export const useConfirmationStore = create<{
  request: { confirmation: Confirmation; resolve: (isConfirmed: boolean) => void } | null;
}>(() => ({ request: null }));
