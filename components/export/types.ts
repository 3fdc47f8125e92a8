import type { Recipe } from '@/lib/editor/recipe';
import type { VideoItem } from '@/lib/library/types';
import type { MediaInfo } from '@/lib/media/types';

export interface RecipeControlProps {
  recipe: Recipe;
  mediaInfo: MediaInfo;
  onChange: (changes: Partial<Recipe>) => void;
}

export interface ExportDraftProps {
  video: VideoItem;
  mediaInfo: MediaInfo;
  recipe: Recipe;
  onRecipeChange: (changes: Partial<Recipe>) => void;
  /** Null until the recipe has been saved as a project. */
  projectId: string | null;
  /** Saves the recipe now and returns the project identifier. */
  saveProject: () => string;
}
