import debounce from 'lodash.debounce';

import { isEqualizerAudible } from '@/lib/audio/equalizerSettings';
import { measureNormalizeGain, type NormalizeOptions } from '@/lib/audio/normalize';
import { getKeptSegments } from '@/lib/editor/timeMapping';
import type { AudioDecoder } from '@/services/audioDecoder';
import { createState, type ReadonlyState } from '@/stores/state';

/** Waits for a drag on the trim or the equalizer to settle. */
const MEASURE_DEBOUNCE_MS = 300;

export type NormalizationStatus = 'off' | 'measuring' | 'ready' | 'failed';

type NormalizeInput = Pick<NormalizeOptions, 'uri' | 'track' | 'recipe'>;

/** The normalize gain for the preview. An export measures again, with the same function. */
export interface Normalization {
  status$: ReadonlyState<NormalizationStatus>;
  /** From 0 to 1, while measuring. */
  progress$: ReadonlyState<number>;
  /** Keeps its previous value during a measurement. */
  gain$: ReadonlyState<number>;
  /** Null turns normalization off. */
  setInput(input: NormalizeInput | null): void;
}

function getInputKey({ track, recipe }: NormalizeInput): string {
  return JSON.stringify([track.index, getKeptSegments(recipe), isEqualizerAudible(recipe.eq) && recipe.eq]);
}

export function createNormalization(audioDecoder: AudioDecoder): Normalization {
  const status$ = createState<NormalizationStatus>('off');
  const progress$ = createState(0);
  const gain$ = createState(1);
  const gainsByKey = new Map<string, number>();
  let currentKey: string | null = null;
  let abortController: AbortController | null = null;

  function publishResult(status: NormalizationStatus, gain: number): void {
    gain$.set(gain);
    status$.set(status);
  }

  const measureGain = debounce(async (input: NormalizeInput) => {
    abortController = new AbortController();
    const { signal } = abortController;
    try {
      const gain = await measureNormalizeGain((request) => audioDecoder.measureLevels(request), {
        ...input,
        signal,
        onProgress: (progress) => !signal.aborted && progress$.set(progress),
      });
      gainsByKey.set(getInputKey(input), gain);
      if (!signal.aborted) publishResult('ready', gain);
    } catch {
      if (!signal.aborted) publishResult('failed', 1);
    }
  }, MEASURE_DEBOUNCE_MS);

  return {
    status$,
    progress$,
    gain$,
    setInput(input) {
      const key = input && getInputKey(input);
      if (key === currentKey) return;
      currentKey = key;
      measureGain.cancel();
      abortController?.abort();
      if (!input) return publishResult('off', 1);

      const cachedGain = gainsByKey.get(getInputKey(input));
      if (cachedGain !== undefined) return publishResult('ready', cachedGain);
      progress$.set(0);
      status$.set('measuring');
      void measureGain(input);
    },
  };
}
