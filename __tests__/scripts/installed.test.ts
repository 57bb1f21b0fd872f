import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { answer } from '../../fixtures/answer';
import { SCENARIOS } from '../../fixtures/scenarios';
import { standIn } from '../../fixtures/standIn';
import { bin, dependencies, name, version } from '../../package.json';
import { listen } from '../../scripts/lib/listen';

const run = promisify(execFile);
const folder = mkdtempSync(path.join(tmpdir(), 'paddling-installed-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Lays the tarball out as npm would, with links to its declared dependencies in place of a minute's downloads. */
async function install() {
  const home = path.join(folder, 'node_modules', name);
  mkdirSync(home, { recursive: true });
  await run('npm', ['pack', '--pack-destination', folder]);
  await run('tar', ['-xzf', path.join(folder, `${name}-${version}.tgz`), '-C', home, '--strip-components=1']);
  for (const [dependency, range] of Object.entries(dependencies)) {
    const link = path.join(folder, 'node_modules', dependency);
    mkdirSync(path.dirname(link), { recursive: true });
    const isPacked = range.startsWith('file:');
    symlinkSync(
      isPacked ? path.join(home, range.slice('file:'.length)) : path.resolve('node_modules', dependency),
      link,
    );
  }
  return path.join(home, bin[name]);
}

test("the package asks the registry for none of the project's own names", () => {
  const own = Object.entries(dependencies).filter(([dependency]) => dependency.startsWith('@paddling/'));
  expect(own).toEqual([['@paddling/contract', 'file:contract']]);
});

test('the packed command prints the badge, from the same settings', async () => {
  const command = await install();
  const server = await listen(standIn((url) => answer(SCENARIOS.gust, url, Date.now())));
  const urls = {
    EXPO_PUBLIC_NWS_URL: server.url,
    EXPO_PUBLIC_TIDES_URL: server.url,
    EXPO_PUBLIC_WATER_URL: server.url,
  };
  const options = { cwd: folder, env: { ...process.env, ...urls } };
  const { stdout } = await run(command, ['47.603', '-122.33'], options).finally(server.close);
  expect(stdout).toContain('Red: Gusts 22 mph');
});
