import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Switch } from '@/components/ui/Switch';
import { useStores } from '@/contexts/StoresContext';

import { SettingsSection } from './SettingsSection';

const GESTURES = [
  { name: 'brightness', label: 'Brightness on the left edge' },
  { name: 'volume', label: 'Volume on the right edge' },
  { name: 'seek', label: 'Drag to seek' },
  { name: 'doubleTap', label: 'Double tap to skip 10 s' },
  { name: 'zoom', label: 'Pinch to zoom' },
  { name: 'boost', label: 'Hold for 2× speed' },
] as const;

export function GestureSettings(): ReactNode {
  const { preferences } = useStores();
  const gestures = useSelector(() => preferences.values$.get().gestures);
  return (
    <SettingsSection title="Gestures">
      {GESTURES.map(({ name, label }) => (
        <Switch
          key={name}
          label={label}
          value={gestures[name]}
          onChange={(isEnabled) => preferences.update({ gestures: { ...gestures, [name]: isEnabled } })}
        />
      ))}
    </SettingsSection>
  );
}
