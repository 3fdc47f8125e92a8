import { formatErrorText } from '@/lib/errorText';
import { type ErrorCode, getErrorCode } from '@/lib/errors';

import { createState, type ReadonlyState } from './state';

export interface Notification {
  id: number;
  text: string;
  action?: { label: string; onPress(): void };
}

/** The one snackbar. A new notification replaces the current one. */
export interface NotificationsStore {
  current$: ReadonlyState<Notification | null>;
  show(text: string, action?: Notification['action']): void;
  showError(error: unknown, fallbackCode: ErrorCode): void;
  dismiss(): void;
}

export function createNotificationsStore(): NotificationsStore {
  const current$ = createState<Notification | null>(null);
  let lastId = 0;

  function show(text: string, action?: Notification['action']): void {
    lastId += 1;
    current$.set({ id: lastId, text, action });
  }

  return {
    current$,
    show,
    showError(error, fallbackCode) {
      show(formatErrorText(getErrorCode(error, fallbackCode)));
    },
    dismiss: () => void current$.set(null),
  };
}
