import { readJsonOutput } from './expoCli';

interface ExpoModules {
  configuration?: { buildFromSource?: string[] };
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

const MODULE_NAME = 'offcut-media';
const MODULE_CLASS_NAME = 'OffcutMediaModule';

const resolveExpoModules = (platform: string): ExpoModules =>
  readJsonOutput('autolinking', ['resolve', '--platform', platform]);

/** The Gradle project directory of every library that the Android app links. */
export function listAndroidLibraryDirectories(): string[] {
  const config = readJsonOutput<ReactNativeConfig>('autolinking', [
    'react-native-config',
    '--platform',
    'android',
  ]);
  return [
    ...resolveExpoModules('android').modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(config.dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}

export function findAutolinkingProblems(): string[] {
  return ['android', 'apple'].flatMap((platform) => {
    const { modules, configuration } = resolveExpoModules(platform);
    const linkedModule = modules.find(({ packageName }) => packageName === MODULE_NAME);
    const problems: string[] = [];
    if (!JSON.stringify(linkedModule ?? null).includes(MODULE_CLASS_NAME)) {
      problems.push(`${platform}: autolinking does not register ${MODULE_CLASS_NAME}`);
    }
    if (!configuration?.buildFromSource?.includes('expo-video')) {
      problems.push(`${platform}: expo-video is not in buildFromSource, so its patch has no effect`);
    }
    return problems;
  });
}
