import { opaqueObject } from '@legendapp/state';

import type { VideoItem } from '@/lib/library/types';
import { createState, type ReadonlyState } from '@/stores/state';

import type { PlayQueue } from './types';

export interface QueuePosition extends PlayQueue {
  index: number;
}

export interface QueueStore {
  /** Null for a video that was not opened from a list. */
  position$: ReadonlyState<QueuePosition | null>;
  select(video: VideoItem, queue: PlayQueue | undefined): void;
  /** Tracked inside `useSelector`. */
  getAdjacentVideo(offset: 1 | -1): VideoItem | undefined;
  /** Returns the video that it moved to, or undefined at either end of the list. */
  move(offset: 1 | -1): VideoItem | undefined;
}

export function createQueueStore(): QueueStore {
  const position$ = createState<QueuePosition | null>(null);

  function setPosition({ name, videos }: PlayQueue, index: number): void {
    position$.set(index < 0 ? null : opaqueObject({ name, videos, index }));
  }

  function getAdjacentVideo(offset: 1 | -1): VideoItem | undefined {
    const position = position$.get();
    return position?.videos[position.index + offset];
  }

  return {
    position$,
    getAdjacentVideo,

    select(video, queue = { name: '', videos: [] }) {
      const index = queue.videos.findIndex(({ id }) => id === video.id);
      setPosition(queue, index);
    },

    move(offset) {
      const position = position$.peek();
      const video = getAdjacentVideo(offset);
      if (position && video) setPosition(position, position.index + offset);
      return video;
    },
  };
}
