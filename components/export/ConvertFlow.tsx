import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useStores } from '@/contexts/StoresContext';
import { createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import { isLosslessSource } from '@/lib/export/lossless';
import type { VideoItem } from '@/lib/library/types';
import type { MediaInfo } from '@/lib/media/types';

import { ExportFlow } from './ExportFlow';

interface ConvertFlowProps {
  video: VideoItem;
  mediaInfo: MediaInfo;
  onClose: () => void;
}

/** Exports a video with no edit, losslessly where its codecs allow. */
export function ConvertFlow({ video, mediaInfo, onClose }: ConvertFlowProps): ReactNode {
  const navigation = useNavigation();
  const { projects } = useStores();
  const [recipe, setRecipe] = useState<Recipe>(() => {
    const defaultRecipe = createDefaultRecipe(mediaInfo);
    return { ...defaultRecipe, isLossless: isLosslessSource(mediaInfo, defaultRecipe.audioTrackIndex) };
  });
  const [projectId, setProjectId] = useState<string | null>(null);

  function saveProject(): string {
    if (projectId !== null) projects.saveRecipe(projectId, recipe);
    const savedId = projectId ?? projects.createProject(video, recipe);
    setProjectId(savedId);
    return savedId;
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('Editor', { video, projectId: projectId ?? undefined });
  }

  return (
    <ExportFlow
      video={video}
      mediaInfo={mediaInfo}
      recipe={recipe}
      onRecipeChange={(changes) => setRecipe({ ...recipe, ...changes })}
      projectId={projectId}
      saveProject={saveProject}
      onEdit={openEditor}
      onClose={onClose}
    />
  );
}
