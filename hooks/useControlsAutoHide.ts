import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';

import { useStores } from '@/contexts/StoresContext';

const AUTO_HIDE_TIMEOUT_MS = 3_500;
/** Outlasts the brief stop of a loop that restarts at the very end of the video. */
const PAUSE_REVEAL_DELAY_MS = 300;

/** Hides the controls during playback, and brings them back on any pause, such as one for a call. */
export function useControlsAutoHide(): void {
  const { controls, gestures, transport } = useStores().playback;
  const interactionCount = useSelector(controls.interactionCount$);
  const canHide = useSelector(
    () =>
      (transport.isPlaying$.get() || controls.isLocked$.get()) &&
      !controls.isDragging$.get() &&
      !controls.isPinned$.get(),
  );
  const isPaused = useSelector(
    () => !transport.isPlaying$.get() && gestures.indicator$.get()?.kind !== 'scrub',
  );

  useEffect(() => {
    if (!isPaused) return;
    const timeout = setTimeout(controls.show, PAUSE_REVEAL_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [controls, isPaused]);

  useEffect(() => {
    if (!canHide) return;
    const timeout = setTimeout(controls.hide, AUTO_HIDE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [canHide, controls, interactionCount]);
}
