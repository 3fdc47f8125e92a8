import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { useStores } from '@/contexts/StoresContext';

import { EffectsNotice } from './EffectsNotice';
import { Equalizer } from './Equalizer';

export function PlayerEqualizer(): ReactNode {
  const { audio } = useStores();
  const { equalizer, customGains } = useSelector(audio.settings$);
  return (
    <>
      <EffectsNotice />
      <Equalizer settings={equalizer} customGains={customGains} onChange={audio.setEqualizer} />
    </>
  );
}
