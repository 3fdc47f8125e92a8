import type { Recipe } from '@/lib/editor/recipe';
import type { MediaInfo } from '@/lib/media/types';

export interface RecipeControlProps {
  recipe: Recipe;
  mediaInfo: MediaInfo;
  onChange: (changes: Partial<Recipe>) => void;
}
