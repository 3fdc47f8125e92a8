import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { getCueText } from '@/lib/subtitles/cues';
import type { Cue } from '@/lib/subtitles/types';

import { OutlinedText } from './OutlinedText';

interface SubtitleOverlayProps {
  /** The heights at the picture's edges that controls cover. */
  bottomOffset: number;
  topOffset: number;
}

function renderCue(cue: Cue): ReactNode {
  return <OutlinedText key={getCueText(cue)} spans={cue.spans} />;
}

/** Fills its parent, the visible picture. A later cue stacks towards the middle, so the earlier one stays put. */
export function SubtitleOverlay({ bottomOffset, topOffset }: SubtitleOverlayProps): ReactNode {
  const { playback, subtitles } = useStores();
  const cues = useSelector(subtitles.visibleCues$);
  const isPictureInPicture = useSelector(playback.isPictureInPicture$);
  if (isPictureInPicture || cues.length === 0) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View testID="top-subtitles" style={[styles.stack, { top: topOffset + spacing.sm }]}>
        {cues.filter((cue) => cue.isTopAligned).map(renderCue)}
      </View>
      <View
        testID="bottom-subtitles"
        style={[styles.stack, styles.upwards, { bottom: bottomOffset + spacing.md }]}
      >
        {cues.filter((cue) => !cue.isTopAligned).map(renderCue)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  stack: { position: 'absolute', left: '5%', right: '5%', gap: spacing.xs },
  upwards: { flexDirection: 'column-reverse' },
});
