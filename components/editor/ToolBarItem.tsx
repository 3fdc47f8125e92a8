import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { NavigationItem } from '@/components/ui/NavigationItem';
import type { Tool } from '@/lib/editor/tools';
import type { EditorStore } from '@/stores/editor/editor';

import { TOOL_DISPLAY } from './toolDisplay';

interface ToolBarItemProps {
  editor: EditorStore;
  tool: Tool;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ToolBarItem({ editor, tool, width, isSelected, onPress }: ToolBarItemProps): ReactNode {
  const hasChanges = useSelector(() => editor.hasToolChanges(tool));
  return (
    <NavigationItem
      {...TOOL_DISPLAY[tool]}
      isSelected={isSelected}
      hasBadge={hasChanges}
      accessibilityHint={hasChanges ? 'Has changes' : undefined}
      onPress={onPress}
      style={{ minWidth: width }}
    />
  );
}
