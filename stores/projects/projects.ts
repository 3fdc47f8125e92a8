import type { Recipe } from '@/lib/editor/recipe';
import type { VideoItem } from '@/lib/library/types';
import { type Project, projectSchema } from '@/lib/projects/project';
import { type Clock, getTimestamp } from '@/services/system';
import type { Persistence } from '@/stores/persistence/persistence';
import type { ReadonlyState } from '@/stores/state';

export type ExportStatus = Pick<Project, 'status' | 'outputUri' | 'error'>;

export interface ProjectsStore {
  projects$: ReadonlyState<ReadonlyMap<string, Project>>;
  getProject(projectId: string): Project | undefined;
  /** Returns the new project's identifier. */
  createProject(video: VideoItem, recipe: Recipe): string;
  duplicateProject(projectId: string): void;
  /** An edit makes an exported or failed project a draft again. */
  saveRecipe(projectId: string, recipe: Recipe): void;
  setExportStatus(projectId: string, exportStatus: ExportStatus): void;
  deleteProject(projectId: string): void;
  /** Follows a source or an output that was renamed or moved. */
  replaceVideo(previousVideo: Pick<VideoItem, 'id' | 'uri'>, nextVideo: VideoItem): void;
}

export function createProjectsStore(persistence: Persistence, clock: Clock): ProjectsStore {
  const projects = persistence.createCollection('projects', projectSchema);

  function addDraft(source: Pick<Project, 'sourceVideoId' | 'sourceUri' | 'title'>, recipe: Recipe): string {
    const id = `${clock.getTimeMs().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
    const timestamp = getTimestamp(clock);
    projects.setRecord(id, {
      ...source,
      id,
      recipe,
      status: 'draft',
      createdAt: timestamp,
      updatedAt: timestamp,
    });
    return id;
  }

  function updateProject(projectId: string, changes: Partial<Project>): void {
    const project = projects.getRecord(projectId);
    if (project) projects.setRecord(projectId, { ...project, ...changes });
  }

  return {
    projects$: projects.records$,
    getProject: projects.getRecord,
    createProject: ({ id, uri, title }, recipe) =>
      addDraft({ sourceVideoId: id, sourceUri: uri, title }, recipe),
    deleteProject: (projectId) => projects.removeRecords([projectId]),
    setExportStatus: (projectId, exportStatus) =>
      updateProject(projectId, { error: undefined, ...exportStatus }),

    duplicateProject(projectId) {
      const project = projects.getRecord(projectId);
      if (!project) return;
      const { sourceVideoId, sourceUri, title, recipe } = project;
      addDraft({ sourceVideoId, sourceUri, title }, recipe);
    },

    saveRecipe(projectId, recipe) {
      const status = projects.getRecord(projectId)?.status === 'exporting' ? 'exporting' : 'draft';
      updateProject(projectId, { recipe, status, error: undefined, updatedAt: getTimestamp(clock) });
    },

    replaceVideo(previousVideo, { id, uri, title }) {
      for (const project of projects.records$.peek().values()) {
        if (project.sourceVideoId === previousVideo.id) {
          updateProject(project.id, { sourceVideoId: id, sourceUri: uri, title });
        }
        if (project.outputUri === previousVideo.uri) updateProject(project.id, { outputUri: uri });
      }
    },
  };
}
