import isEqual from 'fast-deep-equal';

import type { Recipe } from '@/lib/editor/recipe';
import type { VideoItem } from '@/lib/library/types';
import type { ProjectsStore } from '@/stores/projects/projects';
import { createState, type ReadonlyState } from '@/stores/state';

export interface Autosave {
  /** Null until the first save of a new edit. */
  projectId$: ReadonlyState<string | null>;
  /** Writes at once, with no debounce that a killed process could lose. Returns the project identifier. */
  saveRecipe(recipe: Recipe): string;
  /** Marks the project as one that the user asked for, which `discardUnchangedProject` then keeps. */
  retainProject(): void;
  /** Deletes a project that autosave created, if every change to it was undone. */
  discardUnchangedProject(): void;
}

export function createAutosave(
  projects: ProjectsStore,
  video: VideoItem,
  initialRecipe: Recipe,
  initialProjectId: string | null,
): Autosave {
  const projectId$ = createState(initialProjectId);
  let isRetained = initialProjectId !== null;
  const getProject = (): ReturnType<ProjectsStore['getProject']> =>
    projects.getProject(projectId$.peek() ?? '');

  return {
    projectId$,

    saveRecipe(recipe) {
      const project = getProject();
      if (project && !isEqual(project.recipe, recipe)) projects.saveRecipe(project.id, recipe);
      const projectId = project?.id ?? projects.createProject(video, recipe);
      projectId$.set(projectId);
      return projectId;
    },

    retainProject() {
      isRetained = true;
    },

    discardUnchangedProject() {
      const project = getProject();
      if (project && !isRetained && isEqual(project.recipe, initialRecipe))
        projects.deleteProject(project.id);
    },
  };
}
