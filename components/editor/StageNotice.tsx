import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { findAudioNotice } from '@/lib/editor/audioNotice';
import type { EditorStore } from '@/stores/editor/editor';

/** Lies on the picture, where it is always in view and moves no control during a drag. */
export function StageNotice({ editor }: { editor: EditorStore }): ReactNode {
  const problemText = useSelector(editor.getProblemText);
  const audioText = useSelector(() => {
    if (editor.tool$.get() !== 'audio' || editor.mediaInfo.audioTracks.length === 0) return null;
    const recipe = editor.recipe$.get();
    return findAudioNotice(recipe, Boolean(editor.source.audioTracks[recipe.audioTrackIndex]));
  });

  if (problemText !== null) return <Notice tone="error" text={problemText} style={styles.notice} />;
  return audioText !== null && <Notice text={audioText} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'none',
  },
});
