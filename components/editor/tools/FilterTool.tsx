import { useSelector } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { VideoThumbnail } from '@/components/library/VideoThumbnail';
import { getColorMatrix } from '@/lib/editor/colorMatrix';
import { type Filter, FILTERS } from '@/lib/editor/recipe';
import { getOutputDurationMs, mapOutputToSourceMs } from '@/lib/editor/timeMapping';
import type { EditorStore } from '@/stores/editor/editor';

import { TILE_WIDTH, TileRow } from './TileRow';
import { TILE_HEIGHT, ToolTile } from './ToolTile';

const THUMBNAIL_SIZE_PX = 320;
const CHOICES = [undefined, ...FILTERS];
const LABELS: Record<Filter, string> = {
  vivid: 'Vivid',
  golden: 'Golden',
  arctic: 'Arctic',
  cinema: 'Cinema',
  fade: 'Fade',
  rose: 'Rose',
  sepia: 'Sepia',
  mono: 'Mono',
  noir: 'Noir',
};

/** The frame at the playhead, or the middle of the edit when that is the first frame, which is often black. */
function getSamplePositionMs({ preview, recipe$ }: EditorStore): number {
  const recipe = recipe$.peek();
  return Math.round(
    preview.positionMs$.peek() || mapOutputToSourceMs(recipe, getOutputDurationMs(recipe) / 2),
  );
}

export function FilterTool({ editor }: { editor: EditorStore }): ReactNode {
  const selectedFilter = useSelector(() => editor.recipe$.get().filter);
  const [positionMs] = useState(() => getSamplePositionMs(editor));

  return (
    <TileRow label="Filter" selectedIndex={CHOICES.indexOf(selectedFilter)}>
      {CHOICES.map((filter) => (
        <ToolTile
          key={filter ?? 'none'}
          role="radio"
          label={filter ? LABELS[filter] : 'None'}
          isSelected={filter === selectedFilter}
          onPress={() => editor.applyChange({ filter })}
          style={styles.tile}
        >
          <VideoThumbnail
            video={editor.video}
            options={{
              positionMs,
              maxSizePx: THUMBNAIL_SIZE_PX,
              colorMatrix: getColorMatrix({ filter, brightness: 0, contrast: 0, saturation: 0 }),
              sourceUri: editor.source.uri,
            }}
            style={styles.thumbnail}
          />
        </ToolTile>
      ))}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_WIDTH },
  thumbnail: { width: TILE_WIDTH, height: TILE_HEIGHT, borderWidth: 0 },
});
