/** The subset of the Web Audio API that react-native-audio-api and browsers share. Times are in seconds. */
import type { PcmChunk } from './types';

export interface GraphParam {
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
}

export interface GraphNode {
  connect(destination: GraphNode): unknown;
  disconnect(): void;
}

export interface GraphBuffer {
  getChannelData(channel: number): Float32Array;
}

export interface GraphContext {
  readonly currentTime: number;
  createGain(): GraphNode & { gain: GraphParam };
  createBiquadFilter(): GraphNode & { type: string; frequency: GraphParam; Q: GraphParam; gain: GraphParam };
  createWaveShaper(): GraphNode & { curve: Float32Array | null };
  resume(): Promise<void>;
  suspend(): Promise<void>;
  close(): Promise<void>;
}

export interface QueueSourceOptions {
  destination: GraphNode;
  /** When the first frame of `chunks` reaches `destination`. */
  startTime: number;
  speed: number;
  chunks: PcmChunk[];
  onChunkEnded: () => void;
}

export interface QueueSource {
  enqueue(chunk: PcmChunk): void;
  /** Calls `onStopped` once the audio clock has passed `time`. */
  stop(time: number, onStopped: () => void): void;
}

/** What differs between the phone and a browser, which has no queue source. */
export interface GraphBackend {
  context: GraphContext;
  destination: GraphNode;
  getOutputLatencyMs(): number;
  /** How long before its `startTime` a source at `speed` has to be created. */
  getSourceLatencyMs(speed: number): number;
  startSource(options: QueueSourceOptions): QueueSource;
}
