import { AndroidConfig } from 'expo/config-plugins';
import { copyFileSync, existsSync, mkdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { listAndroidLibraryDirectories } from './autolinking';
import { OUTPUT_DIRECTORY, runExpo } from './expoCli';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const PROJECT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'prebuild');
const COPIED_FILES = ['app.json', 'package.json'];
const LINKED_DIRECTORIES = ['assets', 'modules', 'node_modules', 'plugins'];

/** Every permission of the release build, with what uses it. */
const EXPECTED_PERMISSIONS = [
  // The library: Android 14 and later, Android 13, and older versions.
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'READ_MEDIA_VIDEO',
  'READ_EXTERNAL_STORAGE',
  // Saving to the album on Android 10.
  'WRITE_EXTERNAL_STORAGE',
  // Background playback, and exports with their progress notification.
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MEDIA_PROCESSING',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
];

/** Declared by Media3's Maven artifacts, whose manifests are not in node_modules. */
const MEDIA3_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'WAKE_LOCK'];

const EXPECTED_GRADLE_PROPERTIES = [
  'android.enableMinifyInReleaseBuilds=true',
  'android.enableShrinkResourcesInReleaseBuilds=true',
];

const EXPECTED_INFO_PLIST_STRINGS = [
  '<key>NSPhotoLibraryUsageDescription</key>',
  '<key>NSPhotoLibraryAddUsageDescription</key>',
  '<key>UIFileSharingEnabled</key>',
  // An app that is built with the iOS 27 SDK aborts at launch without it.
  '<key>UIApplicationSceneManifest</key>',
  '<string>audio</string>',
  '<string>org.matroska.mkv</string>',
];

/** Prebuild edits package.json and replaces android/ and ios/, so it runs on a copy of the project. */
function runPrebuild(): void {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(PROJECT_DIRECTORY, { recursive: true });
  for (const name of COPIED_FILES) copyFileSync(name, path.join(PROJECT_DIRECTORY, name));
  for (const name of LINKED_DIRECTORIES)
    symlinkSync(path.resolve(name), path.join(PROJECT_DIRECTORY, name), 'junction');
  runExpo('cli', ['prebuild', '--no-install'], PROJECT_DIRECTORY);
}

async function readManifests(gradleDirectories: string[], sourceSet: string): Promise<AndroidManifest[]> {
  const manifestPaths = gradleDirectories.map((directory) =>
    path.join(directory, 'src', sourceSet, 'AndroidManifest.xml'),
  );
  return Promise.all(manifestPaths.filter(existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** The manifest merger's result: what any manifest declares, less what one removes. */
function mergePermissions(manifests: AndroidManifest[], mavenPermissions: string[]): Set<string> {
  const entries = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => ({
      name: $['android:name'].replace('android.permission.', ''),
      isRemoval: $['tools:node'] === 'remove',
    }));
  const permissions = new Set([...mavenPermissions, ...entries.map(({ name }) => name)]);
  for (const { name, isRemoval } of entries) {
    if (isRemoval) permissions.delete(name);
  }
  return permissions;
}

async function findManifestProblems(): Promise<string[]> {
  const gradleDirectories = [path.join(PROJECT_DIRECTORY, 'android/app'), ...listAndroidLibraryDirectories()];
  const mainManifests = await readManifests(gradleDirectories, 'main');
  const getPermissions = async (buildType: string): Promise<Set<string>> =>
    mergePermissions(
      [...mainManifests, ...(await readManifests(gradleDirectories, buildType))],
      MEDIA3_PERMISSIONS,
    );
  const releasePermissions = await getPermissions('release');

  const problems = [
    ...[...releasePermissions]
      .filter((name) => !EXPECTED_PERMISSIONS.includes(name))
      .map((name) => `The release build has the unexpected permission ${name}`),
    ...EXPECTED_PERMISSIONS.filter((name) => !releasePermissions.has(name)).map(
      (name) => `The release build lacks the permission ${name}`,
    ),
  ];
  if (!(await getPermissions('debug')).has('INTERNET')) {
    problems.push('The debug build lacks INTERNET, so it cannot reach Metro');
  }
  if (
    AndroidConfig.Manifest.getMainApplicationOrThrow(mainManifests[0]).$['android:allowBackup'] !== 'false'
  ) {
    problems.push('android:allowBackup is not false');
  }
  return problems;
}

function findMissingStrings(relativePath: string, expectedStrings: string[]): string[] {
  const text = readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
  return expectedStrings
    .filter((expected) => !text.includes(expected))
    .map((expected) => `${relativePath} lacks ${expected}`);
}

export async function findNativeProjectProblems(): Promise<string[]> {
  runPrebuild();
  return [
    ...(await findManifestProblems()),
    ...findMissingStrings('android/gradle.properties', EXPECTED_GRADLE_PROPERTIES),
    ...findMissingStrings('ios/Offcut/Info.plist', EXPECTED_INFO_PLIST_STRINGS),
  ];
}
