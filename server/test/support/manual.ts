import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { BARE_ENV, SERVER_DIR } from './server';

const MANUAL = readFileSync(join(SERVER_DIR, '../docs/server.md'), 'utf8');

/** The blocks of shell commands in docs/server.md, by the heading that they are under. */
export const COMMANDS = Object.fromEntries(
  MANUAL.split(/^#+ /m)
    .map((section) => [section.split('\n')[0], [...section.matchAll(/```sh\n([^]*?)```/g)].map(([, block]) => block)])
    .filter(([, blocks]) => blocks.length > 0),
);

/** Fails if any command of the block does, and resolves to what they printed. */
export async function runBlock(block, cwd, settings = {}) {
  const options = { cwd, env: { ...BARE_ENV, ...settings } };
  return (await promisify(execFile)('sh', ['-ec', block], options)).stdout;
}
