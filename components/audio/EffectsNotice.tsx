import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/contexts/StoresContext';
import { getErrorText } from '@/lib/errorText';

/** Says why the equalizer, boost and delay have no effect on the loaded video. */
export function EffectsNotice(): ReactNode {
  const { audio } = useStores();
  const status = useSelector(() => audio.getEffectsStatus());

  if (status === 'available') return null;
  if (status === 'noTrack') return <Notice text="This video has no sound that Offcut can adjust." />;
  return (
    <Notice
      tone="warning"
      text={getErrorText('audio_decode_failure').title}
      action={{ label: 'Try again', onPress: audio.retryEffects }}
    />
  );
}
