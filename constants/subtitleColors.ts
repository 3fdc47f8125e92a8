/** Light colours only, since the outline is black. */
export const SUBTITLE_COLORS = [
  { name: 'White', color: '#FFFFFF' },
  { name: 'Yellow', color: '#FFE14D' },
  { name: 'Cyan', color: '#7DEEFF' },
  { name: 'Green', color: '#8CFFB0' },
] as const;
