import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useEffect, useState } from 'react';

import { FailureScreen } from '@/components/ui/FailureScreen';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { startStores } from '@/stores';

interface StartupProps {
  areFontsReady: boolean;
  children: ReactNode;
}

/** Keeps the splash screen up until stored data and the permission are known. */
export function Startup({ areFontsReady, children }: StartupProps): ReactNode {
  const { display } = useServices();
  const stores = useStores();
  const [hasFailed, setHasFailed] = useState(false);
  const hasStarted = useSelector(() => stores.library.permissionStatus$.get() !== null);
  const isReady = areFontsReady && (hasStarted || hasFailed);

  useEffect(() => {
    if (!hasFailed) startStores(stores).catch(() => setHasFailed(true));
  }, [stores, hasFailed]);

  useEffect(() => {
    if (!isReady) return;
    display.setOrientationLock('default');
    display.hideSplashScreen();
  }, [display, isReady]);

  if (!isReady) return null;
  if (hasStarted) return children;
  return (
    <FailureScreen
      icon="database-alert-outline"
      title="Couldn't open your data"
      message="Your history, favorites and projects are untouched. Try again, or restart your phone."
      onRetry={() => setHasFailed(false)}
    />
  );
}
