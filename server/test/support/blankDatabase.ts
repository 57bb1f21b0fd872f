import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

const CREATE = `
  const { PGlite } = await import('@electric-sql/pglite');
  await (await PGlite.create(process.argv[1])).close();`;

/**
 * Creating a PGlite database is half of a server's first start, so tests copy one that is kept in `.cache`. It has no
 * tables, so every server still runs the migrations.
 */
export async function copyBlankDatabase(serverDir, destination) {
  const { dependencies } = JSON.parse(await readFile(join(serverDir, 'package.json'), 'utf8'));
  const blank = join(serverDir, '../.cache', `pglite-${dependencies['@electric-sql/pglite']}`);
  if (!existsSync(blank)) {
    // Made aside, since several test processes may get here at once. The first to finish wins.
    await mkdir(dirname(blank), { recursive: true });
    const draft = await mkdtemp(`${blank}-draft-`);
    await promisify(execFile)(process.execPath, ['--liftoff-only', '--input-type=module', '--eval', CREATE, draft], {
      cwd: serverDir,
    });
    await rename(draft, blank).catch(() => rm(draft, { recursive: true }));
  }
  await cp(blank, destination, { recursive: true });
}
