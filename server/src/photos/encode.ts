import { PHOTO_PIXELS_MAX, PHOTO_SIDE_PX, type ErrorCode } from '@paddling/contract';
import sharp from 'sharp';

import { Refusal } from '../failures';

const JPEG_QUALITY = 82;

// Other formats, SVG among them, never reach their decoders.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
// No upload is read twice, so the cache would only hold memory.
sharp.cache(false);

export function photoRefusal(code: ErrorCode, message: string): Refusal {
  return new Refusal(code, message, { fields: { photos: message } });
}

function unreadable(): never {
  throw photoRefusal('bad_photo', 'A photo could not be read. Use a JPEG, PNG or WebP picture.');
}

/** An upright JPEG of bounded size. sharp writes no metadata unless asked to. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) unreadable();
  // Some phones write JPEGs that raise warnings and still decode whole.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > PHOTO_PIXELS_MAX) {
    throw photoRefusal('too_large', `A photo is over ${PHOTO_PIXELS_MAX / 1e6} megapixels.`);
  }
  return image
    .autoOrient()
    .resize(PHOTO_SIDE_PX, PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(unreadable);
}
