import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { isCropTool } from '@/lib/editor/tools';
import type { EditorStore } from '@/stores/editor/editor';

import { CROP_MARGIN, CropOverlay } from './CropOverlay';
import { EditedPicture } from './EditedPicture';
import { StageActions } from './StageActions';

/** The picture, with what lies on it. A problem is shown here so that no control moves during a drag. */
export function Stage({ editor }: { editor: EditorStore }): ReactNode {
  const colors = useColors();
  const [size, handleLayout] = useLayoutSize();
  const isCropping = useSelector(() => isCropTool(editor.tool$.get()));
  const problemText = useSelector(editor.getProblemText);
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
      {problemText !== null && <Notice tone="error" text={problemText} style={styles.problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  problem: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
});
