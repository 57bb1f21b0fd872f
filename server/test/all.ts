// Runs every test file in one process, so that they share their modules, one PostgreSQL cluster and the API's servers.
import { readdirSync } from 'node:fs';

// Sorted, so that the suites in api/ run together and their servers stop early.
const files = readdirSync(new URL('.', import.meta.url), { recursive: true }).filter((name) =>
  name.endsWith('.test.ts'),
);
for (const name of files.sort()) await import(`./${name}`);
