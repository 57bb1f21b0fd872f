// Every check, quickest first. It stops at the first that fails.
import { run } from './lib/run';

const STEPS = [
  ['run', 'types'],
  ['run', 'imports'],
  ['run', 'lint'],
  ['run', 'unit'],
  ['test', '--workspace', 'server'],
  ['run', 'build:phones'],
  ['run', 'e2e'],
];

async function main(): Promise<void> {
  for (const step of STEPS) await run('npm', step, { EXPO_NO_TELEMETRY: '1' });
}

void main();
