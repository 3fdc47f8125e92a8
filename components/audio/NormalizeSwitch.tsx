import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Switch } from '@/components/ui/Switch';
import { useStores } from '@/contexts/StoresContext';
import { formatGain, formatPercent } from '@/lib/audio/labels';
import { convertGainToDb } from '@/lib/audio/units';
import type { Normalization } from '@/stores/audio/normalization';
import type { EditorCore } from '@/stores/editor/types';

function describeNormalization({ status$, progress$, gain$ }: Normalization): string | undefined {
  switch (status$.get()) {
    case 'off':
      return undefined;
    case 'measuring':
      return progress$.get() > 0 ? `Reading ${formatPercent(progress$.get())}` : 'Reading…';
    case 'ready':
      return formatGain(convertGainToDb(gain$.get()));
    case 'failed':
      return "Can't measure";
  }
}

export function NormalizeSwitch({
  editor,
  style,
}: {
  editor: EditorCore;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { audio } = useStores();
  const isEnabled = useSelector(() => editor.recipe$.get().normalize);
  const detail = useSelector(() => {
    const editorAudio = audio.editorAudio$.get();
    return editorAudio ? describeNormalization(editorAudio.normalization) : undefined;
  });

  return (
    <Switch
      label="Normalize"
      detail={detail}
      value={isEnabled}
      onChange={(normalize) => editor.applyChange({ normalize })}
      style={style}
    />
  );
}
