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
  let lastLaunchUri: string | null = null;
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

      /** The launch URI stays set for the life of an activity, and Android starts new ones in a running process. */
      async function deliverNewLaunchUri(): Promise<void> {
        const uri = await Linking.getInitialURL();
        if (!isSubscribed || uri === lastLaunchUri) return;
        lastLaunchUri = uri;
        deliverUri(uri);
      }

      const subscriptions = [
        Linking.addEventListener('url', ({ url }) => deliverUri(url)),
        AppState.addEventListener('change', (state) => {
          if (state === 'active') ignoreFailure(deliverNewLaunchUri());
        }),
      ];
      ignoreFailure(deliverNewLaunchUri());
      return () => {
        isSubscribed = false;
        for (const subscription of subscriptions) subscription.remove();
      };
    },
  };
}
