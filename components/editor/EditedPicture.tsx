import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useRecipe } from '@/hooks/useRecipe';
import { getColorMatrix, IDENTITY_COLOR_MATRIX, isIdentityColorMatrix } from '@/lib/editor/colorMatrix';
import { getPictureLayout } from '@/lib/editor/pictureLayout';
import type { Size } from '@/lib/media/types';
import type { EditorStore } from '@/stores/editor/editor';

const COMPARE_DELAY_MS = 200;

interface EditedPictureProps {
  editor: EditorStore;
  availableSize: Size;
  /** Shows the whole picture, for the crop frame to lie on. */
  isUncropped: boolean;
}

/** The video as it will be exported. A tap plays or pauses it, and a hold shows its original colours. */
export function EditedPicture({ editor, availableSize, isUncropped }: EditedPictureProps): ReactNode {
  const { VideoView } = useServices().videoPlayer;
  const recipe = useRecipe(editor);
  const [isComparing, setIsComparing] = useState(false);
  // Only these fields make a new matrix, which costs iOS a new video composition.
  const { filter, brightness, contrast, saturation } = recipe;
  const colorMatrix = getColorMatrix({ filter, brightness, contrast, saturation });
  const canCompare = !isIdentityColorMatrix(colorMatrix);
  const { frameSize, videoBounds, rotationDegrees, scaleY } = getPictureLayout(
    isUncropped ? { ...recipe, crop: undefined } : recipe,
    editor.mediaInfo,
    availableSize,
  );

  return (
    <Pressable
      role="button"
      aria-label="Preview"
      accessibilityHint={canCompare ? 'Hold to compare with the original' : 'Plays or pauses'}
      delayLongPress={COMPARE_DELAY_MS}
      onPress={editor.preview.togglePlayback}
      onLongPress={canCompare ? () => setIsComparing(true) : undefined}
      onPressOut={() => setIsComparing(false)}
      style={[styles.frame, frameSize]}
    >
      <View
        style={[styles.video, videoBounds, { transform: [{ rotate: `${rotationDegrees}deg` }, { scaleY }] }]}
      >
        <VideoView
          player={editor.player}
          colorMatrix={isComparing ? IDENTITY_COLOR_MATRIX : colorMatrix}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {isComparing && (
        <View style={styles.tag}>
          <Tag label="Original" tone="accent" />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', overflow: 'hidden' },
  tag: { position: 'absolute', top: spacing.sm },
  video: { position: 'absolute', pointerEvents: 'none' },
});
