import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

const MAX_OUTPUT_BYTES = 256_000_000;

/** Returns the standard output. Throws, with all the output, when the command is missing or fails. */
export function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnSyncOptions = {},
): string {
  const { error, status, stdout, stderr } = spawnSync(command, commandArguments, {
    ...options,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (error && 'code' in error && error.code === 'ENOENT') {
    throw new Error(`${command} is not on PATH. The README lists the tools that the checks need.`);
  }
  if (status !== 0) {
    throw new Error(`${command} exited with status=${status}\n${stdout}${stderr}`, { cause: error });
  }
  return stdout;
}
