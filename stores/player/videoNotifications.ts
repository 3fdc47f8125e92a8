import type { Notification, NotificationsStore } from '@/stores/notifications';

import type { PlaybackCore } from './types';

/** For notifications about the loaded video. One that still shows is dismissed when that video is unloaded. */
export function createVideoNotifications(
  notifications: NotificationsStore,
  { loadedVideo$ }: Pick<PlaybackCore, 'loadedVideo$'>,
): NotificationsStore {
  let ownNotification: Notification | null = null;

  loadedVideo$.onChange(({ value: loadedVideo }) => {
    if (!loadedVideo && notifications.current$.peek() === ownNotification) notifications.dismiss();
  });

  return {
    ...notifications,
    show(text, action) {
      notifications.show(text, action);
      ownNotification = notifications.current$.peek();
    },
    showError(error, fallbackCode) {
      notifications.showError(error, fallbackCode);
      ownNotification = notifications.current$.peek();
    },
  };
}
