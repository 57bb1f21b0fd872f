// Builds the release web app and runs the browser tests on it. Arguments go to Playwright.
import { ensureChromium } from './lib/browser';
import { exportApp } from './lib/exportApp';
import { run } from './lib/run';

async function main(): Promise<void> {
  const args = process.argv.slice(2);
  const showsWindow = args.some((arg) => /^--(headed|debug|ui)\b/.test(arg));
  const browser = await ensureChromium({ prefersShell: !showsWindow });
  await exportApp(['web'], 'dist/web');
  await run('npx', ['playwright', 'test', ...args], { CHROMIUM_PATH: browser });
}

void main();
