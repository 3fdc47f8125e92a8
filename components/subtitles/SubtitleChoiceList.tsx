import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { OptionRow } from '@/components/ui/OptionRow';
import { useStores } from '@/contexts/StoresContext';
import { useColors } from '@/hooks/useColors';
import { getChoiceKey } from '@/lib/subtitles/choice';
import { listSubtitleOptions } from '@/lib/subtitles/options';

export function SubtitleChoiceList(): ReactNode {
  const colors = useColors();
  const { playback, subtitles } = useStores();
  const mediaInfo = useSelector(playback.loadedVideo$)?.mediaInfo;
  const files = useSelector(subtitles.files$);
  const activeKey = getChoiceKey(useSelector(subtitles.active$).choice);
  const pendingChoice = useSelector(subtitles.pendingChoice$);
  const pendingKey = pendingChoice && getChoiceKey(pendingChoice);

  return (
    <View role="radiogroup" aria-label="Subtitles">
      {listSubtitleOptions(mediaInfo?.subtitleTracks ?? [], files).map(({ choice, label, detail }) => {
        const key = getChoiceKey(choice);
        const isLoading = key === pendingKey && choice.kind !== 'off';
        return (
          <OptionRow
            key={key}
            label={label}
            detail={detail}
            isSelected={key === activeKey}
            accessory={
              isLoading ? (
                <ActivityIndicator size={20} color={colors.primaryText} aria-label="Loading" />
              ) : null
            }
            onPress={() => void subtitles.select(choice)}
          />
        );
      })}
    </View>
  );
}
