import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

import { run } from './run';

const FULL_BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];
const HEADLESS_SHELLS = ['chromium-headless-shell', 'chrome-headless-shell'];

function onPath(names: string[]): string[] {
  return String(process.env.PATH)
    .split(path.delimiter)
    .flatMap((dir) => names.map((name) => path.join(dir, name)));
}

/** A headless shell opens no window for each test, which saves over a third of the CPU time. */
function findChromium(prefersShell = false): string | undefined {
  const [full, shells] = [[...onPath(FULL_BROWSERS), chromium.executablePath()], onPath(HEADLESS_SHELLS)];
  const candidates = prefersShell ? [...shells, ...full] : [...full, ...shells];
  return process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
}

/** The browser's path, after downloading Playwright's own if there is none. */
export async function ensureChromium({ prefersShell = false } = {}): Promise<string> {
  if (findChromium() === undefined) await run('npx', ['playwright', 'install', 'chromium']);
  return findChromium(prefersShell) ?? chromium.executablePath();
}

export function chromiumOptions(): LaunchOptions {
  // Only loopback resolves, so that no test can reach a real service.
  const loopbackOnly = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';
  // A headless shell would otherwise set text wider than a full browser does.
  const sameTextLayout = '--font-render-hinting=none';
  return { executablePath: findChromium(), args: ['--disable-quic', loopbackOnly, sameTextLayout] };
}
