// `npm test`: every check, a few side by side.
import { availableParallelism } from 'node:os';

import { runSteps, type Step } from './lib/steps';

// The slow single-core checks start early, and the unit tests come last, since they can use every core that is left.
const STEPS: Step[] = [
  { name: 'e2e', command: ['npm', 'run', 'e2e'] },
  { name: 'server', command: ['npm', 'test', '--workspace', 'server'] },
  { name: 'types', command: ['npm', 'run', 'types'] },
  { name: 'imports', command: ['npm', 'run', 'imports'] },
  { name: 'lint', command: ['npm', 'run', 'lint'] },
  { name: 'phones', command: ['npm', 'run', 'build:phones'] },
  { name: 'unit', command: ['npm', 'run', 'unit', '--', '--maxWorkers=100%'] },
];

void runSteps(STEPS, {
  atOnce: availableParallelism() < 4 ? 2 : 3,
  logFolder: 'reports/logs',
  // The other cores are busy, and each extra Metro worker has to load Babel again.
  settings: { BUILD_WORKERS: '1' },
  print: console.log,
}).then((hasPassed) => (process.exitCode = hasPassed ? 0 : 1));
