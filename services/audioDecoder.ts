import type { AudioLevels, BiquadCoefficients, DownmixMatrices, PcmChunk } from '@/lib/audio/types';
import type { TrackReference } from '@/lib/media/types';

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
