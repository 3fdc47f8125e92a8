import { createAudioBuffer } from '@/lib/audio/audioBuffer';
import { createAudioGraph } from '@/lib/audio/graph';
import { type PcmChunk, SAMPLE_RATE_HZ } from '@/lib/audio/types';
import type { QueueSource, QueueSourceOptions } from '@/lib/audio/webAudioTypes';
import type { AudioOutput } from '@/services/audioOutput';

import { createTimeStretcher } from './audioOutputTimeStretcher';

/** Schedules one buffer source for each chunk, back to back on whole frames. */
export function startBufferSources(context: BaseAudioContext, options: QueueSourceOptions): QueueSource {
  const stretchChunk = options.speed === 1 ? (chunk: PcmChunk) => chunk : createTimeStretcher(options.speed);
  const activeNodes = new Set<AudioBufferSourceNode>();
  let nextFrame = Math.round(options.startTime * SAMPLE_RATE_HZ);

  function enqueue(chunk: PcmChunk): void {
    const stretchedChunk = stretchChunk(chunk);
    if (stretchedChunk.left.length === 0) return;
    const node = context.createBufferSource();
    node.buffer = createAudioBuffer(context, stretchedChunk);
    node.connect(options.destination as AudioNode);
    node.onended = () => {
      if (activeNodes.delete(node)) options.onChunkEnded();
    };
    node.start(nextFrame / SAMPLE_RATE_HZ);
    activeNodes.add(node);
    nextFrame += stretchedChunk.left.length;
  }

  options.chunks.forEach(enqueue);
  return {
    enqueue,
    stop(time, onStopped) {
      for (const node of activeNodes) node.stop(time);
      activeNodes.clear();
      // The queue may be empty by now, so a silent source reports the time.
      const markerNode = context.createConstantSource();
      markerNode.offset.value = 0;
      markerNode.connect(options.destination as AudioNode);
      markerNode.onended = onStopped;
      markerNode.start();
      markerNode.stop(time);
    },
  };
}

/** `AudioOutput` on the browser's Web Audio. */
export function createWebAudioOutput(
  createDestination: (context: AudioContext) => AudioNode = (context) => context.destination,
): AudioOutput {
  return {
    openGraph(onError) {
      const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
      context.suspend().catch(onError);
      return createAudioGraph(
        {
          context,
          destination: createDestination(context),
          getOutputLatencyMs: () => (context.baseLatency + context.outputLatency) * 1000,
          getSourceLatencyMs: () => 0,
          startSource: (options) => startBufferSources(context, options),
        },
        onError,
      );
    },
  };
}
