import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

interface ChoiceButtonProps {
  label: string;
  value: string;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** Shows a setting's value and opens the sheet that changes it. */
export function ChoiceButton({ label, value, onPress, style }: ChoiceButtonProps): ReactNode {
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={[style, styles.button]}>
      <View style={styles.labels}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="detail" color="textMuted" numberOfLines={1}>
          {value}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  labels: { flex: 1 },
});
