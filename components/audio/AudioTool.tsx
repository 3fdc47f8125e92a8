import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { formatEqualizer, formatFade } from '@/lib/audio/labels';
import { getFadeDurations } from '@/lib/audio/parameters';
import type { Recipe } from '@/lib/editor/recipe';
import { formatAudioTrack } from '@/lib/media/labels';
import type { EditorStore } from '@/stores/editor/editor';

import { ChoiceButton } from './ChoiceButton';
import { EditorEqualizerSheet } from './EditorEqualizerSheet';
import { EditorTrackSheet } from './EditorTrackSheet';
import { NormalizeSwitch } from './NormalizeSwitch';
import { TimingSliders } from './TimingSliders';
import { VolumeSlider } from './VolumeSlider';

/** Explains why the preview or the export will not sound as the controls suggest. */
function findNoticeText(recipe: Recipe, isTrackDecodable: boolean): string | null {
  if (recipe.volume === 0) return null;
  if (!isTrackDecodable)
    return "This phone can't play this audio track. Choose another one or mute the video.";

  const { fadeInMs, fadeOutMs } = getFadeDurations(recipe);
  if (fadeInMs === recipe.fadeInMs && fadeOutMs === recipe.fadeOutMs) return null;
  const shortenedFades = [fadeInMs, fadeOutMs].filter((durationMs) => durationMs > 0).map(formatFade);
  return `Fading is shortened to ${shortenedFades.join(' and ')} to fit the clip.`;
}

export function AudioTool({ editor }: { editor: EditorStore }): ReactNode {
  const colors = useColors();
  const recipe = useSelector(editor.recipe$);
  const [openSheet, setOpenSheet] = useState<'equalizer' | 'track' | null>(null);
  const { audioTracks } = editor.mediaInfo;

  if (audioTracks.length === 0) {
    return (
      <EmptyState
        icon="volume-off"
        title="No sound"
        message="This video has no audio track, so there is nothing to adjust here."
        isCompact
      />
    );
  }

  const track = audioTracks.at(recipe.audioTrackIndex);
  const noticeText = findNoticeText(recipe, Boolean(editor.source.audioTracks[recipe.audioTrackIndex]));
  const cardStyle = [styles.card, { borderColor: colors.outline, backgroundColor: colors.surface }];
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={styles.tool}>
      {audioTracks.length > 1 && (
        <ChoiceButton
          label="Track"
          value={track ? formatAudioTrack(track, audioTracks) : 'None'}
          onPress={() => setOpenSheet('track')}
          style={cardStyle}
        />
      )}
      <View>
        <VolumeSlider editor={editor} />
        <TimingSliders editor={editor} />
      </View>
      <View style={styles.cards}>
        <NormalizeSwitch editor={editor} style={[cardStyle, styles.halfCard, styles.switchCard]} />
        <ChoiceButton
          label="Equalizer"
          value={formatEqualizer(recipe.eq) ?? 'Off'}
          onPress={() => setOpenSheet('equalizer')}
          style={[cardStyle, styles.halfCard]}
        />
      </View>
      {noticeText !== null && <Notice text={noticeText} style={styles.notice} />}
      <EditorEqualizerSheet editor={editor} isOpen={openSheet === 'equalizer'} onClose={closeSheet} />
      <EditorTrackSheet editor={editor} isOpen={openSheet === 'track'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  tool: { gap: spacing.xs },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    minHeight: 48,
    paddingHorizontal: 10,
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
  halfCard: { flexGrow: 1, flexBasis: 160 },
  switchCard: { gap: spacing.xs },
  notice: { marginTop: spacing.xs },
});
