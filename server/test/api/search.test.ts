import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { it } from 'node:test';

import {
  CELL_MARGIN_MI,
  hazardSearchReplySchema,
  launchSearchReplySchema,
  roundToCell,
  ROUTES,
  SEARCH_RADII_MI,
} from '@paddling/contract';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import fc from 'fast-check';
import * as v from 'valibot';

import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { HOUR_MS } from '../../src/time';
import { clientFor, SEATTLE } from '../support/client';
import { startPostgres } from '../support/postgres';
import { BARE_ENV, makeTempDir } from '../support/server';
import { assertRefused, describeApi, eventually, hide, needsPostgres, times } from '../support/suite';

const milesBetween = (one, other) => distance([one.lon, one.lat], [other.lon, other.lat], { units: 'miles' });

function travel({ lat, lon }, miles, bearing) {
  const [endLon, endLat] = destination([lon, lat], miles, bearing, { units: 'miles' }).geometry.coordinates;
  return { lat: endLat, lon: ((endLon + 540) % 360) - 180 };
}

const PORTLAND = { lat: 45.52, lon: -122.68 };
const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);

describeApi('search', (world) => {
  const names = async (point, radiusMi) =>
    (await world.b.guest.launches.search(point, radiusMi)).body.launches.map(({ name }) => name);

  it('serves the second search of a cell from the cache, which holds no more than the cell', async () => {
    const owner = await world.a.signIn();
    await owner.launches.create();
    const first = await owner.launches.search({ lat: 47.6062, lon: -122.3321 });
    const second = await world.b.guest.launches.search({ lat: 47.6139, lon: -122.3268 });

    assert.deepEqual(v.parse(launchSearchReplySchema, first.body), { ...second.body, cached: false });
    assert.deepEqual([second.body.cached, second.body.launches.length], [true, 1]);
    assert.equal(second.headers.get('cache-control'), 'no-store');
    const [{ expires_at: expiresAt, ...row }, ...others] = await world.a.searchCache();
    assert.ok(expiresAt);
    assert.deepEqual(others, []);
    assert.deepEqual(row, {
      cell_key: '47.61,-122.33',
      radius_mi: 10,
      results: { launches: first.body.launches, truncated: false },
    });
    assert.equal((await world.b.guest.launches.search(SEATTLE, 5)).body.cached, false);
  });

  it('deletes a cached search after 24 hours', async () => {
    await names();
    await world.advanceClock(23.9 * HOUR_MS);
    assert.equal((await world.b.guest.launches.search()).body.cached, true);
    await world.advanceClock(0.1 * HOUR_MS);
    await eventually(async () => (await world.a.searchCache()).length === 0);
  });

  it('answers when the cache cannot be written to, as on a full disk', async (t) => {
    await (await world.a.signIn()).launches.create({ name: 'Still found' });
    await world.a.query(`create function fill_disk() returns trigger language plpgsql as 'begin raise disk_full; end'`);
    await world.a.query('create trigger fill before insert on launch_search_cache execute function fill_disk()');
    t.after(() => world.a.query('drop function fill_disk cascade'));

    assert.deepEqual(await names(), ['Still found']);
    await eventually(() => world.b.log().includes('"message":"53100"'));
  });

  it('refuses an exact position or an unlisted radius, and stores nothing', async () => {
    for (const route of [ROUTES.searchLaunches, ROUTES.searchHazards]) {
      const refused = await world.a.guest.send(route, { json: { ...SEATTLE, radiusMi: 500 } });
      assert.deepEqual(Object.keys(assertRefused(refused, 'invalid').fields), ['lat', 'lon', 'radiusMi']);
    }
    await world.a.guest.hazards.search();
    assert.deepEqual(await world.a.searchCache(), []);
  });

  it('shows an add, an edit, a move, a hiding and a deletion in the very next search', async () => {
    const owner = await world.a.signIn();
    const edge = travel(roundToCell(SEATTLE), 25.4, 70);
    const both = async () => [await names(SEATTLE, 25), await names(PORTLAND)];
    assert.deepEqual(await both(), [[], []]);

    const { id } = (await owner.launches.create({ ...edge, name: 'First' })).body;
    assert.equal((await world.b.guest.launches.search(PORTLAND)).body.cached, true);
    assert.deepEqual(await both(), [['First'], []]);
    await owner.launches.edit(id, { ...edge, name: 'Renamed' });
    assert.deepEqual(await both(), [['Renamed'], []]);
    await owner.launches.edit(id, { ...PORTLAND, name: 'Moved' });
    assert.deepEqual(await both(), [[], ['Moved']]);
    await hide(world.a, 'launches', id);
    assert.deepEqual(await both(), [[], []]);

    const second = (await owner.launches.create({ name: 'Second' })).body;
    assert.deepEqual(await both(), [['Second'], []]);
    await owner.launches.delete(second.id);
    assert.deepEqual(await both(), [[], []]);
  });

  it('never caches a result from before a save that raced it', async () => {
    const owners = await times(2, () => world.a.signIn());
    for (let round = 0; round < 6; round += 1) {
      const place = { lat: 40, lon: -100 + round };
      const searched = [];
      let saving = true;
      const searchers = times(6, async (lane) => {
        for (let step = 0; saving && step < 10; step += 1) {
          const cell = { lat: place.lat + lane / 100, lon: place.lon + step / 100 };
          searched.push(cell);
          await world.either(lane).guest.launches.search(cell);
        }
      });
      await owners[round % 2].on(world.either(round)).launches.create({ ...place, name: 'Raced' });
      saving = false;
      await searchers;
      for (const found of await Promise.all(searched.map((cell) => names(cell)))) assert.deepEqual(found, ['Raced']);
    }
  });

  it('loses nothing at the edge of the radius, anywhere, and stops at the margin', async () => {
    const place = fc.record({ lat: degrees(89), lon: degrees(180) });
    const examples = [
      [{ lat: 0.004999, lon: 0.004999 }, 5, 45],
      [{ lat: 51.8, lon: 179.99 }, 25, 90],
      [{ lat: 51.8, lon: -179.996 }, 10, -90],
      [{ lat: 89.9, lon: 10 }, 25, 0],
    ];
    const bearings = fc.integer({ min: -180, max: 180 });
    const property = fc.asyncProperty(
      place,
      fc.constantFrom(...SEARCH_RADII_MI),
      bearings,
      async (at, radiusMi, bearing) => {
        const owner = await world.a.signIn();
        const inside = travel(at, radiusMi, bearing);
        const outside = travel(roundToCell(at), radiusMi + CELL_MARGIN_MI + 0.01, bearing);
        for (const kind of ['launches', 'hazards']) {
          const ids = async () => (await owner[kind].search(at, radiusMi)).body[kind].map(({ id }) => id);
          // The API takes only US spots, so the posts are moved in the table.
          const postAt = async ({ lat, lon }) => {
            const { id } = (await owner[kind].create()).body;
            await world.a.query(`update ${kind} set lat = ${lat}, lon = ${lon} where id = '${id}'`);
            return id;
          };
          const [near, far] = [await postAt(inside), await postAt(outside)];
          const found = await ids();
          assert.deepEqual([found.includes(near), found.includes(far)], [true, false]);
        }
        // Deleting a launch at the edge must drop the search that was just cached.
        const [{ id }] = await world.a.query(
          `select id from launches where lat = ${inside.lat} and lon = ${inside.lon}`,
        );
        await owner.launches.delete(id);
        assert.equal((await owner.launches.search(at, radiusMi)).body.cached, false);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 8, examples });
  });

  it('keeps the nearest and says so when there are too many', async () => {
    const cell = roundToCell(SEATTLE);
    const rows = `${cell.lat} + n / 1e4, ${cell.lon}, now(), now() + '1 year'`;
    const series = 'from generate_series(1001, 1, -1) n';
    await world.a.query(`insert into launches (lat, lon, updated_at, created_at, name, water_type, amenities, notes)
        select ${rows}, 'Ramp', 'lake', '{}', '' ${series}`);
    await world.a.query(`insert into hazards (lat, lon, updated_at, created_at, type, description)
        select ${rows}, 'dam', 'Low-head dam' ${series}`);

    for (const [kind, schema] of [
      ['launches', launchSearchReplySchema],
      ['hazards', hazardSearchReplySchema],
    ]) {
      const reply = v.parse(schema, (await world.a.guest[kind].search(cell, 10)).body);
      const miles = reply[kind].map((item) => milesBetween(cell, item));
      assert.deepEqual([reply.truncated, miles.length], [true, 1000]);
      assert.deepEqual(
        miles,
        miles.toSorted((one, other) => one - other),
      );
      assert.ok(reply[kind].at(-1).lat < cell.lat + 0.10005);
      assert.equal((await world.a.guest[kind].search(cell, 5)).body.truncated, false);
    }
  });
});

