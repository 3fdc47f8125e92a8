/** Declared in `lib/`, because the sync controller consumes them. */
export type { AudioGraph, AudioOutput, PcmQueue, PcmQueueOptions } from '@/lib/audio/graphTypes';
