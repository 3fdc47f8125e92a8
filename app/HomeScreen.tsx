import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { useStores } from '@/contexts/StoresContext';

import { PermissionGateScreen } from './PermissionGateScreen';
import { TabNavigator } from './tabs/TabNavigator';

/** One route for both, so that an editor opened over the gate still has a screen to return to once access is granted. */
export function HomeScreen(): ReactNode {
  const { access } = useStores();
  return useSelector(() => access.isGateVisible()) ? <PermissionGateScreen /> : <TabNavigator />;
}
