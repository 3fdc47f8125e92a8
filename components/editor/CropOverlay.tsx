import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET } from '@/constants/theme';
import { useRecipe } from '@/hooks/useRecipe';
import { findCropHandle, getCropFrame } from '@/lib/editor/crop';
import type { Size } from '@/lib/media/types';
import type { EditorStore } from '@/stores/editor/editor';

import { CropGuides } from './CropGuides';

/** The room around the picture in which a handle on its edge can still be touched. */
export const CROP_MARGIN = TOUCH_TARGET / 2;
const MOVE_STEP_RATIO = 0.05;
const MOVE_ACTIONS = [
  { name: 'left', label: 'Move left', x: -1, y: 0 },
  { name: 'right', label: 'Move right', x: 1, y: 0 },
  { name: 'up', label: 'Move up', x: 0, y: -1 },
  { name: 'down', label: 'Move down', x: 0, y: 1 },
];

/** Lies centred on the uncropped picture, which fits `availableSize`. */
export function CropOverlay({
  editor,
  availableSize,
}: {
  editor: EditorStore;
  availableSize: Size;
}): ReactNode {
  const { crop } = editor;
  const { rect, bounds } = getCropFrame(useRecipe(editor), editor.mediaInfo);
  const scale = Math.min(availableSize.width / bounds.width, availableSize.height / bounds.height);
  const pictureSize = { width: bounds.width * scale, height: bounds.height * scale };
  const screenRect = { x: rect.x * scale, y: rect.y * scale, w: rect.w * scale, h: rect.h * scale };
  const sizeText = `${rect.w} × ${rect.h}`;

  const pan = Gesture.Pan()
    .withTestId('crop frame')
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y }) =>
      crop.beginDrag(findCropHandle(screenRect, x - CROP_MARGIN, y - CROP_MARGIN, CROP_MARGIN)),
    )
    .onUpdate(({ translationX, translationY }) => crop.updateDrag(translationX / scale, translationY / scale))
    .onFinalize(() => crop.endDrag());

  function moveFrame({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    crop.beginDrag({ sideX: 0, sideY: 0 });
    crop.updateDrag(action.x * bounds.width * MOVE_STEP_RATIO, action.y * bounds.height * MOVE_STEP_RATIO);
    crop.endDrag();
  }

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        aria-label={`Crop frame, ${sizeText} pixels`}
        accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={moveFrame}
        style={styles.overlay}
      >
        <CropGuides pictureSize={pictureSize} rect={screenRect} sizeText={sizeText} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', padding: CROP_MARGIN },
});
