import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { SubtitleStyleControls } from '@/components/subtitles/SubtitleStyleControls';
import { SubtitleText } from '@/components/subtitles/SubtitleText';
import { SCENE_SVGS } from '@/constants/scenes';
import { spacing } from '@/constants/theme';

import { SettingsSection } from './SettingsSection';

export function SubtitleSettings(): ReactNode {
  const sample = (
    <View style={styles.sample}>
      <View style={StyleSheet.absoluteFill}>
        <SvgXml xml={SCENE_SVGS.pier} width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
      </View>
      <SubtitleText text="Subtitles look like this" />
    </View>
  );
  return (
    <SettingsSection title="Subtitles" banner={sample}>
      <SubtitleStyleControls />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  sample: { minHeight: 112, alignItems: 'center', justifyContent: 'flex-end', padding: spacing.sm },
});
