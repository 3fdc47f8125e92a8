import type { Size } from '@/lib/media/types';

import { getOutputGeometry } from './geometry';
import type { Recipe } from './recipe';

export interface PictureLayout {
  /** The output frame on the screen. It clips the video view. */
  frameSize: Size;
  /** The video view inside that frame, before it is mirrored and then rotated about its centre. */
  videoBounds: Size & { left: number; top: number };
  rotationDegrees: number;
  scaleY: number;
}

/** Expresses the export's affine transform as view styles, scaled to fit `availableSize`. */
export function getPictureLayout(recipe: Recipe, sourceSize: Size, availableSize: Size): PictureLayout {
  const output = getOutputGeometry(recipe, sourceSize);
  const { a, b, c, d, tx, ty } = output.transform;
  const scale = Math.min(availableSize.width / output.width, availableSize.height / output.height);
  const width = sourceSize.width * Math.hypot(a, b) * scale;
  const height = sourceSize.height * Math.hypot(c, d) * scale;
  const centerX = ((a * sourceSize.width + c * sourceSize.height) / 2 + tx) * scale;
  const centerY = ((b * sourceSize.width + d * sourceSize.height) / 2 + ty) * scale;
  return {
    frameSize: { width: output.width * scale, height: output.height * scale },
    videoBounds: { left: centerX - width / 2, top: centerY - height / 2, width, height },
    rotationDegrees: Math.round((Math.atan2(b, a) * 180) / Math.PI),
    scaleY: Math.sign(a * d - b * c),
  };
}
