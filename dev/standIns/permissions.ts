import type { PermissionStatus, VideoItem } from '@/lib/library/types';

import type { Scenario } from './scenario';
import { showSystemDialog } from './systemDialog';

/** The system's record of what the app may read, and the dialogs that change it. */
export interface Permissions {
  getStatus(): PermissionStatus;
  /** `videos` is the whole library, newest first. */
  filterReadable(videos: VideoItem[]): VideoItem[];
  showPermissionDialog(title: string): Promise<void>;
  showSelectionDialog(): Promise<void>;
}

const STATUS_KEY = 'preview.permissionStatus';
const SELECTION_KEY = 'preview.selectedVideoIds';
const DEFAULT_SELECTION_COUNT = 4;
const MAX_PICKER_COUNT = 200;

function getStatus(): PermissionStatus {
  return (localStorage.getItem(STATUS_KEY) ?? 'undetermined') as PermissionStatus;
}

function getSelectedIds(videos: VideoItem[]): Set<string> {
  const json = localStorage.getItem(SELECTION_KEY);
  return new Set(json ? JSON.parse(json) : videos.slice(0, DEFAULT_SELECTION_COUNT).map(({ id }) => id));
}

export function createPermissions(
  scenario: Scenario,
  listAllVideos: () => Promise<VideoItem[]>,
): Permissions {
  if (scenario.permissionStatus) localStorage.setItem(STATUS_KEY, scenario.permissionStatus);

  async function showSelectionDialog(): Promise<void> {
    const videos = (await listAllVideos()).slice(0, MAX_PICKER_COUNT);
    const selectedIds = getSelectedIds(videos);
    const { action, checkedValues } = await showSystemDialog({
      title: 'Select videos for Offcut',
      actions: { done: 'Done' },
      checkboxes: videos.map(({ id, title }) => ({
        value: id,
        label: title,
        isChecked: selectedIds.has(id),
      })),
    });
    if (action) localStorage.setItem(SELECTION_KEY, JSON.stringify(checkedValues));
  }

  return {
    getStatus,
    filterReadable(videos) {
      if (getStatus() !== 'partial') return getStatus() === 'granted' ? videos : [];
      const selectedIds = getSelectedIds(videos);
      return videos.filter(({ id }) => selectedIds.has(id));
    },
    async showPermissionDialog(title) {
      const { action } = await showSystemDialog({
        title,
        actions: { granted: 'Allow all', partial: 'Allow limited access', denied: 'Don’t allow' },
      });
      if (action === 'partial') await showSelectionDialog();
      if (action) localStorage.setItem(STATUS_KEY, action);
    },
    showSelectionDialog,
  };
}
