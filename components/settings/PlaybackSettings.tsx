import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Switch } from '@/components/ui/Switch';
import { useStores } from '@/contexts/StoresContext';
import { MAX_SPEED, MIN_SPEED, SPEED_STEP } from '@/lib/player/speed';
import { formatSpeed } from '@/utils/format';

import { SettingsSection } from './SettingsSection';

const RESUME_SEGMENTS = [
  { value: 'ask', label: 'Ask' },
  { value: 'always', label: 'Always' },
  { value: 'never', label: 'Never' },
] as const;

export function PlaybackSettings(): ReactNode {
  const { preferences } = useStores();
  const values = useSelector(preferences.values$);
  return (
    <SettingsSection title="Playback">
      <Switch
        label="Background audio"
        detail="Keep listening with the screen off"
        value={values.backgroundAudio}
        onChange={(backgroundAudio) => preferences.update({ backgroundAudio })}
      />
      <Switch
        label="Autoplay next"
        detail="Go on to the next video in the list"
        value={values.autoplayNext}
        onChange={(autoplayNext) => preferences.update({ autoplayNext })}
      />
      <Field label="Resume where you left off" labelVariant="rowTitle">
        <SegmentedControl
          label="Resume where you left off"
          segments={RESUME_SEGMENTS}
          value={values.resumeMode}
          onChange={(resumeMode) => preferences.update({ resumeMode })}
        />
      </Field>
      <Field label="Default speed" labelVariant="rowTitle" isInline>
        <Stepper
          label="default speed"
          value={values.speed}
          min={MIN_SPEED}
          max={MAX_SPEED}
          step={SPEED_STEP}
          formatValue={formatSpeed}
          onChange={(speed) => preferences.update({ speed })}
        />
      </Field>
    </SettingsSection>
  );
}
