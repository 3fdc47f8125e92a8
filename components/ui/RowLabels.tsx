import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Text } from './Text';

interface RowLabelsProps {
  label: string;
  detail?: string;
  color?: ColorName;
  numberOfLines?: number;
}

/** The label of a row, with a muted detail below it. Takes the row's free width. */
export function RowLabels({ label, detail, color, numberOfLines }: RowLabelsProps): ReactNode {
  return (
    <View style={styles.labels}>
      <Text variant="rowTitle" color={color} numberOfLines={numberOfLines}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" color="textMuted" numberOfLines={numberOfLines}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1 },
});
