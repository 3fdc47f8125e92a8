import {
  createCrop,
  type CropFrame,
  type CropHandle,
  dragCropHandle,
  getCropFrame,
  setCropLength,
} from '@/lib/editor/crop';
import type { CropRect } from '@/lib/editor/recipe';
import type { Size } from '@/lib/media/types';

import type { RecipeHistory } from './recipeHistory';

/** Lengths are in pixels of the rotated and flipped picture. */
export interface CropEditing {
  /** A null `handle` starts a drag that does nothing. */
  beginDrag(handle: CropHandle | null): void;
  /** The deltas are measured from where the drag began. */
  updateDrag(deltaX: number, deltaY: number): void;
  endDrag(): void;
  /** Previews the change. The caller commits. */
  setLength(dimension: keyof Size, length: number): void;
}

export function createCropEditing(history: RecipeHistory, sourceSize: Size): CropEditing {
  const getFrame = (): CropFrame => getCropFrame(history.recipe$.peek(), sourceSize);
  let drag: { frame: CropFrame; handle: CropHandle } | null = null;

  function previewRect(rect: CropRect): void {
    history.previewChange({ crop: createCrop(rect, history.recipe$.peek(), sourceSize) });
  }

  return {
    beginDrag(handle) {
      drag = handle && { frame: getFrame(), handle };
    },
    updateDrag(deltaX, deltaY) {
      if (drag) previewRect(dragCropHandle(drag.frame, drag.handle, deltaX, deltaY));
    },
    endDrag() {
      drag = null;
      history.commitChange();
    },
    setLength: (dimension, length) => previewRect(setCropLength(getFrame(), dimension, length)),
  };
}
