import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { SheetVideoHeader } from '@/components/library/SheetVideoHeader';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { useStores } from '@/contexts/StoresContext';
import { useNowMs } from '@/hooks/useNowMs';
import { useProjectSource } from '@/hooks/useProjectSource';
import { describeEditTime } from '@/lib/projects/editTime';
import type { Project } from '@/lib/projects/project';

import { ProjectActions } from './ProjectActions';
import { ProjectCard } from './ProjectCard';

/** A project's card, with its menu and its delete confirmation. */
export function ProjectListItem({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const { exports, projects } = useStores();
  const source = useProjectSource(project);
  const [overlay, setOverlay] = useState<'menu' | 'confirmation' | null>(null);
  const title = source.video?.title ?? project.title;
  const editTime = describeEditTime(project.updatedAt, useNowMs());
  const closeMenu = (): void => setOverlay((current) => (current === 'menu' ? null : current));

  function openProject(): void {
    if (source.video) navigation.navigate('Editor', { video: source.video, projectId: project.id });
    else setOverlay('menu');
  }

  function deleteProject(): void {
    exports.cancel(project.id);
    projects.deleteProject(project.id);
  }

  return (
    <>
      <ProjectCard
        project={project}
        source={source}
        title={title}
        editTime={editTime}
        onOpen={openProject}
        onOpenMenu={() => setOverlay('menu')}
      />
      <Sheet isOpen={overlay === 'menu'} onClose={closeMenu}>
        <SheetVideoHeader video={source.video} title={title} detail={editTime} />
        <ProjectActions
          project={project}
          source={source}
          onEdit={openProject}
          onDelete={() => setOverlay('confirmation')}
          onClose={closeMenu}
        />
      </Sheet>
      <Dialog
        isOpen={overlay === 'confirmation'}
        title="Delete project?"
        message={
          project.status === 'exporting'
            ? 'Its export is cancelled and the edit is deleted. The original video stays on your phone.'
            : 'Only the edit is deleted. The original video and its exports stay on your phone.'
        }
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteProject}
        onCancel={() => setOverlay(null)}
      />
    </>
  );
}
