import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';

import { useStores } from '@/contexts/StoresContext';

const AUTO_HIDE_TIMEOUT_MS = 3_500;

export function useControlsAutoHide(): void {
  const { controls, transport } = useStores().playback;
  const interactionCount = useSelector(controls.interactionCount$);
  const canHide = useSelector(
    () =>
      (transport.isPlaying$.get() || controls.isLocked$.get()) &&
      !controls.isDragging$.get() &&
      !controls.isPinned$.get(),
  );

  useEffect(() => {
    if (!canHide) return;
    const timeout = setTimeout(controls.hide, AUTO_HIDE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [canHide, controls, interactionCount]);
}
