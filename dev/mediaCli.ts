import { constants, existsSync } from 'node:fs';
import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import * as v from 'valibot';

import { selectAspect } from '@/lib/editor/crop';
import { createDefaultRecipe, recipeSchema, type Recipe } from '@/lib/editor/recipe';
import { CodedError, ExportError } from '@/lib/errors';
import { findLosslessBlocker } from '@/lib/export/lossless';
import { probeMedia } from '@/lib/media/probe';
import type { ByteSource, MediaInfo } from '@/lib/media/types';
import { readSubtitleCues } from '@/lib/subtitles/readCues';
import { createExporter } from '@/services/createExporter';
import { openByteSource, type FileSystemService } from '@/services/fileSystem';

import { createExportServices } from './node/exportServices';
import { createNodeFileSystem } from './node/fileSystem';

const USAGE = `Usage: npm run -s media -- probe INPUT_FILE
       npm run -s media -- extract-subtitles INPUT_FILE [TRACK_INDEX]
       npm run -s media -- export INPUT_FILE RECIPE_FILE OUTPUT_FILE`;

const recipeFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.check((json) => !Array.isArray(json), 'Expected an object'),
  v.partial(v.strictObject(recipeSchema.entries)),
);

/** npm runs scripts in the project's root, and passes the caller's directory as `INIT_CWD`. */
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

function getFileUri(filePath: string): string {
  return pathToFileURL(resolvePath(filePath)).href;
}

async function extractSubtitles(source: ByteSource, trackIndex = '0'): Promise<object> {
  if (!/^\d+$/.test(trackIndex)) throw new Error(`TRACK_INDEX=${trackIndex} is not a non-negative integer`);
  const cues = await readSubtitleCues(source, Number(trackIndex));
  return cues.map(({ startMs, endMs, text }) => ({ startMs, endMs, text }));
}

async function readRecipe(recipePath: string, mediaInfo: MediaInfo): Promise<Recipe> {
  const result = v.safeParse(recipeFileSchema, await readFile(resolvePath(recipePath), 'utf8'));
  if (!result.success) {
    const reason = v.summarize(result.issues);
    throw new ExportError('invalid_recipe', `RECIPE_FILE=${recipePath} is not a recipe:\n${reason}`);
  }
  const { aspect, ...recipe } = { ...createDefaultRecipe(mediaInfo), ...result.output };
  // As in the editor, an aspect preset takes effect through the crop that it selects.
  return { ...recipe, ...(aspect && !recipe.crop ? selectAspect(recipe, aspect, mediaInfo) : { aspect }) };
}

async function exportFile(
  fileSystem: FileSystemService,
  [inputPath, recipePath, outputPath]: string[],
): Promise<object> {
  if (existsSync(resolvePath(outputPath))) throw new Error(`OUTPUT_FILE=${outputPath} already exists`);
  if (!existsSync(path.dirname(resolvePath(outputPath)))) {
    throw new Error(`The directory of OUTPUT_FILE=${outputPath} does not exist`);
  }
  const sourceUri = getFileUri(inputPath);
  const mediaInfo = await probeMedia(await openByteSource(fileSystem, sourceUri));
  const recipe = await readRecipe(recipePath, mediaInfo);
  const blocker = recipe.isLossless && findLosslessBlocker(recipe, mediaInfo);
  if (blocker) console.error(`Transcoding although isLossless=true: ${blocker}`);

  const exporter = createExporter(createExportServices(fileSystem));
  for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, exporter.cancel);
  const { uri, plan } = await exporter.start(recipe, { sourceUri, mediaInfo, outputFileName: 'output.mp4' });
  await copyFile(fileURLToPath(uri), resolvePath(outputPath), constants.COPYFILE_EXCL);
  return { exportMode: plan.exportMode, estimatedBytes: plan.estimatedBytes };
}

async function runCommand(fileSystem: FileSystemService, [command, ...args]: string[]): Promise<object> {
  const openInput = (): Promise<ByteSource> => openByteSource(fileSystem, getFileUri(args[0]));
  if (command === 'probe' && args.length === 1) return probeMedia(await openInput());
  if (command === 'extract-subtitles' && [1, 2].includes(args.length))
    return extractSubtitles(await openInput(), args[1]);
  if (command === 'export' && args.length === 3) return exportFile(fileSystem, args);
  throw new Error(USAGE);
}

async function main(): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'offcut-'));
  try {
    const result = await runCommand(createNodeFileSystem(temporaryDirectory), process.argv.slice(2));
    console.log(JSON.stringify(result, null, 2));
  } catch (error) {
    console.error(error instanceof CodedError ? `${error.code}: ${error.message}` : (error as Error).message);
    process.exitCode = 1;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

void main();
