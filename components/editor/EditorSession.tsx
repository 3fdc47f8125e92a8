import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useColors } from '@/hooks/useColors';
import { useEditorSession } from '@/hooks/useEditorSession';
import type { EditorRequest } from '@/stores/editor/session';

import { EditorSkeleton } from './EditorSkeleton';
import { EditorTitle } from './EditorTitle';
import { SessionStatus } from './SessionStatus';
import { Workspace } from './Workspace';

/** Unlike other screens, the editor uses the full width of a tablet. */
export function EditorSession({ request }: { request: EditorRequest }): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const { state, retry } = useEditorSession(request);

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {state.status === 'ready' ? (
        <Workspace editor={state.editor} />
      ) : (
        <>
          <ScreenHeader>
            <EditorTitle title={request.video.title} />
          </ScreenHeader>
          {state.status === 'loading' ? (
            <EditorSkeleton />
          ) : (
            <SessionStatus state={state} onRetry={retry} onLeave={() => navigation.goBack()} />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
