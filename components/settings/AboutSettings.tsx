import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import appConfig from '@/app.json';
import { ActionRow } from '@/components/ui/ActionRow';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';

import { SettingsSection } from './SettingsSection';

export function AboutSettings(): ReactNode {
  const navigation = useNavigation();
  return (
    <SettingsSection title="About">
      <Field label="Offcut" labelVariant="sheetTitle" isInline>
        <Text variant="label" color="textMuted" isTabular>
          Version {appConfig.expo.version}
        </Text>
      </Field>
      <Text variant="detail" color="textMuted">
        No account, no ads and no network. What you watch and edit stays on this phone.
      </Text>
      <ActionRow
        icon="script-text-outline"
        label="Open-source licences"
        onPress={() => navigation.navigate('Licenses')}
      />
    </SettingsSection>
  );
}
