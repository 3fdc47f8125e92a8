import { type ReactNode, useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';

import { durationsMs } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useModalRegistration } from '@/hooks/useModalRegistration';

import { SheetPanel, type SheetProps } from './SheetPanel';

/** A modal bottom sheet that is as tall as its content, and scrolls when that is taller than the window. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose } = props;
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  const [openCount, setOpenCount] = useState(0);
  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  } else if (!isOpen && phase === 'open') {
    setPhase('closing');
  }

  useBackHandler(isOpen, onClose);
  useModalRegistration(isOpen, onClose);
  useEffect(() => {
    if (phase !== 'closing') return;
    const timeout = setTimeout(() => setPhase('closed'), durationsMs.transition);
    return () => clearTimeout(timeout);
  }, [phase]);

  function closeWithoutTransition(): void {
    onClose();
    setPhase('closed');
  }

  if (phase === 'closed') return null;
  // Each opening mounts a new portal, which lies above every earlier one and shares no animation with them.
  return (
    <Portal key={openCount}>
      <SheetPanel {...props} onDraggedOut={closeWithoutTransition} />
    </Portal>
  );
}
