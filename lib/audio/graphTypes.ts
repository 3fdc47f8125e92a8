import type { AudioParameters } from './parameters';
import type { PcmChunk } from './types';

export interface EnvelopePoint {
  timeMs: number;
  gain: number;
}

export interface PcmQueueOptions {
  /** The graph time at which the first frame of `chunks` is rendered. */
  startTimeMs: number;
  /** Pitch is preserved. */
  speed: number;
  chunks: PcmChunk[];
  /** Linear gain between points in graph time. The first is at `startTimeMs`, and the last one holds. */
  envelope: EnvelopePoint[];
  /** Driven by the audio thread, so it also fires on a locked phone. */
  onChunkEnded: () => void;
}

/** Plays chunks with no gap between them. Its timing is undefined once it has run empty. */
export interface PcmQueue {
  enqueue(chunk: PcmChunk): void;
  /** Fades out from graph time `timeMs`, over as long as a new queue takes to fade in. */
  stop(timeMs: number): void;
}

/** Queues, then filters, gain and soft clip. It starts suspended. */
export interface AudioGraph {
  /** The audio clock. It stands still while the graph is suspended. */
  getTimeMs(): number;
  /** The delay from rendering a frame to hearing it, on the current output route. */
  getLatencyMs(): number;
  /** The smallest distance from `getTimeMs()` to a `startTimeMs` that a queue at `speed` can meet. */
  getLeadTimeMs(speed: number): number;
  /** Ramps to the new values. `outputGain` applies last, after the soft clip. */
  setParameters(parameters: AudioParameters, outputGain: number): void;
  startQueue(options: PcmQueueOptions): PcmQueue;
  /** Never rejects: a failure goes to `onError`. */
  resume(): Promise<void>;
  /** Takes effect once every queue has faded out, as `close` does. */
  suspend(): void;
  close(): void;
}

/** The live audio graph for processed output. No audio thread runs until a graph is opened and resumed. */
export interface AudioOutput {
  /** `onError` receives failures of the output device. */
  openGraph(onError: (error: unknown) => void): AudioGraph;
}
