import { randomUUID } from 'node:crypto';
import { readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

/** Bundles child.ts and returns the file. A bundle starts in a third of the time that tsx takes. */
export async function bundleServer(serverDir) {
  const { dependencies } = JSON.parse(await readFile(join(serverDir, 'package.json'), 'utf8'));
  const file = join(serverDir, '../.cache/test-server.mjs');
  // Written under another name, because other test processes may be reading the last one.
  const draft = `${file}.${randomUUID()}`;
  await build({
    entryPoints: [join(serverDir, 'test/support/child.ts')],
    outfile: draft,
    bundle: true,
    platform: 'node',
    format: 'esm',
    // Drizzle is hundreds of small files, which are slow to load one by one.
    external: Object.keys(dependencies).filter((name) => name !== 'drizzle-orm'),
    define: { 'import.meta.url': JSON.stringify(pathToFileURL(join(serverDir, 'src/paths.ts'))) },
  });
  await rename(draft, file);
  return file;
}
