import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Tag, type TagTone } from '@/components/ui/Tag';
import { useStores } from '@/contexts/StoresContext';
import type { ProjectSource } from '@/hooks/useProjectSource';
import type { Project } from '@/lib/projects/project';

const STATUS_TAGS: Record<Exclude<Project['status'], 'exporting'>, { label: string; tone: TagTone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  exported: { label: 'Exported', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

export function ProjectStatusTag({
  project,
  problem,
}: {
  project: Project;
  problem: ProjectSource['problem'];
}): ReactNode {
  const { exports } = useStores();
  const job = useSelector(() => exports.getJob(project.id));

  if (problem) return <Tag label={problem === 'missing' ? 'Video missing' : 'No access'} tone="warning" />;
  if (project.status !== 'exporting') return <Tag {...STATUS_TAGS[project.status]} />;
  return (
    <Tag
      label={job?.state === 'running' ? `Exporting ${Math.floor(job.progress * 100)}%` : 'Queued'}
      tone="primary"
    />
  );
}
