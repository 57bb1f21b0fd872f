// Shrinks the photos of one save, in a process that encode.ts starts. The originals are handed over as open files.
import { fstatSync, readSync } from 'node:fs';

import { PHOTO_PIXELS_MAX, PHOTO_SIDE_PX } from '@paddling/contract';
import sharp from 'sharp';

import { bytesToShrink } from './memory';

export type Job = { files: number[]; bytesMax: number };
export type Problem = 'unreadable' | 'tooManyPixels' | 'tooMuchMemory' | 'outOfMemory';
export type Outcome = Buffer[] | Problem;

const JPEG_QUALITY = 82;

// Other formats, SVG among them, never reach their decoders.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
// No upload is read twice, so the cache would only hold memory. Each further thread would hold rows of its own.
sharp.cache(false);
sharp.concurrency(1);

function canAllocate(bytes: number): boolean {
  try {
    return new ArrayBuffer(bytes).byteLength === bytes;
  } catch {
    return false;
  }
}

/** An upright JPEG of bounded size. sharp writes no metadata unless asked to. */
async function shrink(upload: Buffer, bytesMax: number): Promise<Buffer | Problem> {
  let bytesNeeded = 0;
  try {
    // Some phones write JPEGs that raise warnings and still decode whole.
    const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
    const header = await image.metadata();
    if (header.width * header.height > PHOTO_PIXELS_MAX) return 'tooManyPixels';
    bytesNeeded = bytesToShrink(upload, header);
    if (bytesNeeded > bytesMax) return 'tooMuchMemory';
    return await image
      .autoOrient()
      .resize(PHOTO_SIDE_PX, PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch (error) {
    // Most decoders say when they lack memory. WebP's does not, and reserves twice what it uses.
    const lacksMemory = /memory|alloc|thread/i.test(String(error)) || !canAllocate(2 * bytesNeeded);
    return lacksMemory ? 'outOfMemory' : 'unreadable';
  }
}

async function shrinkAll({ files, bytesMax }: Job): Promise<Outcome> {
  const buffer = Buffer.alloc(Math.max(...files.map((file) => fstatSync(file).size)));
  const jpegs = [];
  for (const file of files) {
    const result = await shrink(buffer.subarray(0, readSync(file, buffer, 0, buffer.length, 0)), bytesMax);
    if (typeof result === 'string') return result;
    jpegs.push(result);
  }
  return jpegs;
}

// A signal to stop reaches the server too, which lets this save finish.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.send?.(await shrinkAll(JSON.parse(process.argv[2] ?? '')), () => process.exit());
