import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import type { ProjectSource } from '@/hooks/useProjectSource';
import { useShareVideo } from '@/hooks/useShareVideo';
import { formatErrorText } from '@/lib/errorText';
import type { VideoItem } from '@/lib/library/types';
import type { Project } from '@/lib/projects/project';
import { canRetryProject } from '@/lib/projects/recovery';

const PROBLEM_TEXTS = {
  missing: "This project's video was deleted or moved off the phone. The edit is kept in case it comes back.",
  hidden: "Offcut isn't allowed to see this project's video. Allow access to it to continue.",
};

interface ProjectActionsProps {
  project: Project;
  source: ProjectSource;
  onEdit: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ProjectActions({
  project,
  source: { video, problem },
  onEdit,
  onDelete,
  onClose,
}: ProjectActionsProps): ReactNode {
  const { mediaStore } = useServices();
  const { access, exports, library, notifications, playback, projects } = useStores();
  const shareVideo = useShareVideo();
  const { id, status, outputUri, error } = project;

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  function requestAccess(): Promise<void> {
    return library.permissionStatus$.peek() === 'partial'
      ? access.changeSelection()
      : access.openSystemSettings();
  }

  function runWithOutput(uri: string, action: (output: VideoItem) => unknown): void {
    onClose();
    mediaStore
      .getVideo(uri)
      .then(action, (cause: unknown) => notifications.showError(cause, 'file_not_found'));
  }

  return (
    <>
      {problem && <Notice tone="warning" text={PROBLEM_TEXTS[problem]} />}
      {error && !problem && <Notice tone="error" text={formatErrorText(error)} />}
      <View>
        {problem === 'hidden' && (
          <ActionRow
            icon="lock-open-outline"
            label="Allow access"
            onPress={() => closeAndRun(requestAccess)}
          />
        )}
        {video && <ActionRow icon="content-cut" label="Open in editor" onPress={() => closeAndRun(onEdit)} />}
        {video && canRetryProject(project) && (
          <ActionRow
            icon="refresh"
            label="Retry export"
            onPress={() => closeAndRun(() => exports.enqueue(id, video))}
          />
        )}
        {status === 'exporting' && (
          <ActionRow
            icon="stop-circle-outline"
            label="Cancel export"
            onPress={() => closeAndRun(() => exports.cancel(id))}
          />
        )}
        {outputUri !== undefined && (
          <>
            <ActionRow
              icon="play-outline"
              label="Play export"
              onPress={() => runWithOutput(outputUri, playback.open)}
            />
            <ActionRow
              icon="share-variant-outline"
              label="Share export"
              onPress={() => runWithOutput(outputUri, shareVideo)}
            />
          </>
        )}
        <ActionRow
          icon="content-copy"
          label="Duplicate"
          onPress={() => closeAndRun(() => projects.duplicateProject(id))}
        />
        <ActionRow icon="delete-outline" label="Delete project" color="errorText" onPress={onDelete} />
      </View>
    </>
  );
}
