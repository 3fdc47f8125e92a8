import type { AudioParameters } from '@/lib/audio/parameters';
import type { PcmChunk } from '@/lib/audio/types';
import type { AudioDecoder, LevelRequest, PcmRequest } from '@/services/audioDecoder';
import type { AudioGraph, AudioOutput, PcmQueueOptions } from '@/services/audioOutput';

export interface FakeQueue extends PcmQueueOptions {
  stopTimeMs: number | null;
}

export interface FakeAudioGraph extends AudioGraph {
  state: 'suspended' | 'running' | 'closed';
  timeMs: number;
  latencyMs: number;
  parameters: AudioParameters | null;
  outputGain: number;
  queues: FakeQueue[];
}

function createFakeGraph(): FakeAudioGraph {
  const graph: FakeAudioGraph = {
    state: 'suspended',
    timeMs: 0,
    latencyMs: 0,
    parameters: null,
    outputGain: 1,
    queues: [],
    getTimeMs: () => graph.timeMs,
    getLatencyMs: () => graph.latencyMs,
    getLeadTimeMs: () => 0,
    setParameters: (parameters, outputGain) => void Object.assign(graph, { parameters, outputGain }),
    startQueue(options) {
      const queue: FakeQueue = { ...options, chunks: [...options.chunks], stopTimeMs: null };
      graph.queues.push(queue);
      return {
        enqueue: (chunk) => void queue.chunks.push(chunk),
        stop: (timeMs) => void (queue.stopTimeMs = timeMs),
      };
    },
    resume: async () => void (graph.state = 'running'),
    suspend: () => void (graph.state = 'suspended'),
    close: () => void (graph.state = 'closed'),
  };
  return graph;
}

/** Records what it is asked to play. Its clock moves only when a test sets `timeMs`. */
export function createFakeAudioOutput(): AudioOutput & { graphs: FakeAudioGraph[] } {
  const graphs: FakeAudioGraph[] = [];
  return {
    graphs,
    openGraph() {
      const graph = createFakeGraph();
      graphs.push(graph);
      return graph;
    },
  };
}

export interface FakeAudioDecoder extends AudioDecoder {
  streamRequests: PcmRequest[];
  levelRequests: LevelRequest[];
  openStreamCount: number;
  /** The value of every sample, and the peak of every window. */
  amplitude: number;
  /** While set, every call rejects with it. */
  error: Error | null;
}

/** Decodes every track to an endless constant signal. */
export function createFakeAudioDecoder(): FakeAudioDecoder {
  const decoder: FakeAudioDecoder = {
    streamRequests: [],
    levelRequests: [],
    openStreamCount: 0,
    amplitude: 0.25,
    error: null,
    async openStream(request) {
      if (decoder.error) throw decoder.error;
      decoder.streamRequests.push(request);
      decoder.openStreamCount += 1;
      return {
        async read(frameCount): Promise<PcmChunk> {
          if (decoder.error) throw decoder.error;
          const samples = new Float32Array(frameCount).fill(decoder.amplitude);
          return { left: samples, right: samples };
        },
        close: () => void (decoder.openStreamCount -= 1),
      };
    },
    async measureLevels(request) {
      if (decoder.error) throw decoder.error;
      decoder.levelRequests.push(request);
      const windowCount = Math.ceil((request.endMs - request.startMs) / request.windowMs);
      return {
        meanSquares: new Array(windowCount).fill(decoder.amplitude ** 2),
        peaks: new Array(windowCount).fill(decoder.amplitude),
      };
    },
  };
  return decoder;
}
