/** Declared in `lib/`, because the sync controller and the loudness measurement consume them. */
export type { AudioDecoder, LevelRequest, PcmRequest, PcmStream } from '@/lib/audio/types';
