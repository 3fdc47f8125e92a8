import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { formatEqualizer } from '@/lib/audio/labels';
import { formatAudioTrack } from '@/lib/media/labels';
import type { EditorStore } from '@/stores/editor/editor';

import { ChoiceButton } from './ChoiceButton';
import { EditorEqualizerSheet } from './EditorEqualizerSheet';
import { EditorTrackSheet } from './EditorTrackSheet';
import { NormalizeSwitch } from './NormalizeSwitch';
import { TimingSliders } from './TimingSliders';
import { VolumeSlider } from './VolumeSlider';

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
});
