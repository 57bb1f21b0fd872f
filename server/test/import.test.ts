import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { launchFormSchema } from '@paddling/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import * as v from 'valibot';

import { openDatabase } from '../src/db/open';
import { importOsm } from '../src/osm/command';
import { readOsmFile } from '../src/osm/file';
import { loadLaunches } from '../src/osm/load';
import { planImport } from '../src/osm/plan';
import { runCli } from './support/cli';
import { signInAsModerator } from './support/moderator';
import { startPostgres } from './support/postgres';
import { makeTempDir, startTestServer } from './support/server';
import { MAIN_ENGINE, needsPostgres } from './support/suite';

const dir = await makeTempDir();
process.once('exit', () => rmSync(dir, { recursive: true }));

async function saved(content) {
  const path = join(dir, `${randomUUID()} launches.geojson`);
  await writeFile(path, content);
  return path;
}

const RAMP = { leisure: 'slipway' };
const point = (lon, lat) => ({ type: 'Point', coordinates: [lon, lat] });
const feature = (properties, geometry = point(-122.33, 47.61), id = undefined) => ({
  type: 'Feature',
  id,
  properties,
  geometry,
});
const node = (id, tags = RAMP) => feature({ '@type': 'node', '@id': id, ...tags }, point(-122.33 + id / 1000, 47.61));
const north = (meters) => point(-122.33, 47.6099 + meters / 111_195);
const rampAt = (id, metersNorth, tags) => feature({ ...RAMP, ...tags }, north(metersNorth), id);
const collection = (features) => JSON.stringify({ type: 'FeatureCollection', features }, null, 1);
const planText = async (content) => planImport(await readOsmFile(await saved(content)), 'lake');
const plan = (features) => planText(collection(features));

