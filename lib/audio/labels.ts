import { formatSigned } from '@/utils/format';

import { type EqualizerSettings, PRESET_LABELS } from './equalizerSettings';

/** `120%`. */
export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

/** `+120 ms` or `−1.25 s`. */
export function formatDelay(delayMs: number): string {
  return Math.abs(delayMs) < 1000 ? `${formatSigned(delayMs)} ms` : `${formatSigned(delayMs / 1000, 2)} s`;
}

/** `3.5 s`. */
export function formatFade(durationMs: number): string {
  return durationMs === 0 ? 'Off' : `${(durationMs / 1000).toFixed(1)} s`;
}

/** `+4 dB`. */
export function formatGain(gainDb: number): string {
  return `${formatSigned(gainDb)} dB`;
}

/** `62` or `16k`. */
export function formatBandFrequency(frequencyHz: number): string {
  return frequencyHz < 1000 ? `${Math.floor(frequencyHz)}` : `${frequencyHz / 1000}k`;
}

/** `62 Hz` or `16 kHz`. */
export function formatFrequency(frequencyHz: number): string {
  return frequencyHz < 1000 ? `${Math.floor(frequencyHz)} Hz` : `${frequencyHz / 1000} kHz`;
}

/** The preset's name, or null while the equalizer is off. */
export function formatEqualizer(settings: EqualizerSettings | undefined): string | null {
  return settings?.enabled ? PRESET_LABELS[settings.preset] : null;
}
