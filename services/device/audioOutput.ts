import { AudioContext, AudioManager, type AudioNode } from 'react-native-audio-api';

import { createAudioBuffer } from '@/lib/audio/audioBuffer';
import { createAudioGraph } from '@/lib/audio/graph';
import { createSilence } from '@/lib/audio/pcm';
import { type PcmChunk, SAMPLE_RATE_HZ } from '@/lib/audio/types';
import type { QueueSource, QueueSourceOptions } from '@/lib/audio/webAudioTypes';
import { OffcutMedia } from '@/modules/offcut-media';
import type { AudioOutput } from '@/services/audioOutput';

const STRETCH_INPUT_LATENCY_MS = 62;
const STRETCH_OUTPUT_LATENCY_MS = 13;
/** Outlasts the time from `stop` to the stop itself at every speed. */
const STOP_PADDING_FRAMES = SAMPLE_RATE_HZ;

/**
 * Fitted to the output of the library's `WsolaTimeStretcher` from 0.25× to 4×. The node's own `getLatency()`
 * reports 15 ms at 0.25×, where the delay is 260 ms.
 */
function getSourceLatencyMs(speed: number): number {
  return speed === 1 ? 0 : STRETCH_INPUT_LATENCY_MS / speed + STRETCH_OUTPUT_LATENCY_MS;
}

function startQueueSource(context: AudioContext, options: QueueSourceOptions): QueueSource {
  const { destination, startTime, speed, chunks, onChunkEnded } = options;
  const node = context.createBufferQueueSource({ pitchCorrection: speed !== 1 });
  const enqueue = (chunk: PcmChunk): void => void node.enqueueBuffer(createAudioBuffer(context, chunk));

  node.playbackRate.value = speed;
  node.onBufferEnded = onChunkEnded;
  node.connect(destination as AudioNode);
  chunks.forEach(enqueue);
  // The default offset fails the method's own range check.
  node.start(Math.max(startTime - getSourceLatencyMs(speed) / 1000, 0), 0);

  return {
    enqueue,
    stop(time, onStopped) {
      node.onBufferEnded = null;
      node.onEnded = () => {
        node.onEnded = null;
        node.disconnect();
        onStopped();
      };
      // An empty queue ignores its stop time and never ends.
      enqueue(createSilence(STOP_PADDING_FRAMES));
      node.stop(time);
    },
  };
}

export function createDeviceAudioOutput(): AudioOutput {
  // expo-video owns the iOS audio session, and with it calls and the lock screen.
  AudioManager.disableSessionManagement();

  return {
    openGraph(onError) {
      const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
      return createAudioGraph(
        {
          context,
          destination: context.destination,
          getOutputLatencyMs: () => OffcutMedia.getOutputLatencyMs(),
          getSourceLatencyMs,
          startSource: (options) => startQueueSource(context, options),
        },
        onError,
      );
    },
  };
}
