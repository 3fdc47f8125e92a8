import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createExportServices } from '@/dev/node/exportServices';
import { createNodeFileSystem } from '@/dev/node/fileSystem';
import { createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import { probeMedia } from '@/lib/media/probe';
import { createExporter } from '@/services/createExporter';
import { openByteSource } from '@/services/fileSystem';
import type { ExportDependencies } from '@/services/runExportJob';

/** Holds the importing test file's fixtures and outputs, and is deleted after its tests. */
export const testDirectory = mkdtempSync(path.join(tmpdir(), 'offcut-test-'));

afterAll(() => rmSync(testDirectory, { recursive: true, force: true }));

export const toUri = (filePath: string) => pathToFileURL(filePath).href;

export const openFile = (filePath: string) =>
  openByteSource(createNodeFileSystem(testDirectory), toUri(filePath));

export const probeFile = async (filePath: string) => probeMedia(await openFile(filePath));

/** The real exporter on ffmpeg, in its own directory. `override` replaces some of its dependencies. */
export function createTestExporter(override?: (services: ExportDependencies) => Partial<ExportDependencies>) {
  const rootDirectory = mkdtempSync(path.join(testDirectory, 'app-'));
  const services = createExportServices(createNodeFileSystem(rootDirectory));
  const exporter = createExporter({ ...services, ...override?.(services) });
  return {
    exporter,
    /** Merges `changes` over the source's default recipe. */
    async exportFile(sourcePath: string, changes: Partial<Recipe> = {}, outputFileName = 'output.mp4') {
      const mediaInfo = await probeFile(sourcePath);
      const recipe = { ...createDefaultRecipe(mediaInfo), ...changes };
      const result = await exporter.start(recipe, {
        sourceUri: toUri(sourcePath),
        mediaInfo,
        outputFileName,
      });
      return { ...result, outputPath: fileURLToPath(result.uri) };
    },
    /** Every file that the exporter has left, as a path from its root directory. */
    listFiles: () =>
      readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' }).filter((name) =>
        name.includes(path.sep),
      ),
  };
}

export function exportFile(sourcePath: string, changes: Partial<Recipe> = {}) {
  return createTestExporter().exportFile(sourcePath, changes);
}
