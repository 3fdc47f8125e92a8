import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/contexts/StoresContext';

/** Shown for a job whose project was edited after it was queued. */
export function OutdatedNotice({ projectId }: { projectId: string }): ReactNode {
  const { exports } = useStores();
  const isOutdated = useSelector(() => exports.isJobOutdated(projectId));
  return isOutdated && <Notice text="Your latest changes aren't in this export." />;
}
