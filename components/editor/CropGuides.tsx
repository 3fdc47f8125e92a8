import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { borderWidths, radii, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { CropRect } from '@/lib/editor/recipe';
import type { Size } from '@/lib/media/types';

const HANDLE_LENGTH = 20;
const HANDLE_THICKNESS = 5;
const GRID_OPACITY = 0.55;
const LABEL_WIDTH = 140;
const LABEL_HEIGHT = 20;
/** A lower frame has its size label below it, where the label hides nothing that is kept. */
const MIN_LABELLED_HEIGHT = 72;

function getGridPath({ x, y, w, h }: CropRect): string {
  return [1 / 3, 2 / 3].map((ratio) => `M${x + w * ratio} ${y}v${h}M${x} ${y + h * ratio}h${w}`).join('');
}

function getHandlesPath({ x, y, w, h }: CropRect): string {
  const length = Math.min(HANDLE_LENGTH, w / 4, h / 4);
  return [
    `M${x} ${y + length}V${y}h${length}`,
    `M${x + w - length} ${y}H${x + w}v${length}`,
    `M${x + w} ${y + h - length}V${y + h}h${-length}`,
    `M${x + length} ${y + h}H${x}v${-length}`,
    ...[y, y + h].map((edgeY) => `M${x + (w - length) / 2} ${edgeY}h${length}`),
    ...[x, x + w].map((edgeX) => `M${edgeX} ${y + (h - length) / 2}v${length}`),
  ].join('');
}

interface CropGuidesProps {
  pictureSize: Size;
  /** In points from the picture's top-left corner. */
  rect: CropRect;
  sizeText: string;
}

/** The dimmed outside, the thirds grid, the handles and the pixel size. */
export function CropGuides({ pictureSize, rect, sizeText }: CropGuidesProps): ReactNode {
  const colors = useColors();
  const { width, height } = pictureSize;
  const { x, y, w, h } = rect;
  const framePath = `M${x} ${y}h${w}v${h}h${-w}z`;
  const svgSize = { width: width + 2 * HANDLE_THICKNESS, height: height + 2 * HANDLE_THICKNESS };
  const labelTop = h < MIN_LABELLED_HEIGHT ? y + h + spacing.xs : y + h - LABEL_HEIGHT - spacing.sm;

  return (
    <View style={[styles.guides, pictureSize]}>
      <Svg
        {...svgSize}
        viewBox={`${-HANDLE_THICKNESS} ${-HANDLE_THICKNESS} ${svgSize.width} ${svgSize.height}`}
        style={styles.drawing}
      >
        <Path d={`M0 0H${width}V${height}H0z${framePath}`} fill={colors.backdrop} fillRule="evenodd" />
        <Path d={getGridPath(rect)} stroke={colors.onPrimary} strokeOpacity={GRID_OPACITY} fill="none" />
        <Path d={framePath} stroke={colors.onPrimary} strokeWidth={borderWidths.control} fill="none" />
        <Path d={getHandlesPath(rect)} stroke={colors.accent} strokeWidth={HANDLE_THICKNESS} fill="none" />
      </Svg>
      <View style={[styles.labelArea, { left: x + (w - LABEL_WIDTH) / 2, top: labelTop }]}>
        <Text variant="caption" isTabular style={[styles.label, { backgroundColor: colors.overlay }]}>
          {sizeText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guides: { pointerEvents: 'none' },
  drawing: { position: 'absolute', left: -HANDLE_THICKNESS, top: -HANDLE_THICKNESS },
  labelArea: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
  label: { paddingHorizontal: 6, paddingVertical: 3, borderRadius: radii.tag },
});
