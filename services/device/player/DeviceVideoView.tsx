import { VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorMatrixView } from '@/modules/offcut-media';
import type { VideoViewProps } from '@/services/videoPlayer';

import { getViewBinding } from './viewBinding';

export function DeviceVideoView({ player, style, colorMatrix }: VideoViewProps): ReactElement {
  const { expoPlayer, role, setView, setColorMatrix, setPictureInPictureActive } = getViewBinding(player);
  const isEditor = role === 'editor';

  useEffect(() => setColorMatrix(colorMatrix ?? null), [setColorMatrix, colorMatrix]);

  const videoView = (
    <VideoView
      ref={setView}
      player={expoPlayer}
      style={styles.fill}
      contentFit="fill"
      nativeControls={false}
      // Only a texture view can be rotated, clipped and recoloured. Only a surface view keeps HDR.
      surfaceType={isEditor ? 'textureView' : 'surfaceView'}
      // Live Text would take the long press.
      allowsVideoFrameAnalysis={false}
      allowsPictureInPicture={!isEditor}
      onPictureInPictureStart={() => setPictureInPictureActive(true)}
      onPictureInPictureStop={() => setPictureInPictureActive(false)}
    />
  );

  return (
    <View style={[style, styles.container]}>
      {isEditor && ColorMatrixView ? (
        <ColorMatrixView style={styles.fill} colorMatrix={colorMatrix ?? null}>
          {videoView}
        </ColorMatrixView>
      ) : (
        videoView
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  fill: { flex: 1 },
});
