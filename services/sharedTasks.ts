import { ExportError } from '@/lib/errors';
import { throwIfCancelled } from '@/lib/export/cancellation';

import type { PrepareOptions } from './playableSources';
import type { ProgressListener } from './progressStages';

export type TaskFunction = (signal: AbortSignal, onProgress: ProgressListener) => Promise<void>;

export interface SharedTasks {
  /** Starts the task, or joins the one that is running under `key`. The last caller to abort cancels it. */
  runTask(key: string, task: TaskFunction, options: PrepareOptions): Promise<void>;
  isRunning(key: string): boolean;
}

interface RunningTask {
  promise: Promise<void>;
  controller: AbortController;
  callers: Set<PrepareOptions>;
  /** Null until the task reports progress. */
  progress: number | null;
}

export function createSharedTasks(): SharedTasks {
  const tasksByKey = new Map<string, RunningTask>();

  function startTask(key: string, task: TaskFunction): RunningTask {
    const controller = new AbortController();
    const reportProgress = (progress: number): void => {
      runningTask.progress = progress;
      for (const caller of runningTask.callers) caller.onProgress?.(progress);
    };
    // A cancelled task under the same key may still be deleting its file.
    const promise = Promise.allSettled([tasksByKey.get(key)?.promise])
      .then(() => task(controller.signal, reportProgress))
      .finally(() => {
        if (tasksByKey.get(key) === runningTask) tasksByKey.delete(key);
      });
    const runningTask: RunningTask = { promise, controller, callers: new Set(), progress: null };
    tasksByKey.set(key, runningTask);
    return runningTask;
  }

  function joinTask(
    { promise, controller, callers, progress }: RunningTask,
    options: PrepareOptions,
  ): Promise<void> {
    const caller = { ...options };
    callers.add(caller);
    if (progress !== null) for (const value of [0, progress]) caller.onProgress?.(value);
    return new Promise((resolve, reject) => {
      const leaveTask = (): void => {
        callers.delete(caller);
        // The last caller settles with the task, after its cleanup.
        if (callers.size === 0) controller.abort();
        else reject(new ExportError('cancelled', 'The caller left a shared task'));
      };
      caller.signal?.addEventListener('abort', leaveTask);
      promise.finally(() => caller.signal?.removeEventListener('abort', leaveTask)).then(resolve, reject);
    });
  }

  return {
    async runTask(key, task, options) {
      throwIfCancelled(options.signal);
      const runningTask = tasksByKey.get(key);
      await joinTask(
        runningTask && !runningTask.controller.signal.aborted ? runningTask : startTask(key, task),
        options,
      );
      throwIfCancelled(options.signal);
    },
    isRunning: (key) => tasksByKey.has(key),
  };
}
