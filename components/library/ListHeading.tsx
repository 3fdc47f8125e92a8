import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing, TOUCH_TARGET } from '@/constants/theme';

import { ScanIndicator } from './ScanIndicator';
import { SortButton } from './SortButton';

export function ListHeading({ text, isSortable }: { text: string; isSortable?: boolean }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="section" role="heading" isTabular>
        {text}
      </Text>
      {isSortable && (
        <>
          <ScanIndicator />
          <SortButton />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
