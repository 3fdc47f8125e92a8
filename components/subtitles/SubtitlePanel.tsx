import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { Notice } from '@/components/ui/Notice';
import { borderWidths, spacing } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { formatErrorText } from '@/lib/errorText';

import { SubtitleChoiceList } from './SubtitleChoiceList';
import { SubtitleDelayControls } from './SubtitleDelayControls';
import { SubtitleEncodingPicker } from './SubtitleEncodingPicker';
import { SubtitleStyleControls } from './SubtitleStyleControls';

export function SubtitlePanel(): ReactNode {
  const colors = useColors();
  const { subtitles } = useStores();
  const { reader, track, encodings } = useSelector(subtitles.active$);
  const errorCode = useSelector(subtitles.errorCode$);
  const isImporting = useSelector(subtitles.isImporting$);
  const errorText = errorCode && formatErrorText(errorCode);

  return (
    <>
      <SubtitleChoiceList />
      {errorText && <Notice tone="error" text={errorText} />}
      <View style={styles.action}>
        <ActionRow
          icon="file-plus-outline"
          label={isImporting ? 'Reading file…' : 'Open subtitle file'}
          color="primaryText"
          onPress={() => void subtitles.pickFile()}
        />
      </View>
      {track && !reader && (
        <Notice text="These subtitles are drawn as the file stores them, so size, colour and delay don't apply." />
      )}
      {reader && (
        <View style={[styles.adjustments, { borderColor: colors.divider }]}>
          <SubtitleDelayControls />
          <SubtitleStyleControls labelVariant="section" />
          {encodings && (
            <SubtitleEncodingPicker
              {...encodings}
              onChange={(encoding) => void subtitles.setEncoding(encoding)}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.md },
  adjustments: { gap: spacing.xs, paddingTop: spacing.lg, borderTopWidth: borderWidths.control },
});
