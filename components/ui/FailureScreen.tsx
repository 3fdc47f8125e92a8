import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Screen } from './Screen';

interface FailureScreenProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ onRetry, ...props }: FailureScreenProps): ReactNode {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props}>
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
