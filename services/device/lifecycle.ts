import { AppState, Linking } from 'react-native';

import type { AppLifecycle } from '@/services/system';

import { ignoreFailure } from './errors';

const FILE_URI_PATTERN = /^(file|content):\/\//;

let systemDialogCount = 0;

/** Android reports `background` under a permission dialog, where iOS reports `inactive`. */
export async function runSystemDialog<Result>(showDialog: () => Promise<Result>): Promise<Result> {
  systemDialogCount += 1;
  try {
    return await showDialog();
  } finally {
    systemDialogCount -= 1;
  }
}

export function createLifecycle(): AppLifecycle {
  let isLaunchUriDelivered = false;
  return {
    addForegroundListener(listener) {
      let wasForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', (state) => {
        const isForeground = state !== 'background';
        if (isForeground === wasForeground || (!isForeground && systemDialogCount > 0)) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },

    addOpenFileListener(listener) {
      let isSubscribed = true;
      function deliverUri(uri: string | null): void {
        if (uri && FILE_URI_PATTERN.test(uri)) listener(uri);
      }

      const subscription = Linking.addEventListener('url', ({ url }) => deliverUri(url));
      ignoreFailure(
        Linking.getInitialURL().then((uri) => {
          // The launch URI stays set for the life of the process, and must not reopen on a remount.
          if (!isSubscribed || isLaunchUriDelivered) return;
          isLaunchUriDelivered = true;
          deliverUri(uri);
        }),
      );
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
