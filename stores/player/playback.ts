import type { VideoItem } from '@/lib/library/types';
import { getRemainingMs } from '@/lib/player/speed';
import type { Services } from '@/services';
import type { CoreStores } from '@/stores/coreStores';
import { createState } from '@/stores/state';

import { type AbRepeatStore, createAbRepeatStore } from './abRepeat';
import { createBackgroundStore } from './background';
import { type ControlsStore, createControlsStore } from './controls';
import { createGesturesStore, type GesturesStore } from './gestures';
import { createLevelsStore } from './levels';
import { createLoaderStore, type LoaderStore } from './loader';
import { subscribeToPlayer } from './playerEvents';
import { createQueueStore, type QueueStore } from './queue';
import { createResumeStore, type ResumeStore } from './resume';
import { createSleepTimerStore, type SleepTimerStore } from './sleepTimer';
import { createSpeedStore, type SpeedStore } from './speed';
import { createTransportStore, type TransportStore } from './transport';
import type { PlaybackCore, PlayQueue } from './types';

export interface PlaybackStore extends PlaybackCore {
  abRepeat: AbRepeatStore;
  controls: ControlsStore;
  gestures: GesturesStore;
  loader: LoaderStore;
  queue: QueueStore;
  resume: ResumeStore;
  sleepTimer: SleepTimerStore;
  speed: SpeedStore;
  transport: TransportStore;
  /** Starts to open the files that other apps hand over. Call it once persistence has loaded. */
  start(): void;
  openAdjacent(offset: 1 | -1): Promise<void>;
  retry(): Promise<void>;
  minimize(): void;
  expand(): void;
  startPictureInPicture(): Promise<void>;
}

export function createPlaybackStore(services: Services, stores: CoreStores): PlaybackStore {
  const { clock, haptics, lifecycle, mediaStore } = services;
  const { notifications, preferences, watchHistory } = stores;
  const player = services.videoPlayer.createPlayer('main');
  const presentation$ = createState<'closed' | 'mini' | 'full'>('closed');

  const loader = createLoaderStore(player, services, stores);
  const transport = createTransportStore(player, loader);
  const speed = createSpeedStore(player);
  const resume = createResumeStore(clock, stores, loader, transport);
  const abRepeat = createAbRepeatStore(loader, transport);
  const queue = createQueueStore();
  const controls = createControlsStore();
  const levels = createLevelsStore(services, notifications);
  const gestures = createGesturesStore(haptics, { levels, loader, speed, transport });
  const background = createBackgroundStore(player, services, { ...stores, resume, transport });
  const sleepTimer = createSleepTimerStore({
    clock,
    isPlaying: () => transport.isPlaying$.peek(),
    getVideoRemainingMs: () =>
      getRemainingMs(transport.positionMs$.peek(), loader.durationMs$.peek(), player.getSpeed()),
    stopPlayback() {
      transport.pause();
      resume.savePosition();
    },
  });

  function saveExactPosition(): void {
    transport.syncPosition();
    resume.savePosition();
  }

  /** Resolves with false when the video fails or another one supersedes it. */
  async function switchVideo(video: VideoItem): Promise<boolean> {
    saveExactPosition();
    const isLoaded = await loader.load(video, resume.getStartPositionMs(video.id));
    if (!isLoaded || loader.loadedVideo$.peek()?.video !== video) return false;
    speed.setValue(preferences.values$.peek().speed);
    watchHistory.recordPlay(video.id);
    return true;
  }

  async function playVideo(video: VideoItem | null | undefined): Promise<void> {
    if (!video || !(await switchVideo(video))) return;
    controls.show();
    const isAwaitingAnswer = resume.showOffer();
    if (!isAwaitingAnswer && background.isPlaybackAllowed()) transport.play();
  }

  /** Never asks about resuming, since nobody may be looking. */
  async function autoplayVideo(video: VideoItem): Promise<void> {
    // A deadline that passes between two videos would otherwise count as having passed during a pause.
    const sleepDeadlineMs = sleepTimer.getDeadlineMs();
    if (!(await switchVideo(video))) return;
    if (clock.getTimeMs() >= sleepDeadlineMs) sleepTimer.cancelIfExpired();
    else if (background.isPlaybackAllowed()) transport.play();
  }

  function autoplayNext(): boolean {
    const video = preferences.values$.peek().autoplayNext ? queue.move(1) : undefined;
    if (video) void autoplayVideo(video);
    return video !== undefined;
  }

  function leaveFullScreen(presentation: 'closed' | 'mini'): void {
    gestures.endGesture();
    gestures.resetZoom();
    controls.reset();
    levels.restoreBrightness();
    presentation$.set(presentation);
  }

  function expand(): void {
    // Another app can open a file while a panel shows or the controls are locked.
    controls.reset();
    presentation$.set('full');
  }

  async function open(video: VideoItem, playQueue?: PlayQueue): Promise<void> {
    queue.select(video, playQueue);
    expand();
    if (loader.loadedVideo$.peek()?.video.id === video.id) transport.play();
    else await playVideo(video);
  }

  function close(): void {
    if (presentation$.peek() === 'closed') return;
    saveExactPosition();
    loader.unload();
    leaveFullScreen('closed');
  }

  function openFile(uri: string): void {
    mediaStore.getVideo(uri).then(open, (error: unknown) => notifications.showError(error, 'io_failure'));
  }

  subscribeToPlayer(player, { abRepeat, controls, loader, resume, sleepTimer, transport }, autoplayNext);
  controls.panel$.onChange(abRepeat.dismissProblem);
  // An open sheet would hide the reason for a failure.
  loader.state$.onChange(({ value }) => {
    if (value.status === 'failed') controls.reset();
  });

  return {
    player,
    loadedVideo$: loader.loadedVideo$,
    positionMs$: transport.positionMs$,
    fadeGain$: sleepTimer.fadeGain$,
    isPictureInPicture$: background.isPictureInPicture$,
    presentation$,
    abRepeat,
    controls,
    gestures,
    loader,
    queue,
    resume,
    sleepTimer,
    speed,
    transport,
    open,
    close,
    expand,
    start: () => void lifecycle.addOpenFileListener(openFile),
    openAdjacent: (offset) => playVideo(queue.move(offset)),
    retry: () => playVideo(loader.video$.peek()),
    startPictureInPicture: background.startPictureInPicture,

    minimize() {
      if (loader.state$.peek().status === 'failed') return close();
      saveExactPosition();
      leaveFullScreen('mini');
    },
  };
}
