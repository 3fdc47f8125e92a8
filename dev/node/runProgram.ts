import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 64_000_000;

/** Runs ffmpeg or ffprobe with no shell and resolves with its standard output. Rejects on a non-zero status. */
export async function runProgram(program: 'ffmpeg' | 'ffprobe', args: string[]): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(program, ['-v', 'error', ...args], {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}
