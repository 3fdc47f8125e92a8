import { batch } from '@legendapp/state';
import isEqual from 'fast-deep-equal';

import type { Recipe } from '@/lib/editor/recipe';
import { createState, type ReadonlyState } from '@/stores/state';

import type { EditorCore } from './types';

const MAX_UNDO_COUNT = 50;

export interface RecipeHistory extends Pick<
  EditorCore,
  'recipe$' | 'previewChange' | 'commitChange' | 'applyChange'
> {
  canUndo$: ReadonlyState<boolean>;
  canRedo$: ReadonlyState<boolean>;
  undo(): void;
  redo(): void;
}

/** Drops undefined fields, so that a field that was cleared equals one that was never set. */
export function mergeRecipe(recipe: Recipe, changes: Partial<Recipe>): Recipe {
  const merged = { ...recipe, ...changes };
  for (const field of Object.keys(merged) as (keyof Recipe)[]) {
    if (merged[field] === undefined) delete merged[field];
  }
  return merged;
}

/** `onCommit` receives the recipe after each completed change, undo and redo. */
export function createRecipeHistory(
  initialRecipe: Recipe,
  onCommit: (recipe: Recipe) => void,
): RecipeHistory {
  const recipe$ = createState(initialRecipe);
  const canUndo$ = createState(false);
  const canRedo$ = createState(false);
  const undoStack: Recipe[] = [];
  const redoStack: Recipe[] = [];
  let committedRecipe = initialRecipe;

  function publishRecipe(recipe: Recipe): void {
    committedRecipe = recipe;
    batch(() => {
      recipe$.set(recipe);
      canUndo$.set(undoStack.length > 0);
      canRedo$.set(redoStack.length > 0);
    });
    onCommit(recipe);
  }

  function previewChange(changes: Partial<Recipe>): void {
    recipe$.set(mergeRecipe(recipe$.peek(), changes));
  }

  function commitChange(): void {
    if (isEqual(recipe$.peek(), committedRecipe)) return;
    undoStack.push(committedRecipe);
    if (undoStack.length > MAX_UNDO_COUNT) undoStack.shift();
    redoStack.length = 0;
    publishRecipe(recipe$.peek());
  }

  function restoreRecipe(sourceStack: Recipe[], targetStack: Recipe[]): void {
    commitChange();
    const recipe = sourceStack.pop();
    if (!recipe) return;
    targetStack.push(committedRecipe);
    publishRecipe(recipe);
  }

  return {
    recipe$,
    canUndo$,
    canRedo$,
    previewChange,
    commitChange,
    applyChange(changes) {
      previewChange(changes);
      commitChange();
    },
    undo: () => restoreRecipe(undoStack, redoStack),
    redo: () => restoreRecipe(redoStack, undoStack),
  };
}
