import type { ErrorCode } from '@/lib/errors';

import type { Project } from './project';

type RecoveryAction = 'retry' | 'grantPermission' | 'changeOutput' | 'changeLossless' | 'edit' | 'none';

const RECOVERY_ACTIONS: Partial<Record<ErrorCode, RecoveryAction>> = {
  album_refused: 'grantPermission',
  permission_denied: 'grantPermission',

  target_size_too_small: 'changeOutput',

  source_not_copyable: 'changeLossless',
  timestamp_offset: 'changeLossless',

  invalid_recipe: 'edit',
  unsupported_audio_codec: 'edit',

  corrupt_container: 'none',
  empty_file: 'none',
  file_not_found: 'none',
  limit_exceeded: 'none',
  no_playable_track: 'none',
  no_video_track: 'none',
  unknown_container: 'none',
  unknown_duration: 'none',
  unsupported_container: 'none',
  unsupported_video_codec: 'none',
};

/** What the user can do about a failure to open or export a video. */
export function getRecoveryAction(errorCode: ErrorCode): RecoveryAction {
  return RECOVERY_ACTIONS[errorCode] ?? 'retry';
}

/** False when the same recipe on the same file fails the same way. */
export function isRetryable(errorCode: ErrorCode): boolean {
  return ['retry', 'grantPermission'].includes(getRecoveryAction(errorCode));
}

/** For a project whose source is present. A file that was missing may have come back, so that failure counts too. */
export function canRetryProject({ error }: Project): boolean {
  return error !== undefined && (isRetryable(error) || error === 'file_not_found');
}
