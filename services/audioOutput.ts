/** Declared in `lib/`, because the sync controller consumes them. */
export type { AudioGraph, AudioOutput, PcmQueueOptions } from '@/lib/audio/graphTypes';
