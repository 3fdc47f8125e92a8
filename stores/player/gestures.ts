import {
  getScrubOffsetMs,
  type LevelKind,
  MAX_ZOOM,
  MIN_ZOOM,
  roundZoom,
  SKIP_MS,
  type Zone,
} from '@/lib/player/gestures';
import type { Haptics } from '@/services/system';
import { createState, type ReadonlyState } from '@/stores/state';
import { clamp, roundToStep } from '@/utils/math';

import type { LevelsStore } from './levels';
import type { LoaderStore } from './loader';
import type { SpeedStore } from './speed';
import type { TransportStore } from './transport';

const LEVEL_STEP = 0.01;

export type Indicator =
  | { kind: LevelKind; level: number }
  | { kind: 'scrub'; targetMs: number; offsetMs: number }
  | { kind: 'skip'; offsetMs: number }
  | { kind: 'zoom'; zoom: number }
  | { kind: 'boost' };

/** The effects of the gestures that the UI thread recognizes. */
export interface GesturesStore {
  indicator$: ReadonlyState<Indicator | null>;
  /** Rounded for display. The exact value stays on the UI thread. */
  zoom$: ReadonlyState<number>;
  startLevelDrag(kind: LevelKind): Promise<void>;
  updateLevelDrag(offset: number): void;
  startScrub(): void;
  updateScrub(widthRatio: number): void;
  startBoost(): void;
  updateZoom(zoom: number): void;
  /** Ends whichever gesture is active. A cancelled scrub returns to where it started. */
  endGesture(isCancelled?: boolean): void;
  handleDoubleTap(zone: Zone): void;
  dismissSkipIndicator(): void;
  resetZoom(): void;
}

interface LevelDrag {
  kind: LevelKind;
  /** Null until the system has answered. */
  startLevel: number | null;
  offset: number;
}

type ActiveGesture = LevelDrag | { kind: 'scrub'; startMs: number; wasPlaying: boolean } | { kind: 'boost' };

export function createGesturesStore(
  haptics: Haptics,
  stores: { levels: LevelsStore; loader: LoaderStore; speed: SpeedStore; transport: TransportStore },
): GesturesStore {
  const { levels, loader, speed, transport } = stores;
  const indicator$ = createState<Indicator | null>(null);
  const zoom$ = createState(MIN_ZOOM);
  let activeGesture: ActiveGesture | null = null;

  function updateLevelDrag(offset: number): void {
    if (activeGesture?.kind !== 'brightness' && activeGesture?.kind !== 'volume') return;
    activeGesture.offset = offset;
    const { kind, startLevel } = activeGesture;
    if (startLevel === null) return;
    const level = clamp(roundToStep(startLevel + offset, LEVEL_STEP), 0, 1);
    const indicator = indicator$.peek();
    if (indicator?.kind === kind && indicator.level === level) return;
    if (level === 0 || level === 1) haptics.trigger('impact');
    levels.setLevel(kind, level);
    indicator$.set({ kind, level });
  }

  function endGesture(isCancelled = false): void {
    const gesture = activeGesture;
    activeGesture = null;
    indicator$.set(null);
    if (gesture?.kind === 'boost') speed.setBoosted(false);
    if (gesture?.kind !== 'scrub') return;
    transport.seekTo(isCancelled ? gesture.startMs : transport.positionMs$.peek());
    if (gesture.wasPlaying) transport.play();
  }

  loader.loadedVideo$.onChange(() => {
    endGesture();
    zoom$.set(MIN_ZOOM);
  });

  return {
    indicator$,
    zoom$,
    updateLevelDrag,
    endGesture,
    resetZoom: () => void zoom$.set(MIN_ZOOM),

    dismissSkipIndicator() {
      if (indicator$.peek()?.kind === 'skip') indicator$.set(null);
    },

    async startLevelDrag(kind) {
      const gesture: LevelDrag = { kind, startLevel: null, offset: 0 };
      activeGesture = gesture;
      haptics.trigger('selection');
      gesture.startLevel = await levels.getLevel(kind);
      if (activeGesture === gesture) updateLevelDrag(gesture.offset);
    },

    startScrub() {
      const startMs = transport.positionMs$.peek();
      activeGesture = { kind: 'scrub', startMs, wasPlaying: transport.isPlaying$.peek() };
      haptics.trigger('selection');
      transport.pause();
    },

    updateScrub(widthRatio) {
      if (activeGesture?.kind !== 'scrub') return;
      const { startMs } = activeGesture;
      const durationMs = loader.durationMs$.peek();
      const targetMs = clamp(startMs + getScrubOffsetMs(widthRatio, durationMs), 0, durationMs);
      transport.seekTo(targetMs, { isScrubbing: true });
      indicator$.set({ kind: 'scrub', targetMs, offsetMs: targetMs - startMs });
    },

    startBoost() {
      activeGesture = { kind: 'boost' };
      haptics.trigger('impact');
      speed.setBoosted(true);
      indicator$.set({ kind: 'boost' });
    },

    updateZoom(exactZoom) {
      const zoom = roundZoom(exactZoom);
      if (zoom !== zoom$.peek() && (zoom === MIN_ZOOM || zoom === MAX_ZOOM)) haptics.trigger('impact');
      if (indicator$.peek()?.kind !== 'zoom') haptics.trigger('selection');
      zoom$.set(zoom);
      indicator$.set({ kind: 'zoom', zoom });
    },

    handleDoubleTap(zone) {
      haptics.trigger('selection');
      if (zone === 'center') return transport.togglePlaying();
      const offsetMs = zone === 'left' ? -SKIP_MS : SKIP_MS;
      const indicator = indicator$.peek();
      const isRepeated = indicator?.kind === 'skip' && Math.sign(indicator.offsetMs) === Math.sign(offsetMs);
      transport.seekBy(offsetMs);
      indicator$.set({ kind: 'skip', offsetMs: isRepeated ? indicator.offsetMs + offsetMs : offsetMs });
    },
  };
}
