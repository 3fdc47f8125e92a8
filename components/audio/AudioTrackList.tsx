import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { useStores } from '@/contexts/StoresContext';
import { formatAudioTrack, formatTrackFlags, formatUndecodableAudio } from '@/lib/media/labels';

export function AudioTrackList(): ReactNode {
  const { audioTracks, playback } = useStores();
  const loadedVideo = useSelector(playback.loadedVideo$);
  const selectedIndex = useSelector(audioTracks.selectedIndex$);
  const undecodableIndices = useSelector(audioTracks.undecodableIndices$);
  if (!loadedVideo) return null;

  const tracks = loadedVideo.mediaInfo?.audioTracks;
  if (!tracks) return <Notice text="Offcut can't list this file's audio tracks, so its main one plays." />;
  if (tracks.length === 0) return <Notice text="This video has no sound." />;

  const isSilent = tracks.every(({ index }) => undecodableIndices.includes(index));
  return (
    <>
      {isSilent && <Notice tone="warning" text={`No sound. ${formatUndecodableAudio(tracks)}`} />}
      <View role="radiogroup" aria-label="Audio track">
        {tracks.map((track) => {
          const isUndecodable = undecodableIndices.includes(track.index);
          const flags = tracks.length > 1 ? formatTrackFlags(track) : '';
          return (
            // A disabled row would be too dim to read, so a tap explains the cause instead.
            <OptionRow
              key={track.index}
              label={formatAudioTrack(track, tracks)}
              detail={isUndecodable ? "Can't be played on this phone" : flags || undefined}
              isSelected={track.index === selectedIndex}
              accessory={isUndecodable ? <Icon name="volume-off" size={20} color="warning" /> : null}
              onPress={() => void audioTracks.selectTrack(track)}
            />
          );
        })}
      </View>
    </>
  );
}
