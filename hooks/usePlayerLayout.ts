import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, MINI_PLAYER_HEIGHT, spacing, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import type { Size } from '@/lib/media/types';
import { MIN_ZOOM, type Point } from '@/lib/player/gestures';
import type { PictureOptions, Rect } from '@/lib/player/layout';
import { clamp } from '@/utils/math';

export const TRANSITION = { duration: durationsMs.transition };
const MINI_FRAME_SIZE = { width: 80, height: 45 };
export const MINI_PROGRESS_HEIGHT = 3;
const SIDE_PANEL_WIDTH_RATIO = 0.45;
const MIN_SIDE_PANEL_WIDTH = 320;
const MAX_SIDE_PANEL_WIDTH = 400;

/** The geometry that the picture, the gestures and the panels share. Rectangles are in window coordinates. */
export interface PlayerLayout {
  windowSize: Size;
  isLandscape: boolean;
  pictureOptions: PictureOptions;
  miniBarRect: Rect;
  /** The part of the mini player that shows the picture. */
  miniFrameRect: Rect;
  sidePanelWidth: number;
  /** 0 in the mini player and 1 in full screen. */
  expansion: SharedValue<number>;
  /** 0 while the panel is closed and 1 while it is open. */
  panelProgress: SharedValue<number>;
  sheetTop: SharedValue<number>;
  /** The part of the window that the panel leaves to the picture. */
  viewport: DerivedValue<Size>;
  zoom: SharedValue<number>;
  pan: SharedValue<Point>;
}

export function usePlayerLayout(hasTabBar: boolean): PlayerLayout {
  const { playback, preferences } = useStores();
  const { width, height, scale: pixelRatio } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const presentation = useSelector(playback.presentation$);
  const videoSize = useSelector(playback.loader.videoSize$);
  const videoId = useSelector(() => playback.loadedVideo$.get()?.video.id);
  const scaleMode = useSelector(() => preferences.values$.get().scaleMode);
  const isPanelOpen = useSelector(() => playback.controls.panel$.get().isOpen);
  const isZoomed = useSelector(() => playback.gestures.zoom$.get() > MIN_ZOOM);

  const expansion = useSharedValue(1);
  const panelProgress = useSharedValue(0);
  const sheetTop = useSharedValue(height);
  const zoom = useSharedValue(MIN_ZOOM);
  const pan = useSharedValue<Point>({ x: 0, y: 0 });

  // A change of video interrupts a swipe down, which would otherwise leave the picture halfway.
  useEffect(() => {
    if (presentation === 'closed') expansion.set(1);
    else expansion.set(withTiming(presentation === 'full' ? 1 : 0, TRANSITION));
  }, [expansion, presentation, videoId]);
  useEffect(() => {
    panelProgress.set(withTiming(isPanelOpen ? 1 : 0, TRANSITION));
  }, [isPanelOpen, panelProgress]);
  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(MIN_ZOOM, TRANSITION));
  }, [isZoomed, zoom]);
  useEffect(() => {
    pan.set({ x: 0, y: 0 });
  }, [pan, scaleMode, videoId]);

  const isLandscape = width > height;
  const sidePanelWidth =
    clamp(width * SIDE_PANEL_WIDTH_RATIO, MIN_SIDE_PANEL_WIDTH, MAX_SIDE_PANEL_WIDTH) + insets.right;
  const viewport = useDerivedValue(() => {
    const coveredHeight = clamp(height - sheetTop.get(), 0, height);
    return isLandscape
      ? { width: width - sidePanelWidth * panelProgress.get(), height }
      : { width, height: height - coveredHeight * panelProgress.get() };
  });

  const miniBarTop = height - insets.bottom - (hasTabBar ? TAB_BAR_HEIGHT : 0) - MINI_PLAYER_HEIGHT;
  return {
    windowSize: { width, height },
    isLandscape,
    pictureOptions: { scaleMode, videoSize, pixelRatio },
    miniBarRect: {
      left: 0,
      top: miniBarTop,
      width,
      height: hasTabBar ? MINI_PLAYER_HEIGHT : MINI_PLAYER_HEIGHT + insets.bottom,
    },
    miniFrameRect: {
      left: insets.left + spacing.lg,
      top: miniBarTop + (MINI_PLAYER_HEIGHT + MINI_PROGRESS_HEIGHT - MINI_FRAME_SIZE.height) / 2,
      ...MINI_FRAME_SIZE,
    },
    sidePanelWidth,
    expansion,
    panelProgress,
    sheetTop,
    viewport,
    zoom,
    pan,
  };
}
