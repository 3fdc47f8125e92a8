import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express, { type ErrorRequestHandler, type RequestHandler } from 'express';

import { CodedError, type ErrorCode, FileError } from '@/lib/errors';

import { type CodecMethods, createCodecMethods } from './codecMethods';
import { createConversions } from './conversions';
import { createFileMethods, type FileMethods } from './fileMethods';
import { createPathResolver, type ServerDirectories } from './paths';

export type ServerMethods = FileMethods & CodecMethods;

export interface ErrorBody {
  className: string;
  code: ErrorCode;
  message: string;
}

export interface MediaServerOptions extends ServerDirectories {
  allowedOrigins: string[];
}

type Method = (...args: unknown[]) => Promise<unknown>;

const MAX_UPLOAD_SIZE = '2gb';
const MAX_JSON_SIZE = '10mb';

function createOriginGuard(allowedOrigins: string[]): RequestHandler {
  return (request, response, next) => {
    // An image or video element sends a Referer header and no Origin header.
    const origin = request.get('Origin') ?? URL.parse(request.get('Referer') ?? '')?.origin ?? '';
    if (!allowedOrigins.includes(origin)) {
      throw new FileError('permission_denied', `origin=${origin} is not the preview's origin`);
    }
    response.set({ 'Access-Control-Allow-Origin': origin, Vary: 'Origin' });
    next();
  };
}

function convertError(error: NodeJS.ErrnoException): CodedError {
  if (error instanceof CodedError) return error;
  return new FileError(error.code === 'ENOENT' ? 'file_not_found' : 'io_failure', error.message);
}

/** A method's rejection is sent with status 200, because Chromium logs every other status as an error. */
const sendError: ErrorRequestHandler = (cause, request, response, next) => {
  if (response.headersSent) return next(cause);
  const { constructor, code, message } = convertError(cause);
  const error: ErrorBody = { className: constructor.name, code, message };
  const failureStatus = code === 'permission_denied' ? 403 : 404;
  response.status(response.locals.isMethodCall ? 200 : failureStatus).json({ error });
};

/**
 * Listens on a free loopback port. `GET` serves a file, and `POST /methods/NAME` calls one of `ServerMethods`.
 * The arguments are a JSON body, or the `args` query parameter when the body is a last, binary argument.
 */
export async function startMediaServer(
  options: MediaServerOptions,
): Promise<{ url: string; server: Server }> {
  const paths = createPathResolver(options);
  const conversions = createConversions(path.join(paths.getWritablePath('/cache'), 'conversions'));
  const methods: ServerMethods = { ...createFileMethods(paths, conversions), ...createCodecMethods(paths) };
  const methodsByName = new Map<string, Method>(Object.entries(methods));

  const app = express();
  app.use(createOriginGuard(options.allowedOrigins));
  app.post(
    '/methods/:name',
    // Neither body has a content type that needs a CORS preflight request.
    express.json({ type: 'text/plain', limit: MAX_JSON_SIZE }),
    express.raw({ type: (request) => !request.headers['content-type'], limit: MAX_UPLOAD_SIZE }),
    async (request, response) => {
      const method = methodsByName.get(request.params.name);
      if (!method) throw new FileError('io_failure', `name=${request.params.name} is not a method`);
      response.locals.isMethodCall = true;
      const { args } = request.query;
      const result = await method(
        ...(typeof args === 'string' ? [...JSON.parse(args), request.body ?? Buffer.of()] : request.body),
      );
      if (result instanceof Uint8Array) response.type('application/octet-stream').end(result);
      else response.json({ result });
    },
  );
  app.get('/*path', (request, response) =>
    response.sendFile(paths.getReadablePath(request.path), { dotfiles: 'allow' }),
  );
  app.use(sendError);

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
