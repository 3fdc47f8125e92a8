import { createNativeError, documentPicker, nativeModule } from './support/phone';

import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { FileError } from '@/lib/errors';
import { fileSystem } from '@/services/device/fileSystem';

import { disk, writeContainerFile } from './support/fileLibraries';

const UNUSUAL_NAME = "-Mum's 100% #1 [day]? 🎉.mp4";

test('lists a file with an unusual name under the URI that getFileUri gives', async () => {
  const uri = fileSystem.getFileUri('exports', UNUSUAL_NAME);
  await fileSystem.writeText(uri, 'abc');

  expect(await fileSystem.listFiles('exports')).toMatchObject([{ uri, name: UNUSUAL_NAME, sizeBytes: 3 }]);
});

test("escapes the characters that Android's MimeTypeMap rejects", () => {
  expect(fileSystem.getFileUri('exports', "Mum's day!.mp4")).toMatch(/\/Mum%27s%20day%21\.mp4$/);
});

test('deletes a file whose URI has percent escapes', async () => {
  const uri = fileSystem.getFileUri('exports', UNUSUAL_NAME);
  await fileSystem.writeText(uri, 'abc');

  await fileSystem.deleteFile(uri);

  expect(await fileSystem.listFiles('exports')).toEqual([]);
});

test('deleteFile resolves for a file that does not exist', async () => {
  await expect(fileSystem.deleteFile(fileSystem.getFileUri('exports', 'a.mp4'))).resolves.toBeUndefined();
});

test.each([
  ['deleteFile', (uri: string) => fileSystem.deleteFile(uri)],
  ['writeText', (uri: string) => fileSystem.writeText(uri, '')],
  ['createWriter', (uri: string) => fileSystem.createWriter(uri)],
  ['moveFile', (uri: string) => fileSystem.moveFile(uri, fileSystem.getFileUri('exports', 'a.mp4'))],
])('%s leaves a file outside the app directories unchanged', async (_name, modifyFile) => {
  const filePath = writeContainerFile('Documents/original.mkv', 'original');

  await expect(modifyFile(pathToFileURL(filePath).href)).rejects.toMatchObject({ code: 'permission_denied' });

  expect(readFileSync(filePath, 'utf8')).toBe('original');
});

test('refuses a file name that leaves its directory', async () => {
  const uri = fileSystem.getFileUri('subtitles', '../original.mkv');

  await expect(fileSystem.deleteFile(uri)).rejects.toMatchObject({ code: 'permission_denied' });
});

test('a writer truncates the file and writes at each offset', async () => {
  const uri = fileSystem.getFileUri('exports', 'a.mp4');
  await fileSystem.writeText(uri, 'previous content');

  const writer = await fileSystem.createWriter(uri);
  await writer.write(Uint8Array.of(1, 2, 3), 0);
  await writer.write(Uint8Array.of(9), 1);
  await writer.close();

  expect([...readFileSync(fileURLToPath(uri))]).toEqual([1, 9, 3]);
});

test('a failed write on a full disk rejects with insufficient_storage, whatever its message', async () => {
  disk.freeBytes = 0;

  await expect(fileSystem.writeText(fileSystem.getFileUri('library', 'a'), 'abc')).rejects.toMatchObject({
    code: 'insufficient_storage',
  });
});

test('moveFile replaces the destination', async () => {
  const [sourceUri, destinationUri] = ['a', 'b'].map((name) => fileSystem.getFileUri('library', name));
  await fileSystem.writeText(sourceUri, 'new');
  await fileSystem.writeText(destinationUri, 'old');

  await fileSystem.moveFile(sourceUri, destinationUri);

  expect(await fileSystem.readText(destinationUri)).toBe('new');
});

test('readText rejects with file_not_found for a missing file', async () => {
  await expect(fileSystem.readText(fileSystem.getFileUri('library', 'a'))).rejects.toMatchObject({
    code: 'file_not_found',
  });
});

test.each([
  ['cloud_only', 'cloud_only'],
  ['ERR_UNEXPECTED', 'io_failure'],
])('a native rejection with code %s becomes a FileError with code %s', async (nativeCode, expectedCode) => {
  nativeModule.readRange.mockRejectedValue(createNativeError(nativeCode));

  const error = await fileSystem.readRange('ph://1', 0, 1).catch((reason) => reason);

  expect([error instanceof FileError, error.code]).toEqual([true, expectedCode]);
});

test('pickFile resolves with null when the user cancels', async () => {
  documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileSystem.pickFile()).toBeNull();
});

test('pickFile gives the display name, which a content URI does not hold', async () => {
  const assets = [{ uri: 'content://downloads/7', name: 'Film.srt', size: 12, lastModified: 5 }];
  documentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  expect(await fileSystem.pickFile()).toEqual({
    uri: 'content://downloads/7',
    name: 'Film.srt',
    sizeBytes: 12,
    modifiedAtMs: 5,
  });
});
