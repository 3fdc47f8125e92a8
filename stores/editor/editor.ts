import { getFitChanges } from '@/lib/editor/fitRecipe';
import { createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import { getToolReset, hasToolChanges, type Tool } from '@/lib/editor/tools';
import { findRecipeProblem } from '@/lib/editor/validation';
import type { Services } from '@/services';
import type { ProjectsStore } from '@/stores/projects/projects';
import { createState, type ReadonlyState } from '@/stores/state';

import { createAutosave } from './autosave';
import { createCropEditing, type CropEditing } from './cropEditing';
import { createPreview, type Preview } from './preview';
import { createRangeEditing, type RangeEditing } from './rangeEditing';
import { createRecipeHistory, mergeRecipe, type RecipeHistory } from './recipeHistory';
import { createTimeline, type Timeline } from './timeline';
import type { EditorCore } from './types';

export interface EditorOptions extends Pick<EditorCore, 'video' | 'mediaInfo' | 'source' | 'player'> {
  /** Reopens a project. */
  projectId?: string;
  /** Merged over the default recipe of a new edit. */
  initialRecipe?: Partial<Recipe>;
}

export interface EditorStore extends EditorCore, RecipeHistory {
  crop: CropEditing;
  preview: Preview;
  ranges: RangeEditing;
  timeline: Timeline;
  tool$: ReadonlyState<Tool>;
  projectId$: ReadonlyState<string | null>;
  /** The reopened project did not fit its video. The stored recipe is kept until the next save. */
  hasSourceChanged: boolean;
  selectTool(tool: Tool): void;
  /** Tracked inside `useSelector`. */
  hasToolChanges(tool: Tool): boolean;
  resetTool(tool: Tool): void;
  /** What the user must change before Export is enabled, or null. Tracked inside `useSelector`. */
  getProblemText(): string | null;
  /** Saves the recipe, changed or not, and returns the project identifier. */
  saveProject(): string;
  /** Saves an unfinished change and stops using the player, which the caller releases. */
  dispose(): void;
}

export function createEditorStore(
  { clock, haptics, lifecycle }: Pick<Services, 'clock' | 'haptics' | 'lifecycle'>,
  projects: ProjectsStore,
  { video, mediaInfo, source, player, projectId, initialRecipe = {} }: EditorOptions,
): EditorStore {
  const defaultRecipe = createDefaultRecipe(mediaInfo);
  const project = projectId === undefined ? undefined : projects.getProject(projectId);
  const requestedRecipe = mergeRecipe(defaultRecipe, project?.recipe ?? initialRecipe);
  const fitChanges = getFitChanges(requestedRecipe, mediaInfo);
  const firstRecipe = mergeRecipe(requestedRecipe, fitChanges);
  const autosave = createAutosave(projects, video, firstRecipe, project?.id ?? null);
  const history = createRecipeHistory(firstRecipe, autosave.saveRecipe);
  const preview = createPreview(player, history.recipe$, mediaInfo, clock);
  const ranges = createRangeEditing(history, preview, mediaInfo);
  const timeline = createTimeline({ history, preview, ranges, haptics, mediaInfo });
  const tool$ = createState<Tool>('trim');

  const removeForegroundListener = lifecycle.addForegroundListener((isForeground) => {
    if (isForeground) return;
    preview.pause();
    history.commitChange();
  });

  /** A selection is an index, which names another cut once one is added or removed. */
  function restoreRecipe(restore: () => void): void {
    const cutCount = history.recipe$.peek().cutRanges.length;
    restore();
    if (history.recipe$.peek().cutRanges.length !== cutCount) ranges.selectRange('trim');
  }

  return {
    ...history,
    video,
    mediaInfo,
    source,
    player,
    crop: createCropEditing(history, mediaInfo),
    preview,
    ranges,
    timeline,
    tool$,
    projectId$: autosave.projectId$,
    hasSourceChanged: project !== undefined && Object.keys(fitChanges).length > 0,
    undo: () => restoreRecipe(history.undo),
    redo: () => restoreRecipe(history.redo),
    hasToolChanges: (tool) => hasToolChanges(tool, history.recipe$.get(), defaultRecipe),
    resetTool: (tool) => history.applyChange(getToolReset(tool, history.recipe$.peek(), defaultRecipe)),

    getProblemText() {
      // A target size is corrected in the export sheet, so it must not keep that sheet from opening.
      return (
        findRecipeProblem({ ...history.recipe$.get(), targetSizeBytes: undefined }, mediaInfo)?.text ?? null
      );
    },

    selectTool(tool) {
      history.commitChange();
      ranges.selectRange('trim');
      tool$.set(tool);
    },

    saveProject() {
      history.commitChange();
      autosave.retainProject();
      return autosave.saveRecipe(history.recipe$.peek());
    },

    dispose() {
      removeForegroundListener();
      history.commitChange();
      timeline.dispose();
      preview.dispose();
      autosave.discardUnchangedProject();
    },
  };
}
