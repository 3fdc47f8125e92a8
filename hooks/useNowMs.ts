import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** The time for labels such as "Today". It updates on each return to the app, and every `intervalMs` if given. */
export function useNowMs(intervalMs?: number): number {
  const { clock, lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const updateTime = (): void => setNowMs(clock.getTimeMs());
    const interval = intervalMs === undefined ? undefined : setInterval(updateTime, intervalMs);
    const unsubscribe = lifecycle.addForegroundListener(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return nowMs;
}
