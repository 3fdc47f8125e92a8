import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';

import { useStores } from '@/contexts/StoresContext';
import type { Recipe } from '@/lib/editor/recipe';
import type { VideoItem } from '@/lib/library/types';
import type { MediaInfo } from '@/lib/media/types';
import { isJobActive } from '@/stores/export/exports';

import { ExportFailure } from './ExportFailure';
import { ExportOptions } from './ExportOptions';
import { ExportProgress } from './ExportProgress';
import { ExportSuccess } from './ExportSuccess';

interface ExportFlowProps {
  video: VideoItem;
  mediaInfo: MediaInfo;
  recipe: Recipe;
  onRecipeChange: (changes: Partial<Recipe>) => void;
  /** Null until the recipe has been saved as a project. */
  projectId: string | null;
  /** Saves the recipe now and returns the project identifier. */
  saveProject: () => string;
  /** Shows the project in the editor. */
  onEdit: () => void;
  onClose: () => void;
}

/** The options, then the progress, then the result of one export. */
export function ExportFlow({
  video,
  mediaInfo,
  recipe,
  onRecipeChange,
  projectId,
  saveProject,
  onEdit,
  onClose,
}: ExportFlowProps): ReactNode {
  const { exports } = useStores();
  const job = useSelector(() => (projectId === null ? undefined : exports.getJob(projectId)));
  useEffect(() => (projectId === null ? undefined : exports.watch(projectId)), [exports, projectId]);

  const startExport = (): void => void exports.enqueue(saveProject(), video);

  if (job && isJobActive(job)) return <ExportProgress job={job} onClose={onClose} />;
  if (job?.output) return <ExportSuccess projectId={job.projectId} output={job.output} onClose={onClose} />;
  if (job?.errorCode)
    return (
      <ExportFailure
        errorCode={job.errorCode}
        onRetry={startExport}
        onBack={() => exports.dismiss(job.projectId)}
        onEdit={onEdit}
        onClose={onClose}
      />
    );
  return (
    <ExportOptions
      sourceUri={video.uri}
      recipe={recipe}
      mediaInfo={mediaInfo}
      onChange={onRecipeChange}
      onExport={startExport}
    />
  );
}
