import { type ReactNode, useEffect, useId, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorMatrix } from '@/lib/export/types';
import type { VideoViewProps } from '@/services/videoPlayer';

import type { BrowserPlayer } from './videoPlayer';

/** feColorMatrix takes 4 × 5 values, with alpha as the fourth row and column. */
function formatFilterValues(colorMatrix: ColorMatrix): string {
  const rows = [0, 4, 8].map((start) => [...colorMatrix.slice(start, start + 3), 0, colorMatrix[start + 3]]);
  return [...rows.flat(), 0, 0, 0, 1, 0].join(' ');
}

export function VideoView({ player, style, colorMatrix }: VideoViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const filterId = useId();

  useEffect(() => {
    const { element } = player as BrowserPlayer;
    containerRef.current?.append(element);
    return () => element.remove();
  }, [player]);

  return (
    <View style={[styles.view, style]}>
      <div
        ref={containerRef}
        style={{ position: 'absolute', inset: 0, filter: colorMatrix && `url(#${filterId})` }}
      />
      {colorMatrix && (
        <svg width={0} height={0} aria-hidden>
          <filter id={filterId} colorInterpolationFilters="sRGB" x={0} y={0} width={1} height={1}>
            <feColorMatrix values={formatFilterValues(colorMatrix)} />
          </filter>
        </svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { pointerEvents: 'none' },
});
