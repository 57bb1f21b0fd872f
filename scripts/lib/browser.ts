import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

import { run } from './run';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string | undefined {
  const onPath = String(process.env.PATH)
    .split(path.delimiter)
    .flatMap((dir) => NAMES.map((n) => path.join(dir, n)));
  return process.env.CHROMIUM_PATH ?? [...onPath, chromium.executablePath()].find((file) => existsSync(file));
}

export async function ensureChromium(): Promise<void> {
  if (findChromium() === undefined) await run('npx', ['playwright', 'install', 'chromium']);
}

export function chromiumOptions(): LaunchOptions {
  // Only loopback resolves, so that no test can reach a real service.
  const loopbackOnly = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';
  return { executablePath: findChromium(), args: ['--disable-quic', loopbackOnly] };
}
