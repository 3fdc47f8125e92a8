import { copyChunk, createSilence, sliceChunk } from '@/lib/audio/pcm';
import type { PcmChunk } from '@/lib/audio/types';

const HOP_FRAMES = 720;
const SEARCH_RADIUS_FRAMES = 240;
const CORRELATION_STRIDE = 4;

/** The start near `nominalFrame` whose waveform best matches the one at `continuationFrame`. */
function findBestFrame(samples: Float32Array, nominalFrame: number, continuationFrame: number): number {
  let bestFrame = nominalFrame;
  let bestCorrelation = 0;
  const lastFrame = nominalFrame + SEARCH_RADIUS_FRAMES;
  for (let frame = Math.max(nominalFrame - SEARCH_RADIUS_FRAMES, 0); frame <= lastFrame; frame += 1) {
    let correlation = 0;
    for (let offset = 0; offset < HOP_FRAMES; offset += CORRELATION_STRIDE) {
      correlation += samples[frame + offset] * samples[continuationFrame + offset];
    }
    if (correlation > bestCorrelation) [bestFrame, bestCorrelation] = [frame, correlation];
  }
  return bestFrame;
}

/**
 * Changes the speed of consecutive chunks and keeps their pitch, by waveform-similarity overlap-add. It stands in
 * for the pitch correction that only the phone's queue source has.
 */
export function createTimeStretcher(speed: number): (chunk: PcmChunk) => PcmChunk {
  let input = createSilence(0);
  let nominalFrame = 0;
  let continuationFrame = 0;

  return (chunk) => {
    const previousInput = input;
    input = createSilence(previousInput.left.length + chunk.left.length);
    copyChunk(previousInput, input, 0);
    copyChunk(chunk, input, previousInput.left.length);

    const lastNominalFrame = input.left.length - SEARCH_RADIUS_FRAMES - 2 * HOP_FRAMES;
    const hopCount = Math.max(Math.ceil((lastNominalFrame - nominalFrame) / (HOP_FRAMES * speed)), 0);
    const output = createSilence(hopCount * HOP_FRAMES);
    for (let hopIndex = 0; hopIndex < hopCount; hopIndex += 1) {
      const frame = findBestFrame(input.left, Math.round(nominalFrame), continuationFrame);
      for (const channel of ['left', 'right'] as const) {
        for (let offset = 0; offset < HOP_FRAMES; offset += 1) {
          const ratio = offset / HOP_FRAMES;
          output[channel][hopIndex * HOP_FRAMES + offset] =
            input[channel][continuationFrame + offset] * (1 - ratio) + input[channel][frame + offset] * ratio;
        }
      }
      continuationFrame = frame + HOP_FRAMES;
      nominalFrame += HOP_FRAMES * speed;
    }

    const consumedFrames = Math.max(
      Math.min(continuationFrame, Math.floor(nominalFrame) - SEARCH_RADIUS_FRAMES),
      0,
    );
    input = sliceChunk(input, consumedFrames);
    nominalFrame -= consumedFrames;
    continuationFrame -= consumedFrames;
    return output;
  };
}
