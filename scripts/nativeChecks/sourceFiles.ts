import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MODULE_DIRECTORY = 'modules/offcut-media';
export const KOTLIN_DIRECTORY = `${MODULE_DIRECTORY}/android/src`;
export const SWIFT_DIRECTORY = `${MODULE_DIRECTORY}/ios`;

export interface SourceFile {
  filePath: string;
  text: string;
}

export function readSourceFiles(directory: string, extension: string): SourceFile[] {
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => path.join(directory, relativePath))
    .sort();
  if (filePaths.length === 0) {
    throw new Error(`directory=${directory} has no file with extension=${extension}`);
  }
  return filePaths.map((filePath) => ({ filePath, text: readFileSync(filePath, 'utf8') }));
}
