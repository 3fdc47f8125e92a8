import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { CACHE_DIRECTORY } from '@/dev/directories';

import { SAMPLES } from './catalog';
import { encodeSample } from './encodeSample';

const SAMPLE_DIRECTORY = path.join(CACHE_DIRECTORY, 'samples');
/** Renamed into place when complete, so an interrupted run leaves no half library. */
const STAGING_DIRECTORY = path.join(CACHE_DIRECTORY, 'samples-staging');
const MAX_WORKER_COUNT = 4;

async function generateSamples(): Promise<void> {
  const outputDirectory = path.join(STAGING_DIRECTORY, 'library');
  const queue = SAMPLES.entries();
  const startMs = Date.now();
  let finishedCount = 0;

  async function runWorker(): Promise<void> {
    for (const [index, sample] of queue) {
      await encodeSample(sample, outputDirectory, path.join(STAGING_DIRECTORY, String(index)));
      finishedCount += 1;
      console.log(`${String(finishedCount).padStart(4)}/${SAMPLES.length}  ${sample.relativePath}`);
    }
  }

  console.log('Generating the sample videos (first run only)');
  await rm(STAGING_DIRECTORY, { recursive: true, force: true });
  await Promise.all(Array.from({ length: Math.min(availableParallelism(), MAX_WORKER_COUNT) }, runWorker));
  await rename(outputDirectory, SAMPLE_DIRECTORY);
  await rm(STAGING_DIRECTORY, { recursive: true });
  console.log(`Generated in ${((Date.now() - startMs) / 1000).toFixed(1)} s`);
}

/** Resolves with the sample library's directory, which it generates when that is missing. */
export async function ensureSamples(): Promise<string> {
  if (!existsSync(SAMPLE_DIRECTORY)) await generateSamples();
  return SAMPLE_DIRECTORY;
}
