import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AboutSettings } from '@/components/settings/AboutSettings';
import { GestureSettings } from '@/components/settings/GestureSettings';
import { PlaybackSettings } from '@/components/settings/PlaybackSettings';
import { StorageSettings } from '@/components/settings/StorageSettings';
import { SubtitleSettings } from '@/components/settings/SubtitleSettings';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useListBottomPadding } from '@/hooks/useListBottomPadding';

export function SettingsScreen(): ReactNode {
  const paddingBottom = useListBottomPadding();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <PlaybackSettings />
        <SubtitleSettings />
        <GestureSettings />
        <StorageSettings />
        <AboutSettings />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
