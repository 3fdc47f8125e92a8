import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { EditorSession } from '@/components/editor/EditorSession';
import { DarkTheme } from '@/components/ui/DarkTheme';
import { useStores } from '@/contexts/StoresContext';

import type { ScreenProps } from './routes';

export function EditorScreen({ navigation, route: { params } }: ScreenProps<'Editor'>): ReactNode {
  const { playback } = useStores();
  // The player opens for a finished export or for another app's file. Only one of the two may hold a decoder.
  useEffect(
    () => playback.presentation$.onChange(({ value }) => value === 'full' && navigation.goBack()),
    [playback, navigation],
  );

  // Navigating to the editor while it is open replaces the parameters, which starts another session.
  const sessionKey = JSON.stringify([params.video.id, params.projectId, params.initialRecipe]);
  return (
    <DarkTheme>
      <StatusBar style="light" />
      <EditorSession key={sessionKey} request={params} />
    </DarkTheme>
  );
}
