import { existsSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';
import sirv from 'sirv';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined)
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--font-render-hinting=none'],
  };
}

/** Serves the output of `npm run build-preview` on a free loopback port. */
export async function servePreview(): Promise<{ server: Server; url: string }> {
  const server = createServer(sirv(path.join(__dirname, '../dist')));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { server, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}
