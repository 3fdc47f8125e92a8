import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { InfoRow } from '@/lib/media/infoRows';

interface VideoInfoTracksProps {
  title: string;
  icon: IconName;
  rows: InfoRow[];
}

export function VideoInfoTracks({ title, icon, rows }: VideoInfoTracksProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Field label={title}>
      {rows.map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <Icon name={icon} size={20} color="primaryText" />
          <View style={styles.labels}>
            <Text variant="rowTitle" numberOfLines={3}>
              {label}
            </Text>
            {value !== '' && (
              <Text variant="detail" color="textMuted">
                {value}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
