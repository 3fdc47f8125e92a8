import { useSelector } from '@legendapp/state/react';

import { useStores } from '@/contexts/StoresContext';
import { formatDelay, formatEqualizer, formatPercent } from '@/lib/audio/labels';

/** Each text is null while its effect is off or cannot apply to the loaded video. */
export interface AudioSummary {
  equalizer: string | null;
  boost: string | null;
  delay: string | null;
}

export function useAudioSummary(): AudioSummary {
  const { audio } = useStores();
  const { equalizer, boost } = useSelector(audio.settings$);
  const delayMs = useSelector(() => audio.getDelayMs());
  const status = useSelector(() => audio.getEffectsStatus());

  if (status !== 'available') return { equalizer: null, boost: null, delay: null };
  return {
    equalizer: formatEqualizer(equalizer),
    boost: boost === 1 ? null : formatPercent(boost),
    delay: delayMs === 0 ? null : formatDelay(delayMs),
  };
}
