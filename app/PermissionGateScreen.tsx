import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GateIllustration } from '@/components/library/GateIllustration';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useStores } from '@/contexts/StoresContext';
import { useMiniPlayerInset } from '@/hooks/useMiniPlayerInset';

/** The window width in which the longer line of the headline fits at full size. */
const FULL_HEADLINE_WIDTH = 370;
const GUARANTEES: { icon: IconName; text: string }[] = [
  { icon: 'wifi-off', text: 'Nothing is ever uploaded' },
  { icon: 'shield-check', text: 'Your originals never change' },
];

export function PermissionGateScreen(): ReactNode {
  const { mediaStore } = useServices();
  const { access } = useStores();
  const paddingBottom = useSafeAreaInsets().bottom + useMiniPlayerInset() + spacing.sm;
  const headlineStyle =
    useWindowDimensions().width < FULL_HEADLINE_WIDTH ? styles.narrowHeadline : styles.headline;

  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <GateIllustration />
        <View accessible role="heading">
          <Text variant="screenTitle" maxFontSizeMultiplier={1} style={headlineStyle}>
            Your videos.
          </Text>
          <Text variant="screenTitle" maxFontSizeMultiplier={1} color="primaryText" style={headlineStyle}>
            On your phone.
          </Text>
        </View>
        <Text color="textMuted">Offcut needs access to your videos to play them and to save your edits.</Text>
        {GUARANTEES.map(({ icon, text }) => (
          <View key={text} style={styles.guarantee}>
            <Icon name={icon} color="primaryText" />
            <Text variant="rowTitle">{text}</Text>
          </View>
        ))}
        <View style={styles.actions}>
          <Button label="Allow all videos" onPress={access.requestAccess} />
          {mediaStore.supportsPartialAccess && (
            <Button label="Select videos" variant="secondary" onPress={access.requestAccess} />
          )}
        </View>
        <Button label="Not now" variant="muted" onPress={access.dismissGate} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
  headline: { fontSize: 34, lineHeight: 37 },
  narrowHeadline: { fontSize: 28, lineHeight: 31 },
  guarantee: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { gap: 14, marginTop: spacing.md },
});
