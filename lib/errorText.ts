import type { ErrorCode } from './errors';

export interface ErrorText {
  title: string;
  detail: string;
}

const ERROR_TEXTS: Record<ErrorCode, ErrorText> = {
  file_not_found: { title: 'This file is gone', detail: 'It was deleted or moved outside Offcut.' },
  permission_denied: {
    title: 'No access to this file',
    detail: 'Offcut is no longer allowed to read it. Allow access in system settings.',
  },
  cloud_only: {
    title: 'This video is only in iCloud',
    detail: 'Offcut never goes online. Download the video in Photos, then try again.',
  },
  insufficient_storage: { title: 'Not enough storage', detail: 'Free up some space, then try again.' },
  io_failure: { title: "The file couldn't be read", detail: 'Check that its storage is still connected.' },

  empty_file: { title: 'This file is empty', detail: 'It holds no data. Its download may have failed.' },
  unknown_container: {
    title: 'Unknown file format',
    detail: "The file is damaged or isn't in a video format that Offcut knows.",
  },
  corrupt_container: { title: 'This file is damaged', detail: 'Part of the file is missing or unreadable.' },
  limit_exceeded: { title: 'This file is too complex', detail: 'Its index is larger than Offcut can read.' },

  unsupported_container: { title: 'Unsupported format', detail: "This phone can't open files of this type." },
  unsupported_video_codec: {
    title: 'Unsupported video format',
    detail: "This phone has no decoder for the file's picture.",
  },
  no_playable_track: {
    title: 'Nothing to play',
    detail: 'The file has no picture or sound that this phone can decode.',
  },
  playback_failure: {
    title: 'Playback failed',
    detail: "The file is damaged or uses a format that this phone can't decode.",
  },
  audio_decode_failure: {
    title: 'Sound effects are off for this video',
    detail: "Its sound couldn't be processed, so it plays unchanged.",
  },

  subtitle_too_large: { title: 'Subtitle file is too large', detail: 'Subtitle files can be up to 20 MB.' },
  subtitle_without_cues: {
    title: 'No subtitles in this file',
    detail: 'It has no timed lines. Choose an SRT, WebVTT or ASS file.',
  },
  subtitle_unsupported_format: {
    title: 'Unsupported subtitle format',
    detail: "These subtitles aren't stored as SRT, WebVTT, ASS or MP4 text.",
  },
  subtitle_unreadable: { title: "Subtitles couldn't be read", detail: 'The subtitle track is damaged.' },

  invalid_recipe: {
    title: "This edit can't be exported",
    detail: 'Open it in the editor to see what to change.',
  },
  no_video_track: { title: 'This file has no picture', detail: 'Only videos can be edited and exported.' },
  unsupported_audio_codec: {
    title: "This sound can't be exported",
    detail: "This phone can't decode the audio track. Choose another track or mute the video.",
  },
  source_not_copyable: {
    title: "Lossless can't copy this video",
    detail: 'Its picture or sound is stored in an unusual way. Turn Lossless off, then export again.',
  },
  timestamp_offset: {
    title: 'This video is part of a longer stream',
    detail:
      "Its time doesn't start at zero, so it can only be copied. Export it with Lossless on, then edit the new file.",
  },
  unknown_duration: {
    title: "This video's length is unknown",
    detail: "The file doesn't say how long it is. Convert it in another app, then open the new file.",
  },
  target_size_too_small: {
    title: 'That size is too small',
    detail: 'Choose a larger size or trim the video first.',
  },
  encoder_failure: {
    title: "The video couldn't be encoded",
    detail: 'Try again, or choose a lower resolution.',
  },
  verification_failure: {
    title: 'The export came out incomplete',
    detail: 'Nothing was saved. The original may be damaged.',
  },
  album_refused: {
    title: "Couldn't save to the Offcut album",
    detail: 'Allow Offcut to add videos in system settings, then try again.',
  },
  export_interrupted: {
    title: 'Export was interrupted',
    detail: 'Keep Offcut open until the export finishes.',
  },
  cancelled: { title: 'Cancelled', detail: 'Nothing was saved.' },
};

export function getErrorText(code: ErrorCode): ErrorText {
  return ERROR_TEXTS[code];
}

/** The title and the detail as one line, for a notice or a snackbar. */
export function formatErrorText(code: ErrorCode): string {
  const { title, detail } = getErrorText(code);
  return `${title}. ${detail}`;
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_TEXTS, value);
}
