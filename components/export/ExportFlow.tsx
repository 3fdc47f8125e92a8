import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';

import { useStores } from '@/contexts/StoresContext';
import type { VideoItem } from '@/lib/library/types';
import { isJobActive } from '@/stores/export/exports';

import { ExportFailure } from './ExportFailure';
import { ExportOptions } from './ExportOptions';
import { ExportProgress } from './ExportProgress';
import { ExportSuccess } from './ExportSuccess';
import type { ExportDraftProps } from './types';

interface ExportFlowProps extends ExportDraftProps {
  onPlay: (video: VideoItem) => void;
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
  onPlay,
  onClose,
}: ExportFlowProps): ReactNode {
  const { exports } = useStores();
  const job = useSelector(() => (projectId === null ? undefined : exports.getJob(projectId)));
  useEffect(() => (projectId === null ? undefined : exports.watch(projectId)), [exports, projectId]);

  const startExport = (): void => void exports.enqueue(saveProject(), video);

  if (job && isJobActive(job)) return <ExportProgress job={job} onClose={onClose} />;
  if (job?.output) return <ExportSuccess output={job.output} onPlay={onPlay} />;
  if (job?.errorCode)
    return (
      <ExportFailure
        errorCode={job.errorCode}
        onRetry={startExport}
        onBack={() => exports.dismiss(job.projectId)}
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
