import {
  getPermissionsAsync,
  presentPermissionsPicker,
  requestPermissionsAsync,
  type PermissionResponse,
} from 'expo-media-library';

import type { PermissionStatus } from '@/lib/library/types';

import { callNative } from '../errors';
import { runSystemDialog } from '../lifecycle';

function toPermissionStatus({ granted, status, accessPrivileges }: PermissionResponse): PermissionStatus {
  if (granted) return accessPrivileges === 'limited' ? 'partial' : 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

export async function getReadStatus(): Promise<PermissionStatus> {
  return toPermissionStatus(
    await callNative('permission_denied', () => getPermissionsAsync(false, ['video'])),
  );
}

export async function requestReadAccess(): Promise<PermissionStatus> {
  const showDialog = (): Promise<PermissionResponse> => requestPermissionsAsync(false, ['video']);
  return toPermissionStatus(await callNative('permission_denied', () => runSystemDialog(showDialog)));
}

/** "Add Photos Only" on iOS, and the storage permission on Android 10 and older. */
export async function requestWriteAccess(): Promise<boolean> {
  const { granted } = await runSystemDialog(() => requestPermissionsAsync(true, ['video']));
  return granted;
}

/** On iOS this resolves when the picker opens, and the new selection arrives as a library change. */
export function changeSelection(): Promise<void> {
  return callNative('permission_denied', () => runSystemDialog(() => presentPermissionsPicker(['video'])));
}
