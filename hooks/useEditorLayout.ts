import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_HEIGHT = 680;
const NARROW_MAX_WIDTH = 374;
const SIDE_PANEL_MIN_WIDTH = 700;

interface EditorLayout {
  /** The window is short, so the timeline gives up height to the picture. */
  isCompact: boolean;
  isNarrow: boolean;
  /** The tool's controls are beside the picture, not below it. */
  hasSidePanel: boolean;
}

export function useEditorLayout(): EditorLayout {
  const { width, height } = useWindowDimensions();
  return {
    isCompact: height <= COMPACT_MAX_HEIGHT,
    isNarrow: width <= NARROW_MAX_WIDTH,
    hasSidePanel: width >= SIDE_PANEL_MIN_WIDTH && width > height,
  };
}
