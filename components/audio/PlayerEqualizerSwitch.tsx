import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { useStores } from '@/contexts/StoresContext';

import { EqualizerSwitch } from './EqualizerSwitch';

export function PlayerEqualizerSwitch(): ReactNode {
  const { audio } = useStores();
  const { equalizer } = useSelector(audio.settings$);
  return <EqualizerSwitch settings={equalizer} onChange={audio.setEqualizer} />;
}
