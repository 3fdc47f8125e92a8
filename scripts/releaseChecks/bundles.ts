import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import packageJson from '@/package.json';

import { OUTPUT_DIRECTORY, runExpo } from './expoCli';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'export');
const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTECODE_BYTES = 7_000_000;
const MAX_ASSET_BYTES = 2_500_000;
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'scripts'];

/** Used, but absent from a source map: the first two act on the native build, and the last is imported as JSON. */
const UNMAPPED_DEPENDENCIES = ['expo-build-properties', 'expo-dev-client', 'iso-639-2'];

type PlatformName = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<PlatformName, { bundle: string; assets: { path: string }[] }>;
}

interface Bundle {
  platform: PlatformName;
  bytecodeBytes: number;
  assetBytes: number;
  /** Relative to the project, with no leading slash. */
  sourcePaths: string[];
}

function readExportedJson<Result>(relativePath: string): Result {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as Result;
}

function readBundle(platform: PlatformName): Bundle {
  const getSizeBytes = (relativePath: string): number =>
    statSync(path.join(EXPORT_DIRECTORY, relativePath)).size;
  const { bundle, assets } = readExportedJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return {
    platform,
    bytecodeBytes: getSizeBytes(bundle),
    assetBytes: assetPaths.reduce((sum, assetPath) => sum + getSizeBytes(assetPath), 0),
    sourcePaths: sources.map((source) => source.replace(process.cwd(), '').replace(/^\//, '')),
  };
}

function containsPackage({ sourcePaths }: Bundle, packageName: string): boolean {
  return sourcePaths.some((sourcePath) => sourcePath.startsWith(`node_modules/${packageName}/`));
}

function findPlatformProblems(bundle: Bundle): string[] {
  const { platform, bytecodeBytes, assetBytes, sourcePaths } = bundle;
  const problems = [
    ...sourcePaths.filter((sourcePath) => UNSHIPPED_DIRECTORIES.includes(sourcePath.split('/')[0])),
    ...Object.keys(packageJson.devDependencies).filter((name) => containsPackage(bundle, name)),
  ].map((name) => `the bundle contains ${name}, which is for development only`);

  // Without the entry file, the source map's paths are not in the form that the filter above expects.
  if (!sourcePaths.includes(packageJson.main)) problems.push(`the source map lacks ${packageJson.main}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES)
    problems.push(`bytecodeBytes=${bytecodeBytes} exceeds ${MAX_BYTECODE_BYTES}`);
  if (assetBytes > MAX_ASSET_BYTES) problems.push(`assetBytes=${assetBytes} exceeds ${MAX_ASSET_BYTES}`);
  return problems.map((problem) => `${platform}: ${problem}`);
}

export function findBundleProblems(): string[] {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo('cli', ['export', ...platformFlags, '--source-maps', '--output-dir', EXPORT_DIRECTORY]);

  const bundles = PLATFORMS.map(readBundle);
  console.table(bundles, ['platform', 'bytecodeBytes', 'assetBytes']);
  const unusedDependencies = Object.keys(packageJson.dependencies).filter(
    (name) =>
      !UNMAPPED_DEPENDENCIES.includes(name) && !bundles.some((bundle) => containsPackage(bundle, name)),
  );
  return [
    ...bundles.flatMap(findPlatformProblems),
    ...unusedDependencies.map((name) => `The dependency ${name} is in neither bundle`),
  ];
}
