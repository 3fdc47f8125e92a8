import { opaqueObject } from '@legendapp/state';
import isEqual from 'fast-deep-equal';

import type { Recipe } from '@/lib/editor/recipe';
import { getErrorText } from '@/lib/errorText';
import { type ErrorCode, getErrorCode } from '@/lib/errors';
import { throwIfCancelled } from '@/lib/export/cancellation';
import { createOutputFileName } from '@/lib/export/fileName';
import type { VideoItem } from '@/lib/library/types';
import type { Services } from '@/services';
import { clearDirectory } from '@/services/fileSystem';
import type { SavedVideo } from '@/services/mediaStore';
import { getTimestamp } from '@/services/system';
import type { CoreStores } from '@/stores/coreStores';
import type { PlaybackStore } from '@/stores/player/playback';
import { createState } from '@/stores/state';
import type { Unsubscribe } from '@/utils/emitter';

export interface ExportJob {
  projectId: string;
  /** The project's recipe when the job was queued. */
  recipe: Recipe;
  state: 'queued' | 'running' | 'done' | 'failed' | 'cancelled';
  /** From 0 to 1. */
  progress: number;
  /** ISO 8601: when the job was queued, and then when it began to run. */
  startedAt: string;
  /** The finished file is being copied into the album, which cannot be cancelled. */
  isSaving?: boolean;
  output?: SavedVideo;
  errorCode?: ErrorCode;
}

export interface ExportsStore {
  /** Tracked inside `useSelector`. The project's active job, or its ended job while that is watched. */
  getJob(projectId: string): ExportJob | undefined;
  hasActiveJob(): boolean;
  /** True when the project was edited after its job was queued. */
  isJobOutdated(projectId: string): boolean;
  /** Queues the project's current recipe. Resolves when that job has ended, and never rejects. */
  enqueue(projectId: string, video: VideoItem): Promise<void>;
  cancel(projectId: string): void;
  /** Forgets a job that has ended. */
  dismiss(projectId: string): void;
  /** A watched job keeps its result until it is unwatched. An unwatched job ends in a notification. */
  watch(projectId: string): Unsubscribe;
  /** Marks the projects that a killed process left exporting as failed, and deletes their temporary files. */
  recoverInterruptedExports(): Promise<void>;
}

export function isJobActive(job: ExportJob | undefined): boolean {
  return job?.state === 'queued' || job?.state === 'running';
}

/** `Queued` or `Exporting 62%`. Null unless the job is active. */
export function describeActiveJob(job: ExportJob | undefined): string | null {
  if (job?.state === 'queued') return 'Queued';
  return job?.state === 'running' ? `Exporting ${Math.floor(job.progress * 100)}%` : null;
}

