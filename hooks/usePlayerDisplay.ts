import { useSelector } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { darkColors } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import type { OrientationLock } from '@/services/system';

/**
 * Hides the navigation bar and frees the orientation while mounted. Locked controls hold the orientation too.
 * Returns a function that turns the screen to the other orientation.
 */
export function usePlayerDisplay(isLandscape: boolean): () => void {
  const { display } = useServices();
  const isLocked = useSelector(useStores().playback.controls.isLocked$);
  const [chosenLock, setChosenLock] = useState<OrientationLock>('sensor');
  const currentOrientation = isLandscape ? 'landscape' : 'portrait';
  const orientationLock = isLocked ? currentOrientation : chosenLock;

  useEffect(() => {
    // A video can be opened from the search screen, with its keyboard up.
    Keyboard.dismiss();
    display.setBackgroundColor(darkColors.videoBackground);
    display.setImmersive(true);
    return () => {
      display.setImmersive(false);
      display.setOrientationLock('default');
    };
  }, [display]);
  useEffect(() => {
    display.setOrientationLock(orientationLock);
  }, [display, orientationLock]);

  return () => setChosenLock(isLandscape ? 'portrait' : 'landscape');
}
