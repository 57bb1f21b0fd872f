// `npm run mutate` runs every part of stryker.config.js; `npm run mutate -- controller` runs those named.
import { run } from './lib/run';

async function main(): Promise<void> {
  const parts = process.argv.length > 2 ? process.argv.slice(2) : ['rules', 'parsing', 'controller'];
  for (const part of parts) await run('npx', ['stryker', 'run'], { MUTATE: part });
}

void main();
