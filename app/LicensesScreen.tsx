import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import licenses from '@/constants/licenses.json';
import { spacing } from '@/constants/theme';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';

export function LicensesScreen(): ReactNode {
  const paddingBottom = useListBottomPadding();
  const [selected, setSelected] = useState(licenses.packages[0]);
  const [isOpen, setIsOpen] = useState(false);

  function showLicense(entry: typeof selected): void {
    setSelected(entry);
    setIsOpen(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <FlashList
        data={licenses.packages}
        keyExtractor={(entry) => entry.name}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item }) => (
          <Touchable onPress={() => showLicense(item)} style={styles.row}>
            <Text variant="rowTitle" style={styles.name}>
              {item.name}
            </Text>
            <Tag label={item.license} />
          </Touchable>
        )}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View style={styles.license}>
          <Text variant="title" role="heading">
            {selected.name}
          </Text>
          <Text variant="detail" color="textMuted" selectable>
            {selected.source}
          </Text>
          <Text variant="detail">{licenses.texts[selected.textIndex]}</Text>
        </View>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1 },
  license: { gap: spacing.sm, paddingTop: spacing.md },
});
