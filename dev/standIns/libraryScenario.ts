import type { LibraryEntry } from '@/dev/server/library';
import { FileError } from '@/lib/errors';
import type { FolderLocation, VideoItem } from '@/lib/library/types';
import { getExtension } from '@/utils/fileName';

import type { Scenario } from './scenario';
import { getMediaUri } from './serverClient';

const TITLES = [
  'Beach day',
  'Überraschung für Oma',
  'Graduation speech',
  'Поездка на дачу',
  'Café à Montréal',
  '京都の紅葉',
  'First steps',
  'رحلة إلى الصحراء',
  'Skate park line',
  'Cumpleaños de Sofía',
  '한강 불꽃놀이',
  'Guitar practice',
  'Ηλιοβασίλεμα στη Νάξο',
  'दिवाली की शाम',
  'İstanbul vapuru',
  'Road trip',
  'winter market',
];
const FOLDER_NAMES = ['Holidays', 'Screen recordings', 'Messages', 'Семья', '旅行', 'Lectures', 'Drone'];
const LONG_TITLE_SUFFIX =
  ', the complete uncut recording with commentary from everyone who came along (remastered_2160p_final_v12)';
const LONG_FOLDER_SUFFIX = ' from the old phone, copied before the move and never sorted';
const COPY_INTERVAL_MS = 5 * 3_600_000;
/** The server ignores a URI's query, so a query gives one file a further identity. */
const CLOUD_ONLY_QUERY = '?cloudOnly';

function isDeleted(uri: string, { deleted }: Scenario): boolean {
  return deleted !== undefined && uri === getMediaUri(deleted);
}

/** Throws for a file that the media server has but the scenario's phone does not. */
export function assertOnDevice(uri: string, scenario: Scenario): void {
  if (isDeleted(uri, scenario))
    throw new FileError('file_not_found', `The scenario has deleted=${scenario.deleted}`);
  if (uri.endsWith(CLOUD_ONLY_QUERY)) throw new FileError('cloud_only', `uri=${uri} is not on the device`);
}

function renameVideo(video: VideoItem, title: string): VideoItem {
  return { ...video, title, fileName: `${title}.${getExtension(video.fileName)}` };
}

function createCopy({ video }: LibraryEntry, index: number): LibraryEntry {
  const name = FOLDER_NAMES[index % FOLDER_NAMES.length];
  const folder: FolderLocation = { id: name, name, path: `/storage/emulated/0/${name}` };
  const uri = `${video.uri}?copy=${index}`;
  const title = `${TITLES[index % TITLES.length]} ${Math.floor(index / TITLES.length) + 1}`;
  const dateModified = new Date(
    Date.parse(video.dateModified) - (index + 1) * COPY_INTERVAL_MS,
  ).toISOString();
  return { folder, video: { ...renameVideo(video, title), id: uri, uri, folderId: folder.id, dateModified } };
}

function resizeLibrary(entries: LibraryEntry[], videoCount: number): LibraryEntry[] {
  const sources = entries.filter(({ video }) => video.durationMs > 0);
  const copyCount = sources.length > 0 ? Math.max(videoCount - entries.length, 0) : 0;
  const copies = Array.from({ length: copyCount }, (_, index) =>
    createCopy(sources[index % sources.length], index),
  );
  return [...entries.slice(0, videoCount), ...copies];
}

function createCloudOnlyEntry({ video, folder }: LibraryEntry): LibraryEntry {
  const uri = video.uri + CLOUD_ONLY_QUERY;
  return { folder, video: { ...renameVideo(video, 'Summer in Lisbon'), id: uri, uri, isCloudOnly: true } };
}

function lengthenNames({ video, folder }: LibraryEntry): LibraryEntry {
  return {
    video: renameVideo(video, video.title + LONG_TITLE_SUFFIX),
    folder: { ...folder, name: folder.name + LONG_FOLDER_SUFFIX, path: folder.path + LONG_FOLDER_SUFFIX },
  };
}

/** Turns the media directory's files into the library that `scenario` asks for, newest first. */
export function applyScenario(files: LibraryEntry[], scenario: Scenario): LibraryEntry[] {
  const { os, videoCount, names } = scenario;
  let entries = files
    .filter(({ video }) => !isDeleted(video.uri, scenario))
    .sort((first, second) => second.video.dateModified.localeCompare(first.video.dateModified));
  if (os === 'ios' && entries.length > 0) entries.splice(1, 0, createCloudOnlyEntry(entries[0]));
  if (videoCount !== undefined) entries = resizeLibrary(entries, videoCount);
  return names === 'long' ? entries.map(lengthenNames) : entries;
}
