import type { ByteSource, TimeRange } from '../types';

export async function snapToKeyframes(source: ByteSource, range: TimeRange): Promise<TimeRange> {
  return range;
}
