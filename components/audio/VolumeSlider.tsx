import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Slider } from '@/components/ui/Slider';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/theme';
import { formatPercent } from '@/lib/audio/labels';
import { VOLUME_STEP } from '@/lib/audio/playerAudioSettings';
import { MAX_VOLUME } from '@/lib/editor/recipe';
import type { EditorCore } from '@/stores/editor/types';

/** The mute button lies over the value, which keeps this track aligned with the sliders below it. */
export function VolumeSlider({ editor }: { editor: EditorCore }): ReactNode {
  const volume = useSelector(() => editor.recipe$.get().volume);
  const [unmutedVolume, setUnmutedVolume] = useState(1);
  const isMuted = volume === 0;

  function toggleMute(): void {
    if (!isMuted) setUnmutedVolume(volume);
    editor.applyChange({ volume: isMuted ? unmutedVolume : 0 });
  }

  return (
    <View>
      <Slider
        label="Volume"
        value={volume}
        min={0}
        max={MAX_VOLUME}
        step={VOLUME_STEP}
        detent={1}
        formatValue={formatPercent}
        onChange={(nextVolume) => editor.previewChange({ volume: nextVolume })}
        onCommit={editor.commitChange}
      />
      <Touchable
        role="switch"
        aria-label="Mute"
        aria-checked={isMuted}
        onPress={toggleMute}
        style={styles.muteButton}
      >
        <Icon
          name={isMuted ? 'volume-off' : 'volume-high'}
          size={20}
          color={isMuted ? 'errorText' : 'primaryText'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  muteButton: { position: 'absolute', right: 0, width: 68, height: TOUCH_TARGET, justifyContent: 'center' },
});
