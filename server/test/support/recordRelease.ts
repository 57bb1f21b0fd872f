// Writes test/release-<version>: that release's server takes these posts over HTTP, on PostgreSQL 15, with the development
// secret. Run `npx tsx <this file> <version>` in `server` of a checkout of it: 56b2a18 for 0.1.0, a7970d0 for 0.2.0.
import { execFileSync } from 'node:child_process';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

const [version] = process.argv.slice(2);
const support = (name) => import(resolve(`test/support/${name}.ts`));
const here = (name) => new URL(`../release-${version}/${name}`, import.meta.url);
const [{ runCli }, { startPostgres }, { startTestServer }, { hide, jpeg }] = await Promise.all(
  ['cli', 'postgres', 'server', 'suite'].map(support),
);

const database = await startPostgres();
const server = await startTestServer({ DATABASE_URL: database.url });
const geometry = { type: 'Point', coordinates: [-122.34, 47.62] };
const ramp = resolve(server.dataDir, 'ramp.geojson');
await writeFile(ramp, JSON.stringify({ type: 'Feature', id: 'n1', properties: { leisure: 'slipway' }, geometry }));
await runCli(['import-osm', ramp], { DATABASE_URL: database.url });

const owner = await server.signIn('owner@example.com');
const launch = {
  name: `Peña's "ramp" 🛶`,
  amenities: ['parking', 'fee'],
  notes: 'Gate shuts at dusk.\nMind the \\ post.',
};
await owner.launches.create(launch, [await jpeg('red'), await jpeg('blue')]);
const hazard = (await owner.hazards.create({}, [await jpeg('green')])).body;
const kim = await server.signIn('kim@example.com');
await kim.hazards.confirm(hazard.id);
if (version !== '0.1.0') {
  const renewed = (await owner.hazards.create({ description: 'Renewed by its owner' })).body;
  await owner.hazards.confirm(renewed.id);
  const moved = (await owner.hazards.create()).body;
  await kim.hazards.confirm(moved.id);
  await owner.hazards.edit(moved.id, { lat: 47.63, description: 'Confirmed, then moved' });
}
await hide(server, 'launches', (await owner.launches.create({ name: 'Hidden ramp' })).body.id);

const replies = {
  recordedAt: new Date(),
  session: { token: owner.token, deviceId: owner.deviceId },
  contributions: (await owner.contributions()).body,
  launches: (await owner.launches.search()).body.launches,
  hazards: (await owner.hazards.search()).body.hazards,
};
await mkdir(here(''), { recursive: true });
await writeFile(here('replies.json'), `${JSON.stringify(replies, null, 2)}\n`);
const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', database.url], { encoding: 'utf8' });
// Comments, blank lines and psql's own commands are left out.
await writeFile(here('database.sql'), dump.replace(/^(--.*|\\(un)?restrict .*|)\n/gm, ''));
await rm(here('photos'), { recursive: true, force: true });
await cp(resolve(server.dataDir, 'photos'), here('photos'), { recursive: true });
await server.stop().then(database.stop);
