import { documentPicker, nativeModule, setPlatform } from './support/phone';

import { readdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { fileSystem } from '@/services/device/fileSystem';
import { createMediaStore } from '@/services/device/library/mediaStore';

import { disk, getContainerPath, writeContainerFile } from './support/fileLibraries';

function pickFiles(...names: string[]) {
  const assets = names.map((name) => ({
    name,
    uri: pathToFileURL(writeContainerFile(`tmp/${name}`, 'picked')).href,
  }));
  documentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => setPlatform('ios'));

test('lists visible videos only, including one that cannot be probed', async () => {
  for (const name of ['Film.MKV', 'Film.srt', '.Trash/Old.mkv', '._Film.mkv']) {
    writeContainerFile(`Documents/${name}`);
  }

  expect(await createMediaStore().listVideos()).toMatchObject([
    { id: 'documents:///Film.MKV', title: 'Film', mimeType: 'video/x-matroska', sizeBytes: 7, durationMs: 0 },
  ]);
});

test('makes a folder of each directory', async () => {
  writeContainerFile('Documents/Film.mkv');
  writeContainerFile('Documents/Season 1/Pilot.mkv');
  const store = createMediaStore();

  await store.listVideos();

  expect(await store.listFolders()).toMatchObject([
    { name: 'Imported', path: 'Files/Offcut' },
    { name: 'Season 1', path: 'Files/Offcut/Season 1' },
  ]);
});

test('does not list the documents directory on Android', async () => {
  setPlatform('android');
  writeContainerFile('Documents/Film.mkv');

  expect(await createMediaStore().listVideos()).toEqual([]);
});

test('a rescan does not probe an unchanged file again', async () => {
  writeContainerFile('Documents/Film.mkv');
  const store = createMediaStore();

  await store.listVideos();
  await store.listVideos();

  expect(nativeModule.getSizeBytes).toHaveBeenCalledTimes(1);
});

test('a stored URI still opens after the container has moved', async () => {
  writeContainerFile('Documents/My film.mkv');
  const [{ uri }] = await createMediaStore().listVideos();

  renameSync(getContainerPath(''), path.join(disk.rootDirectory, 'updated'));
  disk.containerName = 'updated';

  expect(await fileSystem.getSizeBytes(uri)).toBe(7);
});

test("getVideo gives the library's id for a document that the Files app opens", async () => {
  writeContainerFile("Documents/Zoë's film.mkv");
  const openedUri = `file:///private${getContainerPath("Documents/Zoe%CC%88's%20film.mkv")}`;

  expect((await createMediaStore().getVideo(openedUri)).id).toBe('documents:///Zo%C3%AB%27s%20film.mkv');
});

test('getVideo rejects with file_not_found for a deleted document', async () => {
  await expect(createMediaStore().getVideo('documents:///Film.mkv')).rejects.toMatchObject({
    code: 'file_not_found',
  });
});

test('an import numbers a name that is taken and keeps the existing file', async () => {
  writeContainerFile('Documents/Film.mkv', 'existing');
  pickFiles('Film.mkv');

  await createMediaStore().importVideos();

  const readDocument = (name: string) => readFileSync(getContainerPath(`Documents/${name}`), 'utf8');
  expect(['Film.mkv', 'Film (2).mkv'].map(readDocument)).toEqual(['existing', 'picked']);
});

test('an import takes and counts only the videos', async () => {
  pickFiles('Film.mkv', 'Notes.pdf');

  expect(await createMediaStore().importVideos()).toBe(1);
  expect(readdirSync(getContainerPath('Documents'))).toEqual(['Film.mkv']);
});

test('an import with no video rejects with unknown_container', async () => {
  pickFiles('Notes.pdf');

  await expect(createMediaStore().importVideos()).rejects.toMatchObject({ code: 'unknown_container' });
});

test('a cancelled import resolves with 0', async () => {
  documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createMediaStore().importVideos()).toBe(0);
});
