import { PHOTO_SIDE_PX, PHOTO_UPLOAD_SIDE_MAX_PX, type ErrorCode } from '@paddling/contract';
import PQueue from 'p-queue';
import sharp from 'sharp';

import { Refusal } from '../failures';
import type { Original } from './originals';

const JPEG_QUALITY = 82;

// Other formats, SVG among them, never reach their decoders.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
// No upload is decoded twice, so a cache would only hold memory. So would each further thread.
sharp.cache(false);
sharp.concurrency(1);

// Two, so that one photo is being encoded while the other waits for the main thread.
const encoders = new PQueue({ concurrency: 2 });

export function photoRefusal(code: ErrorCode, message: string): Refusal {
  return new Refusal(code, message, { fields: { photos: message } });
}

function refuseUnreadable(error: unknown): never {
  // Running out of memory is the server's failure, not the photo's.
  if (/memory|alloc/i.test(String(error))) throw error;
  throw photoRefusal('bad_photo', 'A photo could not be read. Use a JPEG, PNG or WebP picture.');
}

/** An upright JPEG of bounded size. sharp writes no metadata unless asked to. */
async function encode(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) refuseUnreadable('empty');
  // Some phones write JPEGs that raise warnings and still decode whole.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  // This reads only the header.
  const { width, height } = await image.metadata().catch(refuseUnreadable);
  if (Math.max(width, height) > PHOTO_UPLOAD_SIDE_MAX_PX) {
    const limit = PHOTO_UPLOAD_SIDE_MAX_PX.toLocaleString('en-US');
    throw photoRefusal('too_large', `A photo is over ${limit} pixels wide or high. Send a smaller copy.`);
  }
  return image
    .autoOrient()
    .resize(PHOTO_SIDE_PX, PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(refuseUnreadable);
}

/** The JPEGs to store, each made when it is asked for. */
export async function* encodePhotos(originals: Original[], throwIfAborted: () => Promise<void>): AsyncIterable<Buffer> {
  for (const [index, original] of originals.entries()) {
    const encodeNext = async (): Promise<Buffer> => {
      await throwIfAborted();
      return encode(await original.read());
    };
    // The priority lets a save that has begun finish before others begin.
    yield encoders.add(encodeNext, { priority: index, throwOnTimeout: true });
  }
}
