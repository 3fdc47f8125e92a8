import type { ReactNode } from 'react';

import { PLAIN_STYLE } from '@/lib/subtitles/cues';

import { OutlinedText } from './OutlinedText';

/** A sample line that looks as subtitles do. */
export function SubtitleText({ text }: { text: string }): ReactNode {
  return <OutlinedText spans={[{ ...PLAIN_STYLE, text }]} />;
}
