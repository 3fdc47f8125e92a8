import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';

import { ModalCountContext } from '@/contexts/ModalCountContext';

/** Draws sheets and dialogs above its children, and hides the children from screen readers while one is open. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      <PaperProvider theme={theme}>
        {/* A collapsable view would be flattened while it is not hidden, which reparents its native children. */}
        <View collapsable={false} aria-hidden={modalCount > 0} style={styles.content}>
          {children}
        </View>
      </PaperProvider>
    </ModalCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
