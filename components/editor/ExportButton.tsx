import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { createShadow, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { EditorStore } from '@/stores/editor/editor';

/** In a narrower window, the label would leave the title only a few letters. */
const MIN_LABELLED_WIDTH = 350;

export function ExportButton({ editor, onPress }: { editor: EditorStore; onPress: () => void }): ReactNode {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const isDisabled = useSelector(() => editor.getProblemText() !== null);

  if (width >= MIN_LABELLED_WIDTH) {
    return (
      <Button label="Export" isCompact isDisabled={isDisabled} onPress={onPress} style={styles.button} />
    );
  }
  return (
    <IconButton
      icon="tray-arrow-up"
      label="Export"
      color="onPrimary"
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.primary },
        !isDisabled && createShadow(colors.buttonShadow),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.md },
});
