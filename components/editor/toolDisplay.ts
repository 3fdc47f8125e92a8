import type { IconName } from '@/components/ui/Icon';
import type { Tool } from '@/lib/editor/tools';

export const TOOL_DISPLAY: Record<Tool, { label: string; icon: IconName }> = {
  trim: { label: 'Trim', icon: 'content-cut' },
  crop: { label: 'Crop', icon: 'crop' },
  rotate: { label: 'Rotate', icon: 'rotate-right' },
  aspect: { label: 'Aspect', icon: 'aspect-ratio' },
  filter: { label: 'Filter', icon: 'image-filter-vintage' },
  adjust: { label: 'Adjust', icon: 'brightness-6' },
  speed: { label: 'Speed', icon: 'speedometer' },
  reverse: { label: 'Reverse', icon: 'rewind' },
  audio: { label: 'Audio', icon: 'volume-high' },
  compress: { label: 'Compress', icon: 'arrow-collapse' },
};
