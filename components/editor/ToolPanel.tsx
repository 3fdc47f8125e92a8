import { useSelector } from '@legendapp/state/react';
import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AudioTool } from '@/components/audio/AudioTool';
import { borderWidths, MAX_CONTENT_WIDTH, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useEditorLayout } from '@/hooks/useEditorLayout';
import type { Tool } from '@/lib/editor/tools';
import type { EditorStore } from '@/stores/editor/editor';

import { AdjustTool } from './tools/AdjustTool';
import { AspectTool } from './tools/AspectTool';
import { CompressTool } from './tools/CompressTool';
import { CropTool } from './tools/CropTool';
import { FilterTool } from './tools/FilterTool';
import { ReverseTool } from './tools/ReverseTool';
import { RotateTool } from './tools/RotateTool';
import { SpeedTool } from './tools/SpeedTool';
import { TrimTool } from './tools/TrimTool';

/** Most tools fit this height, so that the picture keeps its size when the tool changes. */
const PANEL_MIN_HEIGHT = 144;
/** Shares of the window above which a panel scrolls. The audio tool also has a taller waveform. */
const MAX_HEIGHT_RATIO = 0.38;
const AUDIO_MAX_HEIGHT_RATIO = 0.3;
const SIDE_PANEL_WIDTH = 380;

const TOOL_COMPONENTS: Record<Tool, ComponentType<{ editor: EditorStore }>> = {
  trim: TrimTool,
  crop: CropTool,
  rotate: RotateTool,
  aspect: AspectTool,
  filter: FilterTool,
  adjust: AdjustTool,
  speed: SpeedTool,
  reverse: ReverseTool,
  audio: AudioTool,
  compress: CompressTool,
};

export function ToolPanel({ editor }: { editor: EditorStore }): ReactNode {
  const colors = useColors();
  const { hasSidePanel } = useEditorLayout();
  const { height } = useWindowDimensions();
  const tool = useSelector(editor.tool$);
  const ToolComponent = TOOL_COMPONENTS[tool];
  const maxHeight = height * (tool === 'audio' ? AUDIO_MAX_HEIGHT_RATIO : MAX_HEIGHT_RATIO);

  return (
    <ScrollView
      key={tool}
      alwaysBounceVertical={false}
      persistentScrollbar
      style={[styles.panel, hasSidePanel ? [styles.side, { borderColor: colors.divider }] : { maxHeight }]}
      contentContainerStyle={[styles.content, tool !== 'filter' && styles.limitedWidth]}
    >
      <ToolComponent editor={editor} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0 },
  side: { width: SIDE_PANEL_WIDTH, borderLeftWidth: borderWidths.control },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
  content: {
    flexGrow: 1,
    width: '100%',
    minHeight: PANEL_MIN_HEIGHT,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
