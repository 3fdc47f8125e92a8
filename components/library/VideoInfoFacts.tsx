import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { InfoRow } from '@/lib/media/infoRows';

export function VideoInfoFacts({ facts }: { facts: InfoRow[] }): ReactNode {
  return (
    <Card style={styles.grid}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="detail" color="textMuted">
            {label}
          </Text>
          <Text variant="rowTitle" isTabular>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.md, rowGap: spacing.md },
  fact: { width: '50%', paddingHorizontal: spacing.md },
});
