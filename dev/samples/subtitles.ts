export interface SampleSubtitles {
  /** ISO 639-2 for an embedded track. A sidecar file has it in its name. */
  language: string;
  /** Repeated in order until the video ends. */
  lines: string[];
}

const FIRST_CUE_MS = 500;
const CUE_INTERVAL_MS = 4_000;
const CUE_DURATION_MS = 3_700;

export const LIGHTHOUSE_ENGLISH: SampleSubtitles = {
  language: 'eng',
  lines: [
    'Every evening, I climb the ninety steps.',
    'The lamp is older than I am,\nand far more reliable.',
    'Tonight there is one boat still out.',
    '<i>Hold your course, little one.</i>',
    '- Can you see the harbour?\n- I can see your light.',
    'Then you are nearly home.',
  ],
};

export const LIGHTHOUSE_SPANISH: SampleSubtitles = {
  language: 'spa',
  lines: [
    'Cada tarde subo los noventa escalones.',
    'La lámpara es más vieja que yo,\ny mucho más fiable.',
    'Esta noche aún queda un barco en el mar.',
    '<i>Mantén el rumbo, pequeño.</i>',
    '- ¿Ves el puerto?\n- Veo tu luz.',
    'Entonces ya casi estás en casa.',
  ],
};

export const TRAIN_ENGLISH: SampleSubtitles = {
  language: 'en',
  lines: [
    'Good evening, and welcome aboard.',
    'We are crossing the high viaduct,\nsixty metres above the valley.',
    'On your left, the northern lights.',
    'The dining car stays open until midnight.',
    'We will reach the coast at sunrise.',
  ],
};

function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 23).replace('.', ',');
}

export function formatSrt({ lines }: SampleSubtitles, durationS: number): string {
  const cueCount = Math.floor((durationS * 1000 - FIRST_CUE_MS) / CUE_INTERVAL_MS);
  return Array.from({ length: cueCount }, (_, index) => {
    const startMs = FIRST_CUE_MS + index * CUE_INTERVAL_MS;
    const timing = `${formatTimestamp(startMs)} --> ${formatTimestamp(startMs + CUE_DURATION_MS)}`;
    return `${index + 1}\n${timing}\n${lines[index % lines.length]}\n\n`;
  }).join('');
}
