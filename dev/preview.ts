import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

import { CACHE_DIRECTORY } from './directories';
import { startMediaServer } from './server/server';

export interface PreviewOptions {
  /** 0 takes a free port. */
  port: number;
  mediaDirectory: string;
  cacheDirectory?: string;
  /** False hides Metro's output and does not watch the source files. */
  isInteractive: boolean;
}

export interface Preview {
  url: string;
  metroProcess: ChildProcess;
  stop(): Promise<void>;
}

const POLL_INTERVAL_MS = 250;

/** Rejects for a port in use, where Expo would offer another port, whose origin the media server refuses. */
async function claimPort(requestedPort: number): Promise<number> {
  const server = createServer().listen(requestedPort, 'localhost');
  await once(server, 'listening').catch((cause: Error) => {
    throw new Error(`Cannot use port ${requestedPort} (${cause.message}). Set PORT to another one.`, {
      cause,
    });
  });
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilServing(url: string, metroProcess: ChildProcess): Promise<void> {
  while (!(await fetch(`${url}/status`).catch(() => null))?.ok) {
    if (metroProcess.exitCode !== null) throw new Error(`Metro exited with status ${metroProcess.exitCode}`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Starts the media server and Metro, and resolves when both answer. */
export async function startPreview(options: PreviewOptions): Promise<Preview> {
  const { mediaDirectory, cacheDirectory = path.join(CACHE_DIRECTORY, 'preview'), isInteractive } = options;
  const port = await claimPort(options.port);
  const url = `http://localhost:${port}`;
  const allowedOrigins = [url, `http://127.0.0.1:${port}`];
  const mediaServer = await startMediaServer({ mediaDirectory, cacheDirectory, allowedOrigins });

  const stdio: StdioOptions = isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'];
  const args = [require.resolve('expo/bin/cli'), 'start', __dirname, '--localhost', '--port', String(port)];
  const metroProcess = spawn(process.execPath, args, {
    stdio,
    env: {
      ...process.env,
      ...(isInteractive ? {} : { CI: '1' }),
      NODE_ENV: 'development',
      // These two stop Expo's version look-ups and its download of React Native DevTools.
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_MEDIA_SERVER_URL: mediaServer.url,
    },
  });
  const metroExit = once(metroProcess, 'exit');

  async function stop(): Promise<void> {
    metroProcess.kill();
    mediaServer.server.close().closeAllConnections();
    await metroExit;
  }

  await waitUntilServing(url, metroProcess).catch(async (error) => {
    await stop();
    throw error;
  });
  return { url, metroProcess, stop };
}
