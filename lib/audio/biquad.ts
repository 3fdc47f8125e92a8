import { type BiquadCoefficients, SAMPLE_RATE_HZ } from './types';

/** The arguments of a Web Audio `BiquadFilterNode`. Shelves have slope 1 and ignore `q`. */
export interface FilterDesign {
  type: 'lowshelf' | 'peaking' | 'highshelf';
  frequencyHz: number;
  q: number;
  gainDb: number;
}

function getAngularFrequency(frequencyHz: number): number {
  return (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
}

/** The Audio EQ Cookbook's formulas, which `BiquadFilterNode` also uses. */
export function designBiquad({ type, frequencyHz, q, gainDb }: FilterDesign): BiquadCoefficients {
  const amplitude = 10 ** (gainDb / 40);
  const sine = Math.sin(getAngularFrequency(frequencyHz));
  const cosine = Math.cos(getAngularFrequency(frequencyHz));

  if (type === 'peaking') {
    const alpha = sine / (2 * q);
    const a0 = 1 + alpha / amplitude;
    return {
      b0: (1 + alpha * amplitude) / a0,
      b1: (-2 * cosine) / a0,
      b2: (1 - alpha * amplitude) / a0,
      a1: (-2 * cosine) / a0,
      a2: (1 - alpha / amplitude) / a0,
    };
  }

  // A high shelf is a low shelf with the frequency axis mirrored, which negates the cosine and the odd terms.
  const sign = type === 'lowshelf' ? 1 : -1;
  const sum = amplitude + 1;
  const difference = amplitude - 1;
  const shelfCosine = sign * cosine;
  const beta = Math.sqrt(2 * amplitude) * sine;
  const a0 = sum + difference * shelfCosine + beta;
  return {
    b0: (amplitude * (sum - difference * shelfCosine + beta)) / a0,
    b1: (2 * sign * amplitude * (difference - sum * shelfCosine)) / a0,
    b2: (amplitude * (sum - difference * shelfCosine - beta)) / a0,
    a1: (-2 * sign * (difference + sum * shelfCosine)) / a0,
    a2: (sum + difference * shelfCosine - beta) / a0,
  };
}

/** |c0 + c1·z⁻¹ + c2·z⁻²|² in terms of phi = sin²(ω/2), which stays precise at low frequencies. */
function getSquaredMagnitude(c0: number, c1: number, c2: number, phi: number): number {
  return (c0 + c1 + c2) ** 2 - 4 * (c0 * c1 + 4 * c0 * c2 + c1 * c2) * phi + 16 * c0 * c2 * phi * phi;
}

/** The magnitude response of `biquads` in series. */
export function getResponseDb(biquads: BiquadCoefficients[], frequencyHz: number): number {
  const phi = Math.sin(getAngularFrequency(frequencyHz) / 2) ** 2;
  let powerGain = 1;
  for (const { b0, b1, b2, a1, a2 } of biquads) {
    powerGain *= getSquaredMagnitude(b0, b1, b2, phi) / getSquaredMagnitude(1, a1, a2, phi);
  }
  return 10 * Math.log10(powerGain);
}
