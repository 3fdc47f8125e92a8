import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { ExportError } from '@/lib/errors';
import { throwIfCancelled } from '@/lib/export/cancellation';

const MAX_ERROR_LENGTH = 1_000;
const PROGRESS_PATTERN = /^out_time_us=(\d+)$/;

export interface Workspace {
  /** ffmpeg's working directory, so that filters name their files with no escaping. */
  directory: string;
  signal: AbortSignal;
}

/** Settles only after the process has exited, so the caller can then delete its files. */
export async function runFfmpeg(
  args: string[],
  { directory, signal }: Workspace,
  onOutputTimeMs?: (timeMs: number) => void,
): Promise<void> {
  throwIfCancelled(signal);
  const commonArgs = ['-nostdin', '-v', 'error', '-y', '-progress', 'pipe:1', '-stats_period', '0.2'];
  const ffmpeg = spawn('ffmpeg', [...commonArgs, ...args], { cwd: directory });
  const killProcess = (): boolean => ffmpeg.kill('SIGKILL');
  signal.addEventListener('abort', killProcess);

  let errorText = '';
  ffmpeg.stderr.on('data', (text: Buffer) => (errorText = (errorText + text).slice(-MAX_ERROR_LENGTH)));
  createInterface(ffmpeg.stdout).on('line', (line) => {
    const match = PROGRESS_PATTERN.exec(line);
    if (match) onOutputTimeMs?.(Number(match[1]) / 1000);
  });

  const [exitCode] = await once(ffmpeg, 'close').finally(() =>
    signal.removeEventListener('abort', killProcess),
  );
  throwIfCancelled(signal);
  if (exitCode !== 0) throw new Error(`ffmpeg ended with exitCode=${exitCode}: ${errorText.trim()}`);
}

export function toExportError(error: Error): ExportError {
  const isDiskFull = /no space left on device/i.test(error.message);
  return new ExportError(isDiskFull ? 'insufficient_storage' : 'encoder_failure', error.message, {
    cause: error,
  });
}
