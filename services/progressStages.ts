import { clamp } from '@/utils/math';

/** Receives a value from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export interface ProgressStages {
  /** The stage fills `share` of the progress that remains. One that reports nothing takes none of it. */
  addStage(share: number): ProgressListener;
}

/** Joins consecutive stages into one progress value, without knowing in advance which of them will run. */
export function createProgressStages(onProgress: ProgressListener): ProgressStages {
  let totalProgress = 0;
  return {
    addStage(share) {
      const startProgress = totalProgress;
      return (progress) => {
        totalProgress = startProgress + (1 - startProgress) * share * clamp(progress, 0, 1);
        onProgress(totalProgress);
      };
    },
  };
}
