import { designBiquad, type FilterDesign, getResponseDb } from './biquad';
import type { EqualizerGains } from './equalizerSettings';
import type { BiquadCoefficients } from './types';

export const BAND_FREQUENCIES_HZ = [31.25, 62.5, 125, 250, 500, 1_000, 2_000, 4_000, 8_000, 16_000];

const BASS_FREQUENCY_HZ = 200;
const TREBLE_FREQUENCY_HZ = 4_000;
/** A bandwidth of one octave. */
const BAND_Q = Math.SQRT2;
const SOLVER_ITERATION_COUNT = 6;
const CURVE_POINTS_PER_OCTAVE = 10;

/** Twelve points an octave, from 7.8 Hz to 22.6 kHz. Every band frequency is one of them. */
const HEADROOM_FREQUENCIES_HZ = Array.from(
  { length: 139 },
  (_, index) => BAND_FREQUENCIES_HZ[0] * 2 ** (index / 12 - 2),
);

/**
 * Adjacent filters overlap, so ten filters at +12 dB would sum to +18 dB. Gauss-Seidel iteration finds the
 * filter gains whose combined response equals `bandsDb` at every band frequency.
 */
function designBands(bandsDb: number[]): FilterDesign[] {
  const filters = BAND_FREQUENCIES_HZ.map((frequencyHz, index): FilterDesign => ({
    type: 'peaking',
    frequencyHz,
    q: BAND_Q,
    gainDb: bandsDb[index],
  }));
  if (bandsDb.every((gainDb) => gainDb === 0)) return filters;

  const biquads = filters.map(designBiquad);
  for (let iteration = 0; iteration < SOLVER_ITERATION_COUNT; iteration += 1) {
    filters.forEach((filter, index) => {
      filter.gainDb += bandsDb[index] - getResponseDb(biquads, filter.frequencyHz);
      biquads[index] = designBiquad(filter);
    });
  }
  return filters;
}

/** Always the same twelve filters in the same order. Only their gains vary. */
export function designEqualizer({ bandsDb, bassDb, trebleDb }: EqualizerGains): FilterDesign[] {
  return [
    ...designBands(bandsDb),
    { type: 'lowshelf', frequencyHz: BASS_FREQUENCY_HZ, q: 1, gainDb: bassDb },
    { type: 'highshelf', frequencyHz: TREBLE_FREQUENCY_HZ, q: 1, gainDb: trebleDb },
  ];
}

/** Leaves out the filters that change nothing. */
export function designBiquads(filters: FilterDesign[]): BiquadCoefficients[] {
  return filters.filter(({ gainDb }) => gainDb !== 0).map(designBiquad);
}

/** The attenuation that keeps every frequency at or below its original level. */
export function getHeadroomDb(biquads: BiquadCoefficients[]): number {
  return Math.max(0, ...HEADROOM_FREQUENCIES_HZ.map((frequencyHz) => getResponseDb(biquads, frequencyHz)));
}

/** The response before headroom, evenly spaced in pitch from half an octave below the bands to half above. */
export function getResponseCurveDb(gains: EqualizerGains): number[] {
  const biquads = designBiquads(designEqualizer(gains));
  return Array.from({ length: BAND_FREQUENCIES_HZ.length * CURVE_POINTS_PER_OCTAVE + 1 }, (_, index) =>
    getResponseDb(biquads, BAND_FREQUENCIES_HZ[0] * 2 ** (index / CURVE_POINTS_PER_OCTAVE - 0.5)),
  );
}
