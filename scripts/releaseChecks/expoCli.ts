import path from 'node:path';

import { runCommand } from '../runCommand';

export const OUTPUT_DIRECTORY = path.resolve('.cache/releaseChecks');

/** Runs one of the `expo` package's executables, with no network access. */
export function runExpo(executable: 'cli' | 'autolinking', commandArguments: string[], cwd?: string): string {
  return runCommand(
    process.execPath,
    [path.resolve('node_modules/expo/bin', executable), ...commandArguments],
    {
      cwd,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

export function readJsonOutput<Result>(
  executable: 'cli' | 'autolinking',
  commandArguments: string[],
): Result {
  return JSON.parse(runExpo(executable, [...commandArguments, '--json'])) as Result;
}
