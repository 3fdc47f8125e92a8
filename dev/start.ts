import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import { startPreview } from './preview';
import { ensureSamples } from './samples/generate';

const DEFAULT_PORT = 8081;
const PARENT_POLL_INTERVAL_MS = 500;

function assertFfmpeg(): void {
  if (['ffmpeg', 'ffprobe'].some((program) => spawnSync(program, ['-version']).error)) {
    throw new Error('The preview needs ffmpeg and ffprobe on PATH: install ffmpeg and run this again.');
  }
}

function getPort(): number {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port)) throw new Error(`PORT=${process.env.PORT} is not a port number.`);
  return port;
}

async function getMediaDirectory(): Promise<string> {
  const directory = process.env.MEDIA_DIRECTORY;
  if (!directory) return ensureSamples();
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`MEDIA_DIRECTORY=${directory} is not a directory.`);
  }
  return path.resolve(directory);
}

/** npm passes a signal only to the shell that runs the script, and that shell exits without passing it on. */
function exitWithParentProcess(): void {
  const parentId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentId) process.kill(process.pid, 'SIGTERM');
  }, PARENT_POLL_INTERVAL_MS).unref();
}

async function main(): Promise<void> {
  if (process.env.npm_lifecycle_event) exitWithParentProcess();
  assertFfmpeg();
  const port = getPort();
  const mediaDirectory = await getMediaDirectory();
  const preview = await startPreview({ port, mediaDirectory, isInteractive: true });

  preview.metroProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, preview.stop);
  process.on('exit', () => preview.metroProcess.kill());
  console.log(`\nOffcut is at ${preview.url}, with the videos in ${mediaDirectory}.`);
  console.log('The first page load builds the bundle, which takes about a minute.\n');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
