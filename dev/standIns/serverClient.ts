import type { ErrorBody, ServerMethods } from '@/dev/server/server';
import { type CodedError, ExportError, FileError, MediaError, PlaybackError } from '@/lib/errors';

const SERVER_URL = process.env.EXPO_PUBLIC_MEDIA_SERVER_URL;
const DEVICE_ID_KEY = 'preview.deviceId';
const ERROR_CLASSES: Record<string, new (code: never, message: string) => CodedError> = {
  ExportError,
  FileError,
  MediaError,
  PlaybackError,
};

function getDeviceId(): string {
  const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** Each browser profile is one phone, with its own album and app directories. */
export const DEVICE_URI = `file:///cache/devices/${getDeviceId()}`;
export const MEDIA_URI = 'file:///media';

export function getMediaUri(relativePath: string): string {
  return [MEDIA_URI, ...relativePath.split('/').map(encodeURIComponent)].join('/');
}

/** The address at which the media server serves a file. */
export function getHttpUrl(uri: string): string {
  return SERVER_URL + new URL(uri).pathname;
}

function createError({ className, code, message }: ErrorBody): CodedError {
  return new (ERROR_CLASSES[className] ?? FileError)(code as never, message);
}

function sendRequest(name: string, args: unknown[]): Promise<Response> {
  const url = `${SERVER_URL}/methods/${name}`;
  const lastArgument = args.at(-1);
  if (!(lastArgument instanceof Uint8Array))
    return fetch(url, { method: 'POST', body: JSON.stringify(args) });
  const query = new URLSearchParams({ args: JSON.stringify(args.slice(0, -1)) });
  return fetch(`${url}?${query}`, { method: 'POST', body: new Blob([lastArgument.slice()]) });
}

export async function callServer<Name extends keyof ServerMethods>(
  name: Name,
  ...args: Parameters<ServerMethods[Name]>
): Promise<Awaited<ReturnType<ServerMethods[Name]>>> {
  const response = await sendRequest(name, args).catch((cause) => {
    throw new FileError('io_failure', `The media server at ${SERVER_URL} did not answer ${name}`, { cause });
  });
  const isBinary = response.headers.get('Content-Type') === 'application/octet-stream';
  const { result, error } = isBinary
    ? { result: new Uint8Array(await response.arrayBuffer()) }
    : await response.json();
  if (error) throw createError(error);
  return result;
}