it(
  'keeps the cache under its cap in bytes, both between sweeps and after one, and keeps the newest',
  needsPostgres,
  async (t) => {
    const [database, DATA_DIR] = [await startPostgres(), await makeTempDir()];
    const settings = { ...BARE_ENV, DATABASE_URL: database.url, DATA_DIR, SEARCH_CACHE_MB: '1', LOG_LEVEL: 'error' };
    let server;
    t.after(async () => {
      await server.stop();
      await Promise.all([database.stop(), rm(DATA_DIR, { recursive: true })]);
    });
    const query = async (text) => (await server.db.execute(text)).rows;
    const stored = async () =>
      Number((await query('select sum(pg_column_size(results)) as bytes from launch_search_cache'))[0].bytes);
    const search = async (round, step) => {
      const guest = clientFor(`http://127.0.0.1:${server.port}`);
      return (await guest.launches.search({ lat: 47 + step / 100, lon: -122 + round / 100 }, 25)).body;
    };

    // Each start sweeps once, and no other sweep falls within the test.
    for (let round = 0; round < 5; round += 1) {
      await server?.stop();
      server = await startServer(readSettings(settings), {
        now: () => new Date(),
        log: process.stderr,
        sweepIntervalMs: HOUR_MS,
      });
      if (round === 0) {
        await query(`insert into launches (lat, lon, updated_at, created_at, name, water_type, amenities, notes)
        select 47.1, -122, now(), now(), (select string_agg(md5(n || ' ' || m), '') from generate_series(1, 30) m), 'lake', '{}', ''
        from generate_series(1, 100) n`);
      }
      for (let step = 0; step < 12; step += 1) assert.equal((await search(round, step)).launches.length, 100);
      assert.ok((await stored()) <= 2 ** 20);
    }
    assert.deepEqual(await times(3, async (n) => (await search([0, 3, 4][n], 0)).cached), [false, true, true]);
  },
);

it('rounds to a cell that is its own rounding and within the margin', () => {
  const property = fc.property(degrees(90), degrees(180), (lat, lon) => {
    const cell = roundToCell({ lat, lon });
    assert.deepEqual(roundToCell(cell), cell);
    assert.match(JSON.stringify([cell.lat, cell.lon]), /^\[-?\d+(\.\d\d?)?,-?\d+(\.\d\d?)?]$/);
    assert.ok(milesBetween(cell, { lat, lon }) < CELL_MARGIN_MI);
  });
  fc.assert(property, { seed: 5, numRuns: 2000, examples: [[0.004999, -0.004999]] });
});
