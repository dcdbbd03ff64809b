import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const HOST_RULES = '--host-resolver-rules=';
// The test builds name such hosts, and must reach only a server that a test has started.
const NO_UNMAPPED_HOST = `${HOST_RULES}MAP *.localhost ~NOTFOUND`;

export function chromiumLaunchOptions(): LaunchOptions {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic', NO_UNMAPPED_HOST] };
}

/** Sends the browser's requests for the host of `address` to `server`. */
export function withHostAt(options: LaunchOptions, address: string, server: string): LaunchOptions {
  const rule = `MAP ${new URL(address).host} ${new URL(server).host}`;
  return { ...options, args: options.args?.map((arg) => arg.replace(HOST_RULES, `$&${rule}, `)) };
}
