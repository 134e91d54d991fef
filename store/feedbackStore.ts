import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Haptics } from '@/services/system';

const TOAST_DURATION_MS = { success: 2500, error: 6000 };

export interface Toast {
  message: string;
  type: 'success' | 'error';
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface FeedbackState {
  toast: Toast | null;
  confirmation: ConfirmationRequest | null;
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
  /** Opens the confirmation dialog. Resolves false on Cancel, on dismissal and on a re-lock. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  answerConfirmation: (isConfirmed: boolean) => void;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(haptics: Haptics): FeedbackStore {
  let toastTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveConfirmation: ((isConfirmed: boolean) => void) | undefined;

  return createStore<FeedbackState>((set) => {
    function showToast(toast: Toast): void {
      set({ toast });
      clearTimeout(toastTimer);
      toastTimer = setTimeout(() => set({ toast: null }), TOAST_DURATION_MS[toast.type]);
    }

    return {
      toast: null,
      confirmation: null,
      showSuccess(message) {
        haptics.playSuccess();
        showToast({ message, type: 'success' });
      },
      showError: (message) => showToast({ message, type: 'error' }),
      requestConfirmation(confirmation) {
        resolveConfirmation?.(false);
        set({ confirmation });
        return new Promise((resolve) => {
          resolveConfirmation = resolve;
        });
      },
      answerConfirmation(isConfirmed) {
        set({ confirmation: null });
        resolveConfirmation?.(isConfirmed);
      },
    };
  });
}
