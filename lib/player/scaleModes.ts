import type { ScaleMode } from '@/lib/settings/preferences';

export const SCALE_MODES: readonly ScaleMode[] = ['fit', 'fill', 'stretch', 'original'];

export const SCALE_MODE_LABELS: Record<ScaleMode, string> = {
  fit: 'Fit',
  fill: 'Fill',
  stretch: 'Stretch',
  original: '100%',
};

export function getNextScaleMode(scaleMode: ScaleMode): ScaleMode {
  return SCALE_MODES[(SCALE_MODES.indexOf(scaleMode) + 1) % SCALE_MODES.length];
}
