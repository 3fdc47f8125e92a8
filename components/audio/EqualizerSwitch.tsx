import type { ReactNode } from 'react';

import { Switch } from '@/components/ui/Switch';
import type { EqualizerSettings } from '@/lib/audio/equalizerSettings';

interface EqualizerSwitchProps {
  settings: EqualizerSettings;
  onChange: (settings: EqualizerSettings) => void;
}

export function EqualizerSwitch({ settings, onChange }: EqualizerSwitchProps): ReactNode {
  return (
    <Switch
      label="Equalizer"
      isLabelHidden
      value={settings.enabled}
      onChange={(enabled) => onChange({ ...settings, enabled })}
    />
  );
}
