import { useSelector } from '@legendapp/state/react';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import type { VideoItem } from '@/lib/library/types';
import type { Project } from '@/lib/projects/project';

export interface ProjectSource {
  /** Absent while it is looked up, and when there is a `problem`. */
  video?: VideoItem;
  /** `hidden`: the permission does not cover all videos, so the file may still exist. */
  problem?: 'missing' | 'hidden';
}

/** Finds a project's source in the library, or by its URI when another app handed it over. */
export function useProjectSource({ sourceVideoId, sourceUri }: Project): ProjectSource {
  const { mediaStore } = useServices();
  const { library } = useStores();
  const libraryVideo = useSelector(() => library.getVideo(sourceVideoId));
  const hasFullAccess = useSelector(() => library.permissionStatus$.get() === 'granted');
  const needsLookup = useSelector(library.hasScanned$) && !libraryVideo;
  const [lookup, setLookup] = useState<{ uri: string; video?: VideoItem }>();

  useEffect(() => {
    if (!needsLookup) return;
    mediaStore.getVideo(sourceUri).then(
      (video) => setLookup({ uri: sourceUri, video }),
      () => setLookup({ uri: sourceUri }),
    );
  }, [mediaStore, needsLookup, sourceUri]);

  if (!needsLookup || lookup?.uri !== sourceUri) return { video: libraryVideo };
  return lookup.video ? { video: lookup.video } : { problem: hasFullAccess ? 'missing' : 'hidden' };
}
