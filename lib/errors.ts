export type FileErrorCode =
  'file_not_found' | 'permission_denied' | 'cloud_only' | 'insufficient_storage' | 'io_failure';

export type MediaErrorCode = 'empty_file' | 'unknown_container' | 'corrupt_container' | 'limit_exceeded';

export type PlaybackErrorCode =
  | 'unsupported_container'
  | 'unsupported_video_codec'
  | 'no_playable_track'
  | 'playback_failure'
  | 'audio_decode_failure';

export type SubtitleErrorCode =
  'subtitle_too_large' | 'subtitle_without_cues' | 'subtitle_unsupported_format' | 'subtitle_unreadable';

export type ExportErrorCode =
  | 'invalid_recipe'
  | 'no_video_track'
  | 'unsupported_container'
  | 'unsupported_video_codec'
  | 'unsupported_audio_codec'
  | 'source_not_copyable'
  | 'timestamp_offset'
  | 'unknown_duration'
  | 'target_size_too_small'
  | 'insufficient_storage'
  | 'encoder_failure'
  | 'verification_failure'
  | 'album_refused'
  | 'export_interrupted'
  | 'cancelled';

export type ErrorCode =
  FileErrorCode | MediaErrorCode | PlaybackErrorCode | SubtitleErrorCode | ExportErrorCode;

/** `message` is technical. `getErrorText` maps `code` to the text that users see. */
export class CodedError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export class FileError extends CodedError<FileErrorCode> {}
export class MediaError extends CodedError<MediaErrorCode> {}
export class PlaybackError extends CodedError<PlaybackErrorCode> {}
export class SubtitleError extends CodedError<SubtitleErrorCode> {}
export class ExportError extends CodedError<ExportErrorCode> {}

export function getErrorCode(error: unknown, fallbackCode: ErrorCode): ErrorCode {
  return error instanceof CodedError ? (error as CodedError).code : fallbackCode;
}
