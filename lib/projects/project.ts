import * as v from 'valibot';

import { recipeSchema } from '@/lib/editor/recipe';
import { isErrorCode } from '@/lib/errorText';
import type { ErrorCode } from '@/lib/errors';

export const projectSchema = v.object({
  id: v.string(),
  sourceVideoId: v.string(),
  sourceUri: v.string(),
  /** The source's title, kept so that a project with a missing source still has a name. */
  title: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  status: v.picklist(['draft', 'exporting', 'exported', 'failed']),
  recipe: recipeSchema,
  outputUri: v.optional(v.string()),
  error: v.optional(v.custom<ErrorCode>(isErrorCode)),
});

export type Project = v.InferOutput<typeof projectSchema>;
