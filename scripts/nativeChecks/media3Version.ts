import { readFileSync } from 'node:fs';

import { MODULE_DIRECTORY } from './sourceFiles';

function readMedia3Version(packageDirectory: string): string | undefined {
  return /media3Version = ['"](.+)['"]/i.exec(
    readFileSync(`${packageDirectory}/android/build.gradle`, 'utf8'),
  )?.[1];
}

/** Gradle would resolve a mismatch silently, and the app would crash on a missing method. */
export function findMedia3VersionProblems(): string[] {
  const version = readMedia3Version(MODULE_DIRECTORY);
  const expectedVersion = readMedia3Version('node_modules/expo-video');
  return version !== undefined && version === expectedVersion
    ? []
    : [`media3Version=${version} in build.gradle differs from expo-video's ${expectedVersion}`];
}
