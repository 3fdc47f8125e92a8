import type { BiquadCoefficients, DownmixMatrices } from '@/lib/audio/types';
import type { TimeRange, TrackReference } from '@/lib/media/types';

/** Maps (x, y) to (a·x + c·y + tx, b·x + d·y + ty). The origin is top-left and y points down. */
export interface AffineTransform {
  a: number;
  b: number;
  c: number;
  d: number;
  tx: number;
  ty: number;
}

/** Row-major 3 × 4 matrix on gamma-encoded RGB from 0 to 1. The fourth column holds offsets on that scale. */
export type ColorMatrix = number[];

/**
 * Executors apply, in this order: segments, speed with pitch preserved, reverse, downmix and resampling to
 * 48 kHz stereo, delay, biquads, gain, fades, soft clip. The result is padded or cut to `outputDurationMs`.
 */
export interface AudioPlan {
  track: TrackReference;
  bitrateBps: number;
  downmixMatrices: DownmixMatrices;
  /** In output time. A positive value inserts silence at the start; a negative value drops the start. */
  delayMs: number;
  biquads: BiquadCoefficients[];
  /** Linear factor. */
  gain: number;
  /** Linear amplitude ramps at the start and the end of the output. They never overlap. */
  fadeInMs: number;
  fadeOutMs: number;
  /**
   * A Web Audio WaveShaper curve: evenly spaced output values for inputs from −1 to 1, interpolated linearly,
   * with inputs outside that range clamped. An empty array means no shaping.
   */
  softClipCurve: number[];
}

export interface PlanSegment extends TimeRange {
  /**
   * Frames whose presentation time is from here to `endMs` are kept. It equals `startMs`, or is the earlier time of
   * a still frame that is on display at `startMs`. That frame is then output at the start of the segment.
   */
  frameStartMs: number;
}

interface PlanBase {
  outputDurationMs: number;
  outputWidth: number;
  outputHeight: number;
  /** Unix milliseconds, written as the output's creation time. */
  captureTimeMs: number | null;
  estimatedBytes: number;
  /** Space for intermediate files, in addition to the output. */
  temporaryBytes: number;
}

export interface TranscodePlan extends PlanBase {
  exportMode: 'transcode';
  /** Ascending source ranges. */
  segments: PlanSegment[];
  speed: number;
  /** Reverses the concatenated segments as a whole. */
  reverse: boolean;
  /** Upper limit: executors drop frames above it and need not duplicate frames below it. */
  frameRate: number;
  /** The source's displayed size, with its own rotation and pixel aspect ratio applied. */
  sourceWidth: number;
  sourceHeight: number;
  /** From displayed source pixels to output pixels. */
  transform: AffineTransform;
  /** When true, the source is tone-mapped to BT.709 before `colorMatrix` applies. */
  isHdr: boolean;
  colorMatrix: ColorMatrix;
  videoBitrateBps: number;
  /** Null gives an output with no audio track. */
  audio: AudioPlan | null;
}

export interface CopyPlan extends PlanBase {
  exportMode: 'copy';
  /** Starts on a keyframe, and ends on a keyframe or at the end of the source. */
  range: TimeRange;
  audioTrack: TrackReference | null;
}

export type ExportPlan = TranscodePlan | CopyPlan;