describe('reading an OpenStreetMap export', () => {
  it('takes launches and skips the rest', async () => {
    const launches = [RAMP, { waterway: 'access_point' }, { canoe: 'portage; put_in' }, { whitewater: 'egress' }];
    const others = [{ canoe: 'yes' }, { canoe: 'portage' }, { service: 'slipway' }, { barrier: 'gate' }];
    const closed = [
      { access: 'Private' },
      { access: 'customers' },
      { access: 'members' },
      { access: 'residents' },
      { access: 'permit;employees' },
      { private: 'residents' },
      { access: 'military' },
      { military: 'naval_base' },
      { canoe: 'no' },
      { disused: 'yes' },
    ];
    const tagSets = [...launches, ...others, ...closed.map((tags) => ({ ...RAMP, ...tags }))];
    const result = await plan([...tagSets.map((tags, at) => node(at + 1, tags)), { ...node(99), geometry: null }]);

    assert.deepEqual(
      result.launches.map(({ osmId, name, waterType }) => `${osmId} ${name} ${waterType}`),
      ['node/1 Boat ramp lake', 'node/2 Paddle launch lake', 'node/3 Paddle launch lake', 'node/4 Take-out river'],
    );
    assert.deepEqual(result.skipped, { notLaunches: 4, closed: 10, duplicates: 0, withoutPosition: 1 });
  });

  it('maps amenities, taking a null or blank tag as absent', async () => {
    const all = { ...RAMP, fee: '$5', toilets: 'yes', man_made: 'pier', kayak_rental: 'yes', amenity: 'parking' };
    const none = [{ fee: 'no', toilets: 'no' }, { fee: null, whitewater: null, name: null }, { fee: '' }];
    const { launches } = await plan([all, ...none].map((tags, at) => node(at + 1, { canoe: 'put_in', ...tags })));
    assert.deepEqual(
      launches.map(({ amenities }) => amenities),
      [['parking', 'restroom', 'ramp', 'dock', 'rental', 'fee'], [], [], []],
    );
  });

  it('names a place that is only for getting out as a take-out', async () => {
    const beside = (id, at, tags) => ({ ...node(id, tags), geometry: node(at).geometry });
    const { launches } = await plan([
      node(1, { ...RAMP, canoe: 'egress' }),
      node(2, { whitewater: 'egress', name: 'Mill Dam' }),
      node(3, { whitewater: 'egress', name: 'Mill Dam Takeout' }),
      node(4, { canoe: 'put_in;egress', name: 'Both ways' }),
      node(7),
      beside(8, 7, { canoe: 'egress' }),
    ]);
    assert.deepEqual(
      launches.map(({ name }) => name),
      ['Take-out', 'Mill Dam (take-out)', 'Mill Dam Takeout', 'Both ways', 'Take-out'],
    );
  });

  it("reads Overpass's own JSON, whichever way the query asked for positions", async () => {
    const [southwest, northeast] = [
      { lat: 47.609, lon: -122.331 },
      { lat: 47.611, lon: -122.329 },
    ];
    const middle = { lat: 47.61, lon: -122.33 };
    const way = { type: 'way', id: 7, nodes: [1, 2] };
    const corners = [southwest, northeast].map((corner, at) => ({ type: 'node', id: at + 1, ...corner }));
    const relation = {
      type: 'relation',
      id: 7,
      members: [
        { type: 'way', ref: 7 },
        { type: 'relation', ref: 7 },
      ],
    };
    const bounds = { minlat: southwest.lat, minlon: southwest.lon, maxlat: northeast.lat, maxlon: northeast.lon };
    for (const [launch, ...parts] of [
      [
        { type: 'node', id: 7, ...middle },
        { type: 'node', id: 7, ...middle },
      ],
      [{ ...way, center: middle }],
      [{ ...way, geometry: [southwest, null, northeast] }],
      [way, ...corners],
      [{ ...relation, bounds }],
      [relation, way, ...corners],
    ]) {
      const result = await planText(
        JSON.stringify({ version: 0.6, elements: [{ ...launch, tags: RAMP }, ...parts] }, null, 1),
      );
      assert.deepEqual(
        result.launches.map(({ osmId, lat, lon }) => ({ osmId, lat, lon })),
        [{ osmId: `${launch.type}/7`, ...middle }],
      );
      assert.deepEqual(result.droppedIds, []);
    }
    assert.equal((await planText(JSON.stringify({ elements: [{ ...way, tags: RAMP }] }))).skipped.withoutPosition, 1);
  });

  it('makes a valid launch whatever the name', () => {
    const property = fc.property(
      fc.string({ unit: 'binary', maxLength: 90, size: 'max' }),
      fc.constantFrom('put_in', 'egress'),
      (name, canoe) => {
        const tagged = { number: 1, osmId: 'node/1', tags: { canoe, name }, geometry: point(-122.33, 47.61) };
        const [launch] = planImport([tagged], 'bay').launches;
        assert.equal(v.parse(launchFormSchema, launch).name, launch.name);
      },
    );
    fc.assert(property, {
      seed: 7,
      numRuns: 500,
      examples: [
        [`${'a'.repeat(59)}🛶`, 'put_in'],
        [`${'a'.repeat(48)}🛶`, 'egress'],
        ['A1', 'egress'],
      ],
    });
  });

  it('reads the same way from every exporter and shape', async () => {
    const ring = [
      [-122.331, 47.609],
      [-122.329, 47.609],
      [-122.329, 47.611, 12],
      [-122.331, 47.609],
    ];
    const spellings = [
      feature({ ...RAMP, '@type': 'way', '@id': 7 }, { type: 'LineString', coordinates: ring }),
      feature(RAMP, { type: 'Polygon', coordinates: [ring] }, 'w7'),
      feature(RAMP, { type: 'MultiPolygon', coordinates: [[ring]] }, 'a14'),
      feature({ ...RAMP, '@id': 'way/7', '@geometry': 'center', '@relations': [{ rel: 1 }] }, undefined, 'way/7'),
      feature({ ...RAMP, osm_id: 'way/7' }),
      feature({ ...RAMP, osm_id: '7', osm_type: 'way' }, undefined, 1),
      feature({ ...RAMP, osm_id: 7 }, { type: 'LineString', coordinates: ring }),
      feature(
        { osm_id: null, osm_way_id: '7', other_tags: '"leisure"=>"slipway"' },
        { type: 'MultiPolygon', coordinates: [[ring]] },
      ),
    ];
    for (const features of [...spellings.map((one) => [one]), spellings]) {
      const { launches } = await plan(features);
      assert.deepEqual(
        launches.map(({ osmId, lat, lon }) => [osmId, lat, lon]),
        [['way/7', 47.61, -122.33]],
      );
    }
  });

  it('merges a ramp mapped twice within 25 m, in either order', async () => {
    const features = [rampAt('w1', 24, { name: 'Cedar ramp', fee: 'yes' }), rampAt('n2', 0), rampAt('w3', -26)];
    const { launches } = await plan(features);

    assert.deepEqual(
      launches.map(({ osmId, name, amenities }) => [osmId, name, amenities]),
      [
        ['node/2', 'Cedar ramp', ['ramp', 'fee']],
        ['way/3', 'Boat ramp', ['ramp']],
      ],
    );
    assert.deepEqual((await plan(features.toReversed())).launches, launches);
  });

  it('takes a ramp as private when any copy of it is, unless it is tagged as public', async () => {
    const longWay = (id, tags) =>
      feature({ ...RAMP, ...tags }, { type: 'LineString', coordinates: [0, 80].map((m) => north(m).coordinates) }, id);
    const PRIVATE = { access: 'private' };
    for (const [features, published] of [
      [[rampAt('n1', 0, PRIVATE), rampAt('w2', 10)], []],
      [[rampAt('n1', 0), longWay('w2', PRIVATE)], []],
      [[rampAt('n1', 0, PRIVATE), longWay('w2')], []],
      [[rampAt('n1', 0), rampAt('w2', 10, { other_tags: '"name"=>"\\"A\\"","access"=>"private"' })], []],
      [[rampAt('n1', 0, PRIVATE), rampAt('w2', 10, { access: 'yes' })], ['way/2']],
      [[rampAt('n1', 0, PRIVATE), rampAt('w2', 26)], ['way/2']],
    ]) {
      const { launches, droppedIds } = await plan(features);
      assert.deepEqual([launches.map(({ osmId }) => osmId), droppedIds.length], [published, 2 - published.length]);
    }
  });

  it('keeps the two ends of a portage apart, each where it is', async () => {
    const places = async (...features) =>
      (await plan(features)).launches.map(({ name, lat }) => [name, Math.round((lat - 47.6099) * 111_195)]);
    const [OUT, IN, BOTH] = [{ canoe: 'egress' }, { canoe: 'put_in' }, { canoe: 'put_in;egress' }];
    const [takeOut, ramp] = [
      ['Take-out', 22],
      ['Boat ramp', 0],
    ];
    assert.deepEqual(await places(rampAt('n1', 0, IN), rampAt('n2', 22, OUT)), [ramp, takeOut]);
    assert.deepEqual(await places(rampAt('n1', 0, BOTH), rampAt('w2', 22, OUT)), [ramp, takeOut]);
    assert.deepEqual(await places(rampAt('n1', 0, BOTH), rampAt('n2', 22, BOTH)), [ramp, ['Boat ramp', 22]]);
    assert.deepEqual(await places(rampAt('n1', 0, BOTH), rampAt('w2', 22, BOTH)), [ramp]);
    assert.deepEqual(await places(rampAt('n1', 0), rampAt('n2', 22, OUT)), [takeOut]);
    assert.deepEqual(await places(rampAt('n1', 3, { name: 'Below' }), rampAt('n2', 22, OUT), rampAt('n3', 0, IN)), [
      ['Below', 0],
      takeOut,
    ]);
  });

  it('reads a byte-order mark, Windows line ends, decomposed accents, a text sequence and one feature a line alike', async () => {
    const features = [node(1, { ...RAMP, name: 'Peña Blanca' }), node(2)];
    const clean = collection(features);
    const sequence = features.map((one) => `\u001e${JSON.stringify(one)}\n`).join('');
    const byLine = features.map((one) => `${JSON.stringify(one)}\r\n\r\n`).join('');
    for (const text of [byLine, `\ufeff${clean}`, clean.replaceAll('\n', '\r\n'), clean.normalize('NFD'), sequence]) {
      assert.deepEqual(await planText(text), await planText(clean));
    }
  });

  it('names the cause when it cannot read a file', async () => {
    const good = collection([node(1, { ...RAMP, name: 'Peña' })]);
    for (const [content, message] of [
      ['', /is empty/],
      [good.slice(0, -20), /not JSON, or is cut short/],
      ['<?xml version="1.0"?><osm/>', /is XML/],
      [`${JSON.stringify(node(1))}\n{"type":`, /Record 2 of .* cut short/],
      [Buffer.from(`\ufeff${good}`, 'utf16le'), /not UTF-8/],
      [Buffer.from(good, 'latin1'), /not UTF-8/],
      ['{"type":"Topology"}', /not GeoJSON/],
      ['{"elements":[],"remark":"runtime error: Query timed out"}', /did not finish .* timed out/],
      ['{"elements":[{"type":"node"}]}', /not Overpass JSON \(at elements.0.id/],
      [collection([feature(RAMP)]), /Feature 1 has no OpenStreetMap ID.*-a type,id/],
      [collection([node(1), feature(RAMP, point(47.61, -122.33), 'n2')]), /Feature 2 .*\[longitude, latitude\]/],
      [collection([node(1), feature(RAMP, point(39.77, -86.16), 'n2')]), /Feature 2 .* swapped/],
      [collection([feature({ tags: RAMP }, undefined, 'n1')]), /No feature is tagged as a launch/],
    ]) {
      await assert.rejects(planText(content), message);
    }
    await assert.rejects(readOsmFile(join(dir, 'missing.geojson')), /Cannot read .*ENOENT/);
  });
});

describe('loading it', () => {
  it('changes nothing the second time, then follows the file', async (t) => {
    const database = await MAIN_ENGINE.start();
    const { db, close } = await openDatabase({ dataDir: join(dir, 'data'), databaseUrl: database.url }, () => {});
    t.after(() => close().then(database.stop));
    const load = async (features) => loadLaunches(db, await plan(features), new Date());
    const rows = async () => (await db.execute(sql`select * from launches order by osm_id`)).rows;
    const features = Array.from({ length: 2500 }, (_, at) => node(at + 1, { ...RAMP, name: `O'Neil's "${at}" \\` }));

    assert.deepEqual(await load(features), { added: 2500, updated: 0, withdrawn: 0 });
    const first = await rows();
    assert.equal(first[0].name, `O'Neil's "0" \\`);
    assert.deepEqual(await load(features), { added: 0, updated: 0, withdrawn: 0 });
    assert.deepEqual(await rows(), first);

    const withoutGeometry = features.map((each) => ({ ...each, geometry: null }));
    assert.deepEqual(await load(withoutGeometry), { added: 0, updated: 0, withdrawn: 0 });

    const newer = [node(1, { ...RAMP, name: 'Renamed' }), node(2, { ...RAMP, access: 'private' }), node(9000)];
    assert.deepEqual(await load(newer), { added: 1, updated: 1, withdrawn: 1 });
    const [renamed, ...rest] = await rows();
    assert.deepEqual([renamed.id, renamed.name, rest.length], [first[0].id, 'Renamed', 2499]);
  });

  it("reaches a running server's next search, and respects its moderators", needsPostgres, async (t) => {
    const database = await startPostgres();
    const server = await startTestServer({ DATABASE_URL: database.url });
    t.after(() => server.stop().then(database.stop));
    const file = await saved(collection([node(1), node(2)]));
    const settings = { DATABASE_URL: database.url };
    const found = async () => (await server.guest.launches.search()).body.launches;

    assert.deepEqual(await found(), []);
    assert.match((await runCli(['import-osm', file, '--water-type', 'Bay'], settings)).stdout, /Added 2,/);
    const [first, second] = await found();
    assert.deepEqual([first.source, first.waterType], ['osm', 'bay']);
    assert.equal((await (await server.signIn()).launches.delete(first.id)).status, 403);

    await (await signInAsModerator(server)).decide('remove', 'launch', first.id);
    assert.match(await importOsm({ databaseUrl: database.url }, file, 'bay', new Date()), /Added 0,/);
    assert.deepEqual(await found(), [second]);
  });

  it('exits with 1 and one clear message on bad arguments', async () => {
    for (const [args, message] of [
      [['import-osm'], /^Usage/],
      [
        ['import-osm', 'a.geojson', '--water-type', 'pond'],
        /^--water-type must be one of river, lake, coast, bay. .*\n$/,
      ],
      [['import-osm', 'a.geojson'], /^--water-type must be one of/],
    ]) {
      const { status, stderr } = await runCli(args, { DATA_DIR: join(dir, 'unused') });
      assert.equal(status, 1);
      assert.match(stderr, message);
    }
  });
});
