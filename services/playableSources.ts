import type { MediaInfo, PlayableSource } from '@/lib/media/types';

export interface PrepareOptions {
  /** From 0 to 1. Called only when a copy has to be made, first with 0. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export interface PlayableSources {
  /**
   * Resolves with the original when the phone opens its container, and otherwise with a cached MP4 copy.
   * Rejects with a `CodedError`: `unsupported_container`, `unsupported_video_codec`, `cancelled` or a file error.
   */
  prepare(uri: string, mediaInfo: MediaInfo, options?: PrepareOptions): Promise<PlayableSource>;
}
