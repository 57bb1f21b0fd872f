// Builds the release web app and runs the browser tests on it. Arguments go to Playwright.
import { ensureChromium } from './lib/browser';
import { exportApp } from './lib/exportApp';
import { run } from './lib/run';

async function main(): Promise<void> {
  await ensureChromium();
  await exportApp(['web'], 'dist/web');
  await run('npx', ['playwright', 'test', ...process.argv.slice(2)]);
}

void main();
