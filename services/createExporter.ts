import type { Recipe } from '@/lib/editor/recipe';
import { ExportError, FileError } from '@/lib/errors';
import { throwIfCancelled } from '@/lib/export/cancellation';
import { createEmitter } from '@/utils/emitter';

import type { Exporter, ExporterEvents, ExportOptions, ExportResult } from './exporter';
import { runExportJob, type ExportDependencies, type ExportJob } from './runExportJob';

/** Smaller steps are invisible, and each event re-renders the sheet and updates the notification. */
const MIN_PROGRESS_STEP = 0.005;

export function createExporter(dependencies: ExportDependencies): Exporter {
  const { fileSystem, transcoder } = dependencies;
  const emitter = createEmitter<ExporterEvents>();
  let activeController: AbortController | null = null;

  function createProgressReporter(): (progress: number) => void {
    let reportedProgress = 0;
    return (progress) => {
      if (progress < Math.min(reportedProgress + MIN_PROGRESS_STEP, 1)) return;
      reportedProgress = progress;
      emitter.emit('progress', { progress });
    };
  }

  /** A decoder reports a deleted source as any kind of failure, so the file itself is asked. */
  async function findCause(error: unknown, { sourceUri, signal }: ExportJob): Promise<unknown> {
    if (signal.aborted) return new ExportError('cancelled', 'The export was cancelled', { cause: error });
    return fileSystem.getSizeBytes(sourceUri).then(
      () => error,
      (sourceError: unknown) => (sourceError instanceof FileError ? sourceError : error),
    );
  }

  async function runWithCleanup(job: ExportJob): Promise<ExportResult> {
    try {
      const result = await runExportJob(dependencies, job);
      throwIfCancelled(job.signal);
      job.onProgress(1);
      return result;
    } catch (error) {
      await fileSystem.deleteFile(job.outputUri);
      throw await findCause(error, job);
    }
  }

  async function start(recipe: Recipe, options: ExportOptions): Promise<ExportResult> {
    if (activeController) throw new Error('Exporter.start was called while an export is running');
    activeController = new AbortController();
    try {
      return await runWithCleanup({
        recipe,
        mediaInfo: options.mediaInfo,
        sourceUri: options.sourceUri,
        outputUri: fileSystem.getFileUri('exports', options.outputFileName),
        signal: activeController.signal,
        onProgress: createProgressReporter(),
      });
    } finally {
      activeController = null;
    }
  }

  function cancel(): void {
    if (!activeController) return;
    activeController.abort();
    transcoder.cancel();
  }

  return { addListener: emitter.addListener, start, cancel };
}
