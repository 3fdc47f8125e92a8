import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Tag, type TagTone } from '@/components/ui/Tag';
import { useStores } from '@/contexts/StoresContext';
import type { ProjectSource } from '@/hooks/useProjectSource';
import type { Project } from '@/lib/projects/project';
import { describeActiveJob } from '@/stores/export/exports';

const STATUS_TAGS: Record<Project['status'], { label: string; tone: TagTone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  exporting: { label: 'Exporting', tone: 'primary' },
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
  const jobText = useSelector(() => describeActiveJob(exports.getJob(project.id)));

  if (problem) return <Tag label={problem === 'missing' ? 'Video missing' : 'No access'} tone="warning" />;
  const { label, tone } = STATUS_TAGS[project.status];
  return <Tag label={jobText ?? label} tone={tone} />;
}
