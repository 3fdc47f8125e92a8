import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from '../runCommand';
import { createAudioCases } from './audioCases';
import { findMismatch } from './processingCase';
import { KOTLIN_DIRECTORY } from './sourceFiles';
import { createVideoCases } from './videoCases';

const SOURCE_DIRECTORIES = [
  `${KOTLIN_DIRECTORY}/main/java/app/offcut/media/processing`,
  `${KOTLIN_DIRECTORY}/jvmCheck`,
];
const JAR_PATH = '.cache/nativeChecks/processing.jar';
/** The version that React Native's Gradle build uses. */
const KOTLIN_LANGUAGE_VERSION = '2.1';

/** Compiles the Kotlin that has no Android import, and compares its results with TypeScript's on the JVM. */
export function findKotlinProcessingProblems(): string[] {
  mkdirSync(path.dirname(JAR_PATH), { recursive: true });
  const versionFlags = [
    '-language-version',
    KOTLIN_LANGUAGE_VERSION,
    '-api-version',
    KOTLIN_LANGUAGE_VERSION,
  ];
  runCommand('kotlinc', [...SOURCE_DIRECTORIES, ...versionFlags, '-include-runtime', '-d', JAR_PATH]);

  const cases = [...createAudioCases(), ...createVideoCases()];
  const input = cases
    .map(({ operation, inputs }) => [operation, ...inputs.map((numbers) => numbers.join(' '))].join(';'))
    .join('\n');
  const outputLines = runCommand('java', ['-jar', JAR_PATH], { input }).split(/\r?\n/);

  return cases.flatMap((processingCase, index) =>
    findMismatch(processingCase, outputLines[index].split(' ').filter(Boolean).map(Number)),
  );
}
