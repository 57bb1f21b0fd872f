import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, before, beforeEach, describe, it } from 'node:test';

import { pathTo, ROUTES } from '@paddling/contract';

import { DAY_MS } from '../src/time';
import { LAUNCH, multipart } from './support/client';
import { startTestServer } from './support/server';
import { assertRefused, countStatus, eventually, jpeg, picture, times } from './support/suite';

describe('over HTTP, on the embedded database', () => {
  let server;
  before(async () => {
    server = await startTestServer({
      RATE_LIMIT_FACTOR: '1',
      SWEEP_INTERVAL_MS: '500',
      TRUSTED_PROXIES: '127.0.0.0/8',
      OPERATOR_CONTACT: 'Write to <privacy@example.com>',
    });
  });
  beforeEach(() => server.reset());
  after(() => server.stop());

  it('reports its health', async () => {
    assert.deepEqual((await server.guest.send(ROUTES.health)).body, { status: 'ok' });
  });

  it("serves the privacy policy with the operator's contact as text", async () => {
    const { headers, body } = await server.guest.send(ROUTES.privacy);
    assert.equal(headers.get('content-type'), 'text/html; charset=utf-8');
    assert.match(String(body), /Write to &lt;privacy@example.com&gt;/);
  });

  it('refuses a place search of one letter', async () => {
    assertRefused(await server.guest.send(ROUTES.searchPlaces, { json: { query: ' a ' } }), 'invalid');
  });

  it('leaves no byte of an expired search in its table', async () => {
    const bytesOnDisk = async () => (await server.query(`select pg_relation_size('launch_search_cache') n`))[0].n;
    await server.guest.launches.search();
    assert.ok((await bytesOnDisk()) > 0);
    await server.advanceClock(DAY_MS);
    await eventually(async () => (await bytesOnDisk()) === 0);
  });

  it('opens the API and photos to other origins, errors included, and not moderation', async () => {
    const origin = { origin: 'http://localhost:8081' };
    const preflight = (path) =>
      server.guest.send(
        { method: 'OPTIONS', path },
        {
          headers: {
            ...origin,
            'access-control-request-method': 'PUT',
            'access-control-request-headers': 'authorization',
          },
        },
      );
    const allowed = ({ headers }) => headers.get('access-control-allow-origin');
    const { photoUrl } = (await (await server.signIn()).hazards.create({}, [await jpeg()])).body;
    const [api, photo] = [await preflight('/v1/launches/1'), await server.guest.get(photoUrl, origin)];

    assert.deepEqual([api, photo, await server.guest.get(ROUTES.contributions.path, origin)].map(allowed), [
      '*',
      '*',
      '*',
    ]);
    assert.match(api.headers.get('access-control-allow-methods'), /PUT, DELETE/);
    assert.equal(api.headers.get('access-control-allow-headers'), 'authorization');
    assert.equal(photo.headers.get('cross-origin-resource-policy'), 'cross-origin');
    assert.deepEqual(
      [await preflight('/moderation/decisions'), await server.guest.get('/moderation', origin)].map(allowed),
      [null, null],
    );
  });

  it('answers a broken request in the error format', async () => {
    const headers = { 'content-type': 'application/json' };
    const bodies = ['{', '', 'null', '[]', '['.repeat(8000) + ']'.repeat(8000), '{"__proto__":{}}'];
    for (const body of bodies)
      assertRefused(await server.guest.send(ROUTES.searchHazards, { body, headers }), 'invalid');
    assertRefused(
      await server.guest.send(ROUTES.searchHazards, { body: new URLSearchParams({ lat: '1' }) }),
      'invalid',
    );
    assertRefused(await server.guest.get('/v1/launches/%zz'), 'invalid');
    assertRefused(await server.guest.get('/photos/..%2Fdatabase%2FPG_VERSION.jpg'), 'not_found');
    assertRefused(await server.guest.get('/nowhere'), 'not_found');
  });

  // PGlite never yields to the event loop, so only here can a save miss the hang-up.
  it('drops a save whose client hangs up after sending it', async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const { body: before } = await owner.launches.create();
    const photo = await picture('teal', 1600, 1200).jpeg().toBuffer();
    const data = {
      ...LAUNCH,
      name: 'Canceled',
      idempotencyKey: randomUUID(),
      keepPhotoUrls: [],
      deviceId: owner.deviceId,
    };

    for (const [route, photos] of [
      [ROUTES.createLaunch, [photo]],
      [ROUTES.editLaunch, [photo]],
      [ROUTES.createLaunch, []],
    ]) {
      const encoded = new Response(multipart(data, photos));
      const headers = { authorization: `Bearer ${owner.token}`, 'content-type': encoded.headers.get('content-type') };
      const body = Buffer.from(await encoded.arrayBuffer());
      // The server is paused until the client has gone, so it cannot win a race with the hang-up.
      process.kill(server.pid, 'SIGSTOP');
      try {
        const upload = request(server.url + pathTo(route, before.id), { method: route.method, headers, agent: false });
        await once(upload.on('error', () => {}).end(body), 'finish');
        upload.destroy();
      } finally {
        process.kill(server.pid, 'SIGCONT');
      }
      // This save starts later and has more to encode, so it ends after that one.
      await other.launches.create({}, [photo, photo]);
    }
    assert.deepEqual((await owner.contributions()).body.launches, [before]);
    assert.equal((await server.photoFiles()).length, 6);
  });

  it('leaves room for 200 people behind one address, and limits each address behind the proxy', async () => {
    for (const [route, limit] of [
      [ROUTES.searchLaunches, 4000],
      [ROUTES.searchHazards, 4000],
      [ROUTES.searchPlaces, 4000],
      [ROUTES.requestCode, 400],
    ]) {
      const { headers } = await server.guest.send(route, { json: {}, headers: { 'x-forwarded-for': '192.0.2.1' } });
      assert.equal(Number(headers.get('x-ratelimit-remaining')), limit - 1);
    }

    const guess = (address) => server.guest.send(ROUTES.signIn, { json: {}, headers: { 'x-forwarded-for': address } });
    assert.equal(countStatus(await times(403, () => guess('192.0.2.1')), 429), 3);
    assert.ok(assertRefused(await guess('192.0.2.1'), 'rate_limited').retryAfterSeconds > 0);
    assertRefused(await guess('192.0.2.2'), 'invalid');
  });

  it('logs no position, search text, address, email, code or token, even when the database fails', async () => {
    const user = await server.signIn('secretive@example.com');
    const place = { lat: 44.987654, lon: -93.276543, name: 'Whispering Cove' };
    const { id } = (await user.launches.create(place)).body;
    await user.launches.get(id);
    await user.launches.search(place);
    await user.send(ROUTES.searchPlaces, {
      json: { query: 'Kalamazoo'.repeat(20) },
      headers: { 'x-forwarded-for': '192.0.2.9' },
    });
    for (const path of ['/nowhere/Kalamazoo?lat=44.99', '/health?lat=44.99', '/%zz?lat=44.99']) await user.get(path);

    await server.query('alter table launches rename to mislaid');
    const failures = [await user.launches.create(place, [await jpeg()]), await user.launches.search(place, 5)];
    for (const failure of failures) assert.doesNotMatch(assertRefused(failure, 'server_error').message, /launches/);
    assert.deepEqual(await server.photoFiles(), []);

    await eventually(() => server.log().includes('"route":"/v1/launches/search","status":500'));
    const log = server.log().replace(/"(time|pid)":\d+|"hostname":"[^"]*"/g, '');
    assert.match(log, /"message":"42P01"/);
    const secrets = ['44.9', '93.2', 'Whispering', 'Kalamazoo', '127.0.0.1', '192.0.2', 'secretive', id];
    for (const secret of [...secrets, user.token, user.deviceId, server.codeFor(user.email)]) {
      assert.ok(!log.includes(secret), `The log holds ${secret}`);
    }
  });
});
