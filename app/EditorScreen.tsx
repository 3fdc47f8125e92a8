import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { EditorSession } from '@/components/editor/EditorSession';
import { DarkTheme } from '@/components/ui/DarkTheme';

import type { ScreenProps } from './routes';

export function EditorScreen({ route: { params } }: ScreenProps<'Editor'>): ReactNode {
  // Navigating to the editor while it is open replaces the parameters, which starts another session.
  const sessionKey = JSON.stringify([params.video.id, params.projectId, params.initialRecipe]);
  return (
    <DarkTheme>
      <StatusBar style="light" />
      <EditorSession key={sessionKey} request={params} />
    </DarkTheme>
  );
}
