import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';

interface SettingsSectionProps {
  title: string;
  /** Spans the card's full width, above the rows. */
  banner?: ReactNode;
  children: ReactNode;
}

export function SettingsSection({ title, banner, children }: SettingsSectionProps): ReactNode {
  return (
    <Field label={title}>
      <Card style={styles.card}>
        {banner}
        <View style={styles.rows}>{children}</View>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  rows: { gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
