import type { Recipe } from '@/lib/editor/recipe';
import { ExportError } from '@/lib/errors';
import type { Exporter, ExporterEvents, ExportOptions, ExportResult } from '@/services/exporter';
import { createEmitter } from '@/utils/emitter';

import type { FakeFileSystem } from './fileSystem';

const STEP_COUNT = 10;
const STEP_INTERVAL_MS = 1_000;
const OUTPUT_SIZE_BYTES = 2_500_000;

export const FAKE_EXPORT_DURATION_MS = STEP_COUNT * STEP_INTERVAL_MS;

/** Advances by 10% a second on a timer. `fail` ends the running export with an error. */
export function createFakeExporter(fileSystem: FakeFileSystem) {
  const emitter = createEmitter<ExporterEvents>();
  let failRunningExport: ((error: Error) => void) | undefined;

  function start(_recipe: Recipe, { outputFileName }: ExportOptions) {
    const uri = fileSystem.getFileUri('exports', outputFileName);
    fileSystem.setFile(uri, 'partial');
    return new Promise<ExportResult>((resolve, reject) => {
      let stepIndex = 0;
      const interval = setInterval(() => {
        stepIndex += 1;
        emitter.emit('progress', { progress: stepIndex / STEP_COUNT });
        if (stepIndex < STEP_COUNT) return;
        clearInterval(interval);
        failRunningExport = undefined;
        fileSystem.setFile(uri, new Uint8Array(OUTPUT_SIZE_BYTES));
        resolve({ uri, sizeBytes: OUTPUT_SIZE_BYTES } as ExportResult);
      }, STEP_INTERVAL_MS);
      failRunningExport = (error) => {
        clearInterval(interval);
        fileSystem.files.delete(uri);
        reject(error);
      };
    });
  }

  const service = {
    addListener: emitter.addListener,
    start: jest.fn(start),
    cancel: () => failRunningExport?.(new ExportError('cancelled', 'cancel() was called')),
  } satisfies Exporter;
  return { ...service, fail: (error: Error) => failRunningExport?.(error) };
}
