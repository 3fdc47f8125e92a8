import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { borderWidths, radii, spacing, TOUCH_TARGET, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { BYTES_PER_MEGABYTE, parseTargetSizeBytes } from '@/lib/export/targetSize';

interface TargetSizeInputProps {
  initialSizeBytes: number;
  /** Receives null while the text is not a size. */
  onChange: (sizeBytes: number | null) => void;
}

export function TargetSizeInput({ initialSizeBytes, onChange }: TargetSizeInputProps): ReactNode {
  const colors = useColors();
  const [text, setText] = useState(String(initialSizeBytes / BYTES_PER_MEGABYTE));
  const isValid = parseTargetSizeBytes(text) !== null;

  function handleChange(nextText: string): void {
    setText(nextText);
    onChange(parseTargetSizeBytes(nextText));
  }

  return (
    <>
      <View style={styles.row}>
        <Text variant="rowTitle" style={styles.label}>
          At most
        </Text>
        <BottomSheetTextInput
          aria-label="Size in megabytes"
          inputMode="decimal"
          keyboardAppearance="dark"
          returnKeyType="done"
          selectTextOnFocus
          value={text}
          onChangeText={handleChange}
          style={[styles.input, { color: colors.text, borderColor: isValid ? colors.primary : colors.error }]}
        />
        <Text variant="rowTitle">MB</Text>
      </View>
      {!isValid && (
        <Text variant="detail" color="errorText" role="alert" style={styles.error}>
          Enter a size such as 8 or 12.5
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    ...typography.title,
    width: 112,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    textAlign: 'right',
    borderWidth: borderWidths.control,
    borderRadius: radii.control,
  },
  error: { textAlign: 'right' },
});
