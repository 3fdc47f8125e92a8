import { PermissionsAndroid } from 'react-native';

import { OffcutMedia } from '@/modules/offcut-media';
import type { BackgroundTask } from '@/services/exporter';

import { ignoreFailure } from './errors';
import { runSystemDialog } from './lifecycle';
import { isAndroidApiAtLeast } from './platform';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export function createBackgroundTask(): BackgroundTask {
  let needsPermissionRequest = isAndroidApiAtLeast(NOTIFICATION_PERMISSION_API_LEVEL);
  return {
    update({ title, progress }) {
      ignoreFailure(OffcutMedia.updateBackgroundTask(title, progress));
      if (!needsPermissionRequest) return;
      needsPermissionRequest = false;
      // The foreground service runs without this permission, which only makes its notification visible.
      ignoreFailure(
        runSystemDialog(() => PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS)),
      );
    },
    stop: () => ignoreFailure(OffcutMedia.stopBackgroundTask()),
  };
}
