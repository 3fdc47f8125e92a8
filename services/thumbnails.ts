import type { ColorMatrix } from '@/lib/export/types';

export interface ThumbnailRequest {
  sourceUri: string;
  /** Clamped to the duration. */
  positionMs: number;
  /** Limit for the longer side. The image has the video's displayed orientation and aspect ratio. */
  maxSizePx: number;
  /** False takes the nearest keyframe, which is much faster. */
  isExact: boolean;
  colorMatrix: ColorMatrix | null;
  outputUri: string;
}

export interface ThumbnailService {
  /** Writes a JPEG file to `outputUri`. Rejects when the frame cannot be decoded. */
  createThumbnail(request: ThumbnailRequest): Promise<void>;
}
