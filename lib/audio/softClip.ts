/** The curve's input range of ±1 stands for this amplitude, since a WaveShaper clamps anything beyond it. */
export const SOFT_CLIP_INPUT_RANGE = 4;

const KNEE_AMPLITUDE = 0.6875;
/** Leaves room for the overshoot that AAC encoding adds to a flattened peak. */
const CEILING_AMPLITUDE = 0.92;
const CURVE_POINT_COUNT = 257;

/** Linear up to the knee. Above it the slope falls smoothly, and the output never reaches the ceiling. */
function compressAmplitude(amplitude: number): number {
  if (amplitude <= KNEE_AMPLITUDE) return amplitude;
  const excess = (amplitude - KNEE_AMPLITUDE) / (CEILING_AMPLITUDE - KNEE_AMPLITUDE);
  return KNEE_AMPLITUDE + ((CEILING_AMPLITUDE - KNEE_AMPLITUDE) * excess) / (1 + excess);
}

export const SOFT_CLIP_CURVE = Array.from({ length: CURVE_POINT_COUNT }, (_, index) => {
  const sample = ((2 * index) / (CURVE_POINT_COUNT - 1) - 1) * SOFT_CLIP_INPUT_RANGE;
  return Math.sign(sample) * compressAmplitude(Math.abs(sample));
});
