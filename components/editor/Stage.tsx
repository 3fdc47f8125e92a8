import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { isCropTool } from '@/lib/editor/tools';
import type { EditorStore } from '@/stores/editor/editor';

import { CROP_MARGIN, CropOverlay } from './CropOverlay';
import { EditedPicture } from './EditedPicture';
import { StageActions } from './StageActions';
import { StageNotice } from './StageNotice';

/** The picture, with what lies on it. */
export function Stage({ editor }: { editor: EditorStore }): ReactNode {
  const colors = useColors();
  const [size, handleLayout] = useLayoutSize();
  const isCropping = useSelector(() => isCropTool(editor.tool$.get()));
  const margin = isCropping ? 2 * CROP_MARGIN : 0;
  const availableSize = {
    width: Math.max(size.width - margin, 1),
    height: Math.max(size.height - margin, 1),
  };

  return (
    <View
      testID="stage"
      onLayout={handleLayout}
      style={[styles.stage, { backgroundColor: colors.videoBackground }]}
    >
      <EditedPicture editor={editor} availableSize={availableSize} isUncropped={isCropping} />
      {isCropping ? (
        <CropOverlay editor={editor} availableSize={availableSize} />
      ) : (
        <StageActions editor={editor} />
      )}
      <StageNotice editor={editor} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
