import type { TrackReference } from '@/lib/media/types';

/** Decoded, processed and exported audio is always stereo at this rate, so one set of coefficients serves all. */
export const SAMPLE_RATE_HZ = 48_000;

/** y[n] = b0·x[n] + b1·x[n−1] + b2·x[n−2] − a1·y[n−1] − a2·y[n−2], at `SAMPLE_RATE_HZ`. */
export interface BiquadCoefficients {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
}

/**
 * Element `channelCount − 1` is a row-major 2 × `channelCount` matrix from WAVE channel order
 * (L, R, C, LFE, back L, back R, side L, side R) to stereo, for 1 to 8 channels. Executors receive all eight,
 * because a decoder may output another channel count than the container declares.
 */
export type DownmixMatrices = number[][];

/** Planar stereo samples at `SAMPLE_RATE_HZ`. Both arrays have the same length. */
export interface PcmChunk {
  left: Float32Array;
  right: Float32Array;
}

/** One element for each window, in time order. */
export interface AudioLevels {
  /** Sum over both channels of the mean square, after `biquads` and `weightingBiquads`. */
  meanSquares: number[];
  /** Largest absolute sample of either channel, after `biquads` only. */
  peaks: number[];
}

export interface PcmRequest {
  uri: string;
  track: TrackReference;
  /** The first frame returned is the one at this position on the player's timeline. Gaps come back as silence. */
  startMs: number;
  downmixMatrices: DownmixMatrices;
}

export interface LevelRequest extends PcmRequest {
  endMs: number;
  /** A final partial window is included. The result is shorter when the track ends before `endMs`. */
  windowMs: number;
  biquads: BiquadCoefficients[];
  weightingBiquads: BiquadCoefficients[];
}

export interface PcmStream {
  /** One call at a time. Returns `frameCount` frames, fewer at the end of the track, and null after it. */
  read(frameCount: number): Promise<PcmChunk | null>;
  close(): void;
}

/** Decodes to 48 kHz stereo. Methods reject with a `CodedError`: `audio_decode_failure` or a file error. */
export interface AudioDecoder {
  openStream(request: PcmRequest): Promise<PcmStream>;
  measureLevels(request: LevelRequest): Promise<AudioLevels>;
}
