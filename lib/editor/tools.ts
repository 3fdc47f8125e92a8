import isEqual from 'fast-deep-equal';

import { rotatePicture } from './orientation';
import type { Recipe } from './recipe';

/** The recipe fields that each tool sets. */
const TOOL_FIELDS = {
  trim: ['trimStartMs', 'trimEndMs', 'cutRanges'],
  crop: ['crop'],
  rotate: ['rotation', 'flipH', 'flipV'],
  aspect: ['aspect'],
  filter: ['filter'],
  adjust: ['brightness', 'contrast', 'saturation'],
  speed: ['speed'],
  reverse: ['reverse'],
  audio: ['audioTrackIndex', 'volume', 'fadeInMs', 'fadeOutMs', 'normalize', 'eq', 'audioDelayMs'],
  compress: ['resolution', 'quality', 'isLossless', 'targetSizeBytes'],
} satisfies Record<string, (keyof Recipe)[]>;

export type Tool = keyof typeof TOOL_FIELDS;

export const TOOLS = Object.keys(TOOL_FIELDS) as Tool[];

export function hasToolChanges(tool: Tool, recipe: Recipe, defaultRecipe: Recipe): boolean {
  return TOOL_FIELDS[tool].some((field) => !isEqual(recipe[field], defaultRecipe[field]));
}

export function getToolReset(tool: Tool, recipe: Recipe, defaultRecipe: Recipe): Partial<Recipe> {
  if (isCropTool(tool)) return { crop: undefined, aspect: undefined };
  const changes = Object.fromEntries(TOOL_FIELDS[tool].map((field) => [field, defaultRecipe[field]]));
  // The crop turns back with the picture, so its aspect preset has to turn too.
  if (tool === 'rotate' && recipe.rotation % 180 !== 0) return { ...rotatePicture(recipe, 1), ...changes };
  return changes;
}

/** These tools show the whole picture under the crop frame. An aspect preset is a constraint on that frame. */
export function isCropTool(tool: Tool): boolean {
  return tool === 'crop' || tool === 'aspect';
}
