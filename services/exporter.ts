import type { Recipe } from '@/lib/editor/recipe';
import type { ExportPlan, TranscodePlan } from '@/lib/export/types';
import type { MediaInfo } from '@/lib/media/types';
import type { EventSource } from '@/utils/emitter';

export interface ExportOptions {
  sourceUri: string;
  mediaInfo: MediaInfo;
  /** A safe file name that ends in `.mp4`. */
  outputFileName: string;
}

export interface ExportResult {
  /** A verified temporary file in the `exports` directory. The caller saves it and deletes it. */
  uri: string;
  sizeBytes: number;
  plan: ExportPlan;
}

export interface ExporterEvents {
  /** From 0 to 1. */
  progress: { progress: number };
}

/** Runs one export at a time. */
export interface Exporter extends EventSource<ExporterEvents> {
  /** Rejects with a `CodedError` (`cancelled` after `cancel`), and then leaves no file behind. */
  start(recipe: Recipe, options: ExportOptions): Promise<ExportResult>;
  cancel(): void;
}

export interface TranscodeRequest {
  sourceUri: string;
  /** Intermediate files go beside it, and are deleted before `transcode` settles. */
  outputUri: string;
  plan: TranscodePlan;
}

/** Executes a transcode plan on the device's H.264 and AAC encoders. */
export interface Transcoder {
  /** Rejects with a `CodedError` (`cancelled` after `cancel`). The caller deletes a partial output. */
  transcode(request: TranscodeRequest, onProgress: (progress: number) => void): Promise<void>;
  cancel(): void;
}

/** Keeps the process running during exports: a foreground service on Android, an awake screen on iOS. */
export interface BackgroundTask {
  /** Starts the task or updates its notification. `progress` is from 0 to 1. */
  update(status: { title: string; progress: number }): void;
  stop(): void;
}
