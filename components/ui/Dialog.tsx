import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { borderWidths, createShadow, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useModalRegistration } from '@/hooks/useModalRegistration';

import { Button } from './Button';
import { Text } from './Text';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks for a confirmation. */
export function Dialog({
  isOpen,
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: DialogProps): ReactNode {
  const colors = useColors();
  useModalRegistration(isOpen, onCancel);
  if (!isOpen) return null;
  return (
    <Portal>
      <PaperDialog visible onDismiss={onCancel} style={styles.dialog}>
        <View
          role="alertdialog"
          style={[
            styles.content,
            { backgroundColor: colors.surface, borderColor: colors.outline },
            createShadow(colors.primary),
          ]}
        >
          <Text variant="sheetTitle" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <View style={styles.actions}>
            <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.action} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </View>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 420,
    alignSelf: 'center',
    marginHorizontal: 0,
    backgroundColor: 'transparent',
  },
  content: {
    marginTop: 0,
    padding: spacing.xl,
    gap: spacing.md,
    borderWidth: borderWidths.card,
    borderRadius: radii.card,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.sm },
  action: { flexGrow: 1 },
});
