import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface EditorTitleProps {
  title: string;
  status?: string;
  isError?: boolean;
}

export function EditorTitle({ title, status, isError }: EditorTitleProps): ReactNode {
  return (
    <View style={styles.titles}>
      <Text variant="title" role="heading" numberOfLines={1}>
        {title}
      </Text>
      {status !== undefined && (
        <Text variant="detail" color={isError ? 'errorText' : 'textMuted'} numberOfLines={1}>
          {status}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
