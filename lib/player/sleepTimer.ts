import { clamp } from '@/utils/math';

export const SLEEP_MINUTE_CHOICES = [15, 30, 45, 60] as const;
export const SLEEP_EXTENSION_MINUTES = 15;
const FADE_DURATION_MS = 10_000;

export type SleepChoice = (typeof SLEEP_MINUTE_CHOICES)[number] | 'endOfVideo';

export function getFadeGain(remainingMs: number): number {
  return clamp(remainingMs / FADE_DURATION_MS, 0, 1);
}
