import { useSelector } from '@legendapp/state/react';

import type { Recipe } from '@/lib/editor/recipe';
import type { EditorCore } from '@/stores/editor/types';

export function useRecipe({ recipe$ }: EditorCore): Recipe {
  return useSelector(() => recipe$.get());
}
