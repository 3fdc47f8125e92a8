import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, TOUCH_TARGET } from '@/constants/theme';
import { useStores } from '@/contexts/StoresContext';
import type { SortOrder } from '@/lib/settings/preferences';

const FIELDS = {
  name: { label: 'Name', ascending: 'A to Z', descending: 'Z to A' },
  date: { label: 'Date', ascending: 'Oldest first', descending: 'Newest first' },
  size: { label: 'Size', ascending: 'Smallest first', descending: 'Largest first' },
  duration: { label: 'Duration', ascending: 'Shortest first', descending: 'Longest first' },
};
const FIELD_NAMES = Object.keys(FIELDS) as SortOrder['field'][];
const DIRECTIONS = ['ascending', 'descending'] as const;

export function SortButton(): ReactNode {
  const { preferences } = useStores();
  const { field, direction } = useSelector(() => preferences.values$.get().sortOrder);
  const [isOpen, setIsOpen] = useState(false);

  function selectField(nextField: SortOrder['field']): void {
    if (nextField === field) return;
    preferences.update({
      sortOrder: { field: nextField, direction: nextField === 'name' ? 'ascending' : 'descending' },
    });
  }

  return (
    <>
      <Touchable
        aria-label={`Sort by ${FIELDS[field].label}, ${FIELDS[field][direction]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="label" color="primaryText">
          {FIELDS[field].label}
        </Text>
        <Icon name={direction === 'ascending' ? 'arrow-up' : 'arrow-down'} size={18} color="primaryText" />
      </Touchable>
      <Sheet title="Sort by" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Sort by">
          {FIELD_NAMES.map((name) => (
            <OptionRow
              key={name}
              label={FIELDS[name].label}
              isSelected={name === field}
              onPress={() => selectField(name)}
            />
          ))}
        </View>
        <SegmentedControl
          label="Direction"
          segments={DIRECTIONS.map((value) => ({ value, label: FIELDS[field][value] }))}
          value={direction}
          onChange={(nextDirection) => preferences.update({ sortOrder: { field, direction: nextDirection } })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
    paddingLeft: spacing.lg,
  },
});
