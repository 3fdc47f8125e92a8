import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useEditorLayout } from '@/hooks/useEditorLayout';

interface EditorTitleProps {
  title: string;
  status?: string;
  isError?: boolean;
}

export function EditorTitle({ title, status, isError }: EditorTitleProps): ReactNode {
  const { isNarrow } = useEditorLayout();
  return (
    <View style={styles.titles}>
      <Text variant={isNarrow ? 'label' : 'title'} role="heading" numberOfLines={1}>
        {title}
      </Text>
      {status !== undefined && (
        <Text variant="detail" color={isError ? 'errorText' : 'textMuted'} isTabular numberOfLines={1}>
          {status}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
