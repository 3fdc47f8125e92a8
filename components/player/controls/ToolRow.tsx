import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { getNextScaleMode } from '@/lib/player/scaleModes';

import { ModeChips } from './ModeChips';

interface ToolRowProps {
  isLandscape: boolean;
  onRotate: () => void;
}

export function ToolRow({ isLandscape, onRotate }: ToolRowProps): ReactNode {
  const { supportsPictureInPicture } = useServices().videoPlayer;
  const { playback, preferences } = useStores();
  const openEditor = useOpenEditor();
  const hasPicture = useSelector(() => playback.loader.videoSize$.get().width > 0);
  const variant = isLandscape ? 'overlay' : 'plain';
  const cycleScaleMode = (): void =>
    preferences.update({ scaleMode: getNextScaleMode(preferences.values$.peek().scaleMode) });

  return (
    <View style={styles.row}>
      <IconButton
        icon="lock-open-variant-outline"
        label="Lock controls"
        variant={variant}
        onPress={() => playback.controls.setLocked(true)}
      />
      {isLandscape ? (
        <ModeChips isLandscape />
      ) : (
        <>
          <IconButton icon="fit-to-screen-outline" label="Change scaling" onPress={cycleScaleMode} />
          <IconButton icon="content-cut" label="Edit video" onPress={() => openEditor()} />
        </>
      )}
      {supportsPictureInPicture && hasPicture && (
        <IconButton
          icon="picture-in-picture-bottom-right"
          label="Picture-in-picture"
          variant={variant}
          onPress={() => void playback.startPictureInPicture()}
        />
      )}
      <IconButton icon="screen-rotation" label="Rotate screen" variant={variant} onPress={onRotate} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm, pointerEvents: 'box-none' },
});
