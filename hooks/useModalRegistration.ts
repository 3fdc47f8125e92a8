import { use, useEffect, useEffectEvent } from 'react';

import { ModalCountContext } from '@/contexts/ModalCountContext';
import { useStores } from '@/contexts/StoresContext';

/**
 * While `isOpen`, hides the children of `ModalHost` from screen readers. Calls `onClose` when the player opens,
 * as it does for a file from another app, because a modal is drawn above the player.
 */
export function useModalRegistration(isOpen: boolean, onClose: () => void): void {
  const { playback } = useStores();
  const setModalCount = use(ModalCountContext);
  const closeModal = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    setModalCount?.((modalCount) => modalCount + 1);
    const unsubscribe = playback.presentation$.onChange(({ value: presentation }) => {
      if (presentation === 'full') closeModal();
    });
    return () => {
      unsubscribe();
      setModalCount?.((modalCount) => modalCount - 1);
    };
  }, [isOpen, playback, setModalCount]);
}
