import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startMediaServer } from '@/dev/server/server';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'offcut-server-'));
const mediaDirectory = path.join(rootDirectory, 'media');
const cacheDirectory = path.join(rootDirectory, 'cache');
let mediaServer: Awaited<ReturnType<typeof startMediaServer>>;

beforeAll(async () => {
  mkdirSync(mediaDirectory);
  writeFileSync(path.join(mediaDirectory, 'clip.mp4'), '0123456789');
  writeFileSync(path.join(mediaDirectory, '100% #1?.mp4'), 'unusual name');
  writeFileSync(path.join(rootDirectory, 'media-private.txt'), 'private');
  symlinkSync(rootDirectory, path.join(mediaDirectory, 'link'));
  mediaServer = await startMediaServer({ mediaDirectory, cacheDirectory, allowedOrigins: [PREVIEW_ORIGIN] });
});

afterAll(() => {
  mediaServer.server.close().closeAllConnections();
  rmSync(rootDirectory, { recursive: true });
});

function getFile(urlPath: string, headers: Record<string, string> = { Origin: PREVIEW_ORIGIN }) {
  return fetch(mediaServer.url + urlPath, { headers });
}

async function callMethod(name: string, ...args: unknown[]) {
  const request = { method: 'POST', headers: { Origin: PREVIEW_ORIGIN }, body: JSON.stringify(args) };
  return (await fetch(`${mediaServer.url}/methods/${name}`, request)).json();
}

test('serves a byte range of a file in the media directory', async () => {
  const response = await getFile('/media/clip.mp4', { Origin: PREVIEW_ORIGIN, Range: 'bytes=2-4' });

  expect(await response.text()).toBe('234');
});

test('serves a file whose name has URL syntax in it', async () => {
  const response = await getFile('/media/100%25%20%231%3F.mp4');

  expect(await response.text()).toBe('unusual name');
});

test.each([
  ['another origin', { Origin: 'http://localhost:9999' }],
  ['another referrer', { Referer: 'http://localhost:9999/' }],
  ['no origin', {}],
])('refuses a request with %s', async (_, headers) => {
  expect((await getFile('/media/clip.mp4', headers)).status).toBe(403);
});

test.each([
  ['an encoded parent segment', '/media/..%2Fmedia-private.txt'],
  ['a symbolic link', '/media/link/media-private.txt'],
  ['an unknown root', '/media-private.txt'],
])('refuses to serve a file outside its directories through %s', async (_, urlPath) => {
  expect((await getFile(urlPath)).status).toBe(403);
});

test('refuses to read a file by its absolute path', async () => {
  const { error } = await callMethod('readText', `file://${rootDirectory}/media-private.txt`);

  expect(error.code).toBe('permission_denied');
});

test.each([
  ['deleteFile', ['file:///media/clip.mp4']],
  ['moveFile', ['file:///media/clip.mp4', 'file:///cache/clip.mp4']],
  ['writeBytes', ['file:///media/clip.mp4', '']],
  ['writeBytes', ['file:///cache/..%2Fmedia%2Fclip.mp4', '']],
  ['copyVideo', ['file:///media/clip.mp4', 'file:///media']],
])('leaves the media directory unchanged after %s(%j)', async (name, args) => {
  const { error } = await callMethod(name, ...args);

  expect(error.code).toBe('permission_denied');
  expect(readdirSync(mediaDirectory)).toEqual(['100% #1?.mp4', 'clip.mp4', 'link']);
  expect(readFileSync(path.join(mediaDirectory, 'clip.mp4'), 'utf8')).toBe('0123456789');
});

test('reports a missing file as file_not_found', async () => {
  const { error } = await callMethod('getVideo', 'file:///media/missing.mp4');

  expect(error.code).toBe('file_not_found');
});
