import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { it } from 'node:test';

import { PHOTO_BYTES_MAX, ROUTES } from '@paddling/contract';
import sharp from 'sharp';

import { HOUR_MS } from '../../src/time';
import { LAUNCH, multipart } from '../support/client';
import {
  assertRefused,
  describeApi,
  eventually,
  jpeg,
  needsRecordings,
  picture,
  RECORDED_PHOTOS,
  times,
} from '../support/suite';

const needsLinux = { skip: process.platform !== 'linux' && 'It reads /proc' };

const thumbnail = (image) => image.resize(16, 16, { fit: 'fill' }).greyscale().raw().toBuffer();
/** A camera file at a size that the server takes, with its metadata and its pixels' orientation unchanged. */
const cameraFile = async (name) =>
  sharp(await readFile(join(RECORDED_PHOTOS, name)))
    .resize(2048, 2048, { fit: 'inside' })
    .keepMetadata()
    .toBuffer();
const difference = (one, other) => one.reduce((sum, value, at) => sum + Math.abs(value - other[at]), 0) / one.length;

describeApi('photos', (world) => {
  async function served(upload) {
    const { body } = await (await world.a.signIn()).hazards.create({}, [upload]);
    return (await world.b.guest.get(body.photoUrl)).body;
  }

  it('strips the metadata of real camera files', needsRecordings, async () => {
    for (const name of ['iphone-4-gps.jpg', 'sony-hx5v-gps.jpg', 'canon-sx60-rotated.jpg']) {
      const original = await cameraFile(name);
      assert.ok((await sharp(original).metadata()).exif);
      const { exif, xmp, iptc } = await sharp(await served(original)).metadata();
      assert.deepEqual([exif, xmp, iptc], [undefined, undefined, undefined]);
    }
  });

  it('turns a rotated camera file upright', needsRecordings, async () => {
    const original = await cameraFile('canon-sx60-rotated.jpg');
    const stored = await served(original);
    const { width, height } = await sharp(stored).metadata();
    const seen = await thumbnail(sharp(stored));

    assert.deepEqual([width, height], [1200, 1600]);
    assert.ok(difference(seen, await thumbnail(sharp(original).rotate(90))) < 3);
    assert.ok(difference(seen, await thumbnail(sharp(original).rotate(270))) > 10);
  });

  it('stores JPEG, PNG and WebP as a bare JPEG of bounded size', async () => {
    for (const format of ['jpeg', 'png', 'webp']) {
      const upload = picture('teal', 2048, 1024).withExif({ IFD3: { GPSLatitude: '47/1 36/1 22/1' } });
      const stored = await served(Buffer.concat([await upload[format]().toBuffer(), Buffer.from('<script>')]));
      const { format: storedFormat, width, height, exif } = await sharp(stored).metadata();
      assert.deepEqual([storedFormat, width, height, exif], ['jpeg', 1600, 800, undefined]);
      assert.ok(!stored.includes('<script>'));
    }
  });

  it('refuses anything else, and leaves no file of the good photo sent with it', async () => {
    const owner = await world.a.signIn();
    const whole = await picture('teal', 800, 600).jpeg().toBuffer();
    const uploads = [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      await picture().gif().toBuffer(),
      await picture().tiff().toBuffer(),
      whole.subarray(0, whole.length / 2),
      Buffer.from('not a picture'),
      Buffer.alloc(0),
    ];
    for (const upload of uploads) {
      assert.ok(assertRefused(await owner.launches.create({}, [whole, upload]), 'bad_photo').fields.photos);
    }
    assert.deepEqual(await world.a.photoFiles(), []);
  });

  it('keeps, reorders, adds and deletes photos in one edit', async () => {
    const owner = await world.a.signIn();
    const { id, photoUrls } = (await owner.launches.create({}, await times(4, () => jpeg()))).body;
    const keepPhotoUrls = [photoUrls[2], photoUrls[0]];
    const added = [await jpeg('red')];

    await owner.launches.edit(id, { keepPhotoUrls }, added);
    const retried = (await owner.launches.edit(id, { keepPhotoUrls }, added)).body.photoUrls;
    assert.deepEqual(retried.slice(0, -1), keepPhotoUrls);
    assert.equal((await world.a.photoFiles()).length, 3);
    assertRefused(await owner.get(photoUrls[1]), 'not_found');
    assert.ok((await sharp((await owner.get(retried[2])).body).stats()).dominant.r > 200);
  });

  it('refuses one photo too many and changes nothing', async () => {
    const owner = await world.a.signIn();
    const five = await times(5, () => jpeg());
    assertRefused(await owner.launches.create({}, five), 'invalid');
    assertRefused(await owner.hazards.create({}, five.slice(3)), 'invalid');

    const { body } = await owner.launches.create({}, five.slice(1));
    const edit = { name: 'Renamed', keepPhotoUrls: body.photoUrls };
    assert.match(assertRefused(await owner.launches.edit(body.id, edit, [five[0]]), 'invalid').message, /up to 4/);
    assert.deepEqual((await owner.launches.get(body.id)).body, body);
    assert.equal((await world.a.photoFiles()).length, 4);
  });

  it("cannot take another item's photo", async () => {
    const [owner, other] = await times(2, () => world.a.signIn());
    const theirs = (await owner.launches.create({}, [await jpeg()])).body;
    const { id } = (await other.launches.create()).body;

    assert.deepEqual((await other.launches.edit(id, { keepPhotoUrls: theirs.photoUrls })).body.photoUrls, []);
    await other.launches.delete(id);
    assert.equal((await other.get(theirs.photoUrls[0])).status, 200);
  });

  it('refuses a photo with too many bytes or pixels, and too much text', async () => {
    const owner = await world.a.signIn();
    const heavy = Buffer.concat([await jpeg(), Buffer.alloc(PHOTO_BYTES_MAX)]);

    assert.match(assertRefused(await owner.launches.create({}, [heavy]), 'too_large').message, /15 MB/);
    for (const oversized of [picture('teal', 2049, 400), picture('teal', 400, 2049)]) {
      // Cut short, so that decoding it would give `bad_photo`.
      const start = (await oversized.jpeg().toBuffer()).subarray(0, 1000);
      assert.match(assertRefused(await owner.launches.create({}, [start]), 'too_large').message, /2,048 pixels/);
    }
    assertRefused(await owner.launches.create({ notes: 'x'.repeat(20_000) }), 'too_large');
    assertRefused(await owner.send(ROUTES.searchPlaces, { json: { query: 'x'.repeat(20_000) } }), 'too_large');
  });

  it('refuses a save that is not allowed before it decodes a photo', async () => {
    const [owner, other] = await times(2, () => world.a.signIn());
    const [idempotencyKey, broken] = [randomUUID(), [Buffer.from('not a picture')]];
    const { id } = (await owner.launches.create({ idempotencyKey })).body;
    await times(9, () => owner.launches.create());

    assertRefused(await owner.launches.create({}, broken), 'post_limit');
    assertRefused(await other.launches.edit(id, {}, broken), 'forbidden');
    assertRefused(await other.launches.create({ name: '' }, broken), 'invalid');
    // A retry of the day's last post is not a new post.
    assert.equal((await owner.launches.create({ idempotencyKey }, [await jpeg()])).status, 200);
  });

  it('does not blame the request when the photo folder cannot be written to', async (t) => {
    const folder = join(world.a.dataDir, 'photos');
    await rename(folder, `${folder}.away`);
    t.after(() => rename(`${folder}.away`, folder));
    assertRefused(await (await world.a.signIn()).hazards.create({}, [await jpeg()]), 'server_error');
  });

  it('serves others while an upload stalls, and keeps nothing of one that is dropped', needsLinux, async () => {
    const owner = await world.a.signIn();
    const files = `/proc/${world.a.pid}/fd`;
    const isHeld = () => spawnSync('ls', ['-l', files], { encoding: 'utf8' }).stdout.includes('.upload');
    const stalled = request(world.a.url + ROUTES.createLaunch.path, {
      method: 'POST',
      headers: { authorization: `Bearer ${owner.token}`, 'content-type': 'multipart/form-data; boundary=edge' },
    });
    stalled.on('error', () => {});
    stalled.write(`--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n${'x'.repeat(999)}`);
    await eventually(isHeld);

    assert.equal((await owner.hazards.create({}, [await jpeg()])).status, 201);
    assert.equal((await world.a.photoFiles()).length, 1);
    stalled.destroy();
    await eventually(() => !isHeld());
  });

  it('refuses an oversized upload without waiting for its end', async () => {
    const { token } = await world.a.signIn();
    const start = '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
    const statusOfUnfinished = (headers, bytes) =>
      new Promise((resolve, reject) => {
        const upload = request(world.a.url + ROUTES.createLaunch.path, {
          method: 'POST',
          headers: {
            authorization: `Bearer ${token}`,
            'content-type': 'multipart/form-data; boundary=edge',
            ...headers,
          },
        });
        upload.on('error', reject).on('response', ({ statusCode }) => resolve(upload.destroy() && statusCode));
        upload.write(Buffer.concat([Buffer.from(start), Buffer.alloc(bytes)]));
      });

    assert.equal(await statusOfUnfinished({ 'content-length': 2 ** 30 }, 10), 413);
    assert.equal(await statusOfUnfinished({}, PHOTO_BYTES_MAX + 2 ** 20), 413);
  });

  it('refuses a body that is not the expected multipart', async () => {
    const owner = await world.a.signIn();
    const data = { ...LAUNCH, idempotencyKey: randomUUID(), deviceId: owner.deviceId };
    const [notJson, strayPart] = [new FormData(), multipart(data)];
    notJson.append('data', '{');
    strayPart.append('picture', new Blob([await jpeg()]));
    const cutShort = {
      body: '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nhalf',
      headers: { 'content-type': 'multipart/form-data; boundary=edge' },
    };
    const noBoundary = { body: 'x', headers: { 'content-type': 'multipart/form-data' } };
    const bodies = [notJson, strayPart, new FormData(), multipart(null)].map((body) => ({ body }));

    for (const options of [{ json: data }, {}, cutShort, noBoundary, ...bodies]) {
      assertRefused(await owner.send(ROUTES.createLaunch, options), 'invalid');
    }
  });

  it('deletes the file of a save that never finished, and no file that it does not know', async () => {
    const [stranded, unknown] = [randomUUID(), randomUUID()].map((id) => ({
      id,
      path: join(world.a.dataDir, 'photos', `${id}.jpg`),
    }));
    for (const { path } of [stranded, unknown]) await writeFile(path, await jpeg());
    await world.a.query(`insert into photos (id, reserved_until) values ('${stranded.id}', now() + '10 min')`);

    await (await world.a.signIn()).launches.create();
    assert.equal((await world.a.photoFiles()).length, 2);
    assertRefused(await world.a.guest.get(`/photos/${stranded.id}.jpg`), 'not_found');
    await world.advanceClock(HOUR_MS);
    await eventually(async () => (await world.a.photoFiles()).length === 1);
    assert.deepEqual(await world.a.photoFiles(), [unknown.path]);
  });
});