export function createExportsStore(
  services: Services,
  stores: CoreStores & { playback: PlaybackStore },
): ExportsStore {
  const { backgroundTask, clock, exporter, fileSystem, haptics, mediaStore } = services;
  const { library, mediaInfos, notifications, playback, projects } = stores;
  const jobs$ = createState<Readonly<Record<string, ExportJob | undefined>>>({});
  const controllersByProjectId = new Map<string, AbortController>();
  const watchedProjectIds = new Set<string>();
  let queueTail = Promise.resolve();

  const getJob = (projectId: string): ExportJob | undefined => jobs$.get()[projectId];
  const hasActiveJob = (): boolean => Object.values(jobs$.get()).some(isJobActive);

  function setJob(projectId: string, job: ExportJob | undefined): void {
    jobs$.set(opaqueObject({ ...jobs$.peek(), [projectId]: job }));
  }

  function updateJob(projectId: string, changes: Partial<ExportJob>): void {
    const job = getJob(projectId);
    if (job) setJob(projectId, { ...job, ...changes });
  }

  function isJobOutdated(projectId: string): boolean {
    const job = getJob(projectId);
    return job !== undefined && !isEqual(job.recipe, projects.getProject(projectId)?.recipe);
  }

  function dismiss(projectId: string): void {
    if (!isJobActive(getJob(projectId))) setJob(projectId, undefined);
  }

  async function exportVideo(
    projectId: string,
    video: VideoItem,
    recipe: Recipe,
    signal: AbortSignal,
  ): Promise<SavedVideo> {
    const mediaInfo = await mediaInfos.loadInfo(video);
    throwIfCancelled(signal);
    const outputFileName = createOutputFileName(video.title);
    const { uri, sizeBytes } = await exporter.start(recipe, {
      sourceUri: video.uri,
      mediaInfo,
      outputFileName,
    });
    try {
      throwIfCancelled(signal);
      updateJob(projectId, { progress: 1, isSaving: true });
      const saved = await mediaStore.saveToAlbum(uri);
      return { ...saved, video: { ...saved.video, sizeBytes } };
    } finally {
      // A file that cannot be deleted now is deleted at the next launch.
      await fileSystem.deleteFile(uri).catch(() => undefined);
    }
  }

  function markCancelled(projectId: string): void {
    projects.setExportStatus(projectId, { status: 'draft' });
    updateJob(projectId, { state: 'cancelled' });
  }

  function markDone(projectId: string, output: SavedVideo): void {
    const status = isJobOutdated(projectId) ? 'draft' : 'exported';
    projects.setExportStatus(projectId, { status, outputUri: output.video.uri });
    updateJob(projectId, { state: 'done', output });
    haptics.trigger('success');
    if (!watchedProjectIds.has(projectId)) {
      notifications.show(`Saved “${output.video.title}”`, {
        label: 'Play',
        onPress: () => void playback.open(output.video),
      });
    }
    void library.refresh();
  }

  function markFailed(projectId: string, errorCode: ErrorCode): void {
    projects.setExportStatus(projectId, { status: 'failed', error: errorCode });
    updateJob(projectId, { state: 'failed', errorCode });
    haptics.trigger('warning');
    if (!watchedProjectIds.has(projectId))
      notifications.show(`Export failed. ${getErrorText(errorCode).title}.`);
  }

  async function runJob(
    projectId: string,
    video: VideoItem,
    recipe: Recipe,
    signal: AbortSignal,
  ): Promise<void> {
    if (signal.aborted) return;
    updateJob(projectId, { state: 'running', startedAt: getTimestamp(clock) });
    backgroundTask.update({ title: video.title, progress: 0 });
    let lastPercent = 0;
    const unsubscribe = exporter.addListener('progress', ({ progress }) => {
      // Android drops notification updates that come more than a few times a second.
      if (Math.floor(progress * 100) === lastPercent) return;
      lastPercent = Math.floor(progress * 100);
      updateJob(projectId, { progress });
      backgroundTask.update({ title: video.title, progress });
    });
    try {
      markDone(projectId, await exportVideo(projectId, video, recipe, signal));
    } catch (error) {
      if (signal.aborted) markCancelled(projectId);
      else markFailed(projectId, getErrorCode(error, 'encoder_failure'));
    } finally {
      unsubscribe();
      if (!watchedProjectIds.has(projectId)) dismiss(projectId);
      if (!hasActiveJob()) backgroundTask.stop();
    }
  }

  return {
    getJob,
    hasActiveJob,
    isJobOutdated,
    dismiss,

    enqueue(projectId, video) {
      const project = projects.getProject(projectId);
      if (!project || isJobActive(getJob(projectId))) return queueTail;
      const { recipe } = project;
      const controller = new AbortController();
      controllersByProjectId.set(projectId, controller);
      projects.setExportStatus(projectId, { status: 'exporting' });
      setJob(projectId, { projectId, recipe, state: 'queued', progress: 0, startedAt: getTimestamp(clock) });
      queueTail = queueTail.then(() => runJob(projectId, video, recipe, controller.signal));
      return queueTail;
    },

    cancel(projectId) {
      const job = getJob(projectId);
      if (!job || !isJobActive(job) || job.isSaving) return;
      controllersByProjectId.get(projectId)?.abort();
      if (job.state === 'running') exporter.cancel();
      else markCancelled(projectId);
    },

    watch(projectId) {
      watchedProjectIds.add(projectId);
      return () => {
        watchedProjectIds.delete(projectId);
        dismiss(projectId);
      };
    },

    recoverInterruptedExports() {
      for (const { id, status } of projects.projects$.peek().values()) {
        if (status === 'exporting')
          projects.setExportStatus(id, { status: 'failed', error: 'export_interrupted' });
      }
      // Jobs queue behind the deletion, so that it cannot remove a new job's file. A failure is retried at the next launch.
      queueTail = clearDirectory(fileSystem, 'exports').catch(() => undefined);
      return queueTail;
    },
  };
}
