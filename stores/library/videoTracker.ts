import type { LibrarySnapshot } from '@/lib/library/snapshot';
import {
  createTrackedVideo,
  findMovedVideo,
  isRetentionOver,
  type TrackedVideo,
  trackedVideoSchema,
} from '@/lib/library/trackedVideo';
import type { VideoItem } from '@/lib/library/types';
import { type Clock, getTimestamp } from '@/services/system';
import type { Persistence } from '@/stores/persistence/persistence';
import type { ProjectsStore } from '@/stores/projects/projects';

import type { FavoritesStore } from './favorites';
import type { WatchHistoryStore } from './watchHistory';

export interface UserDataStores {
  favorites: FavoritesStore;
  persistence: Persistence;
  projects: ProjectsStore;
  watchHistory: WatchHistoryStore;
}

/** Keeps user data attached to files that are renamed or moved, and prunes the positions of deleted files. */
export interface VideoTracker {
  /** Starts to track each video of `snapshot` that has user data, and forgets videos that have none. */
  trackVideos(snapshot: LibrarySnapshot): void;
  /** Only for a scan with full access: with less, an absent video may merely be hidden. */
  reconcile(previous: LibrarySnapshot, current: LibrarySnapshot): void;
}

export function createVideoTracker(stores: UserDataStores, clock: Clock): VideoTracker {
  const { favorites, persistence, projects, watchHistory } = stores;
  const trackedVideos = persistence.createCollection('trackedVideos', trackedVideoSchema);

  function getIdsWithUserData(): Set<string> {
    return new Set([
      ...favorites.favorites$.peek().keys(),
      ...watchHistory.entries$.peek().keys(),
      ...watchHistory.playbackStates$.peek().keys(),
      ...[...projects.projects$.peek().values()].map((project) => project.sourceVideoId),
    ]);
  }

  function moveUserData({ videoId, uri }: TrackedVideo, video: VideoItem): void {
    trackedVideos.setRecord(video.id, createTrackedVideo(video));
    persistence.replaceVideoId(videoId, video.id);
    projects.replaceVideo({ id: videoId, uri }, video);
  }

  function handleMissingVideo(trackedVideo: TrackedVideo): void {
    if (!trackedVideo.missingSince) {
      trackedVideos.setRecord(trackedVideo.videoId, {
        ...trackedVideo,
        missingSince: getTimestamp(clock),
      });
    } else if (isRetentionOver(trackedVideo.missingSince, clock.getTimeMs())) {
      watchHistory.removePlaybackStates([trackedVideo.videoId]);
    }
  }

  function updatePresentVideo(trackedVideo: TrackedVideo, video: VideoItem): void {
    const nextRecord = createTrackedVideo(video, trackedVideo);
    if (JSON.stringify(nextRecord) !== JSON.stringify(trackedVideo))
      trackedVideos.setRecord(video.id, nextRecord);
  }

  /** A file that another app opened is in no scan, so its position expires by the time of its last play. */
  function pruneUntrackedPositions({ videosById }: LibrarySnapshot): void {
    const expiredStates = [...watchHistory.playbackStates$.peek().values()].filter(
      ({ videoId, lastPlayedAt }) =>
        !videosById.has(videoId) &&
        !trackedVideos.getRecord(videoId) &&
        isRetentionOver(lastPlayedAt, clock.getTimeMs()),
    );
    watchHistory.removePlaybackStates(expiredStates.map(({ videoId }) => videoId));
  }

  return {
    trackVideos({ videosById }) {
      const videoIds = getIdsWithUserData();
      const records = trackedVideos.records$.peek();
      trackedVideos.removeRecords([...records.keys()].filter((videoId) => !videoIds.has(videoId)));
      for (const videoId of videoIds) {
        const video = videosById.get(videoId);
        if (video && !records.has(videoId)) trackedVideos.setRecord(videoId, createTrackedVideo(video));
      }
    },

    reconcile(previous, current) {
      pruneUntrackedPositions(current);
      const missingVideos: TrackedVideo[] = [];
      for (const trackedVideo of trackedVideos.records$.peek().values()) {
        const video = current.videosById.get(trackedVideo.videoId);
        if (video) updatePresentVideo(trackedVideo, video);
        else missingVideos.push(trackedVideo);
      }
      if (missingVideos.length === 0) return;

      const videosBySize = new Map<number, VideoItem[]>(
        missingVideos.map(({ sizeBytes }) => [sizeBytes, []]),
      );
      for (const video of current.videos) videosBySize.get(video.sizeBytes)?.push(video);

      for (const missingVideo of missingVideos) {
        const untrackedVideos = (videosBySize.get(missingVideo.sizeBytes) ?? []).filter(
          ({ id }) => !trackedVideos.getRecord(id),
        );
        const movedVideo = findMovedVideo(missingVideo, untrackedVideos, previous);
        if (movedVideo) moveUserData(missingVideo, movedVideo);
        else handleMissingVideo(missingVideo);
      }
    },
  };
}
