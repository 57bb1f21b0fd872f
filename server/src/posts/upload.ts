import type { MultipartFile } from '@fastify/multipart';
import { DATA_PART, PHOTO_BYTES_MAX, PHOTO_PART } from '@paddling/contract';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../failures';
import { encodePhoto, photoRefusal } from '../photos/encode';
import type { PostKind } from './kinds';

export const JSON_BYTES_MAX = 16 * 1024;
const PART_HEADERS_BYTES_MAX = 16 * 1024;

export function tooManyPhotos({ name, photosMax }: PostKind): Refusal {
  return photoRefusal('invalid', `A ${name} can have ${photosMax === 1 ? 'one photo' : `up to ${photosMax} photos`}.`);
}

const photoTooLarge = (): Refusal => photoRefusal('too_large', `A photo is over ${PHOTO_BYTES_MAX / 2 ** 20} MB.`);

const malformed = (): Refusal =>
  new Refusal('invalid', `Send multipart/form-data: JSON in a part named "${DATA_PART}", files named "${PHOTO_PART}".`);

/** Unlike the plugin's `toBuffer`, this refuses at the limit and does not wait for the file's end. */
async function readFilePart({ file }: MultipartFile): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of file) {
    if (file.truncated) break;
    chunks.push(chunk);
  }
  if (file.truncated) throw photoTooLarge();
  return Buffer.concat(chunks);
}

/** The body of a create or an edit. Each photo is encoded as it arrives, so only one original is in memory. */
export async function readUpload(request: FastifyRequest, kind: PostKind): Promise<{ data: unknown; jpegs: Buffer[] }> {
  const bodyBytesMax = kind.photosMax * PHOTO_BYTES_MAX + JSON_BYTES_MAX + PART_HEADERS_BYTES_MAX;
  if (Number(request.headers['content-length']) > bodyBytesMax) throw photoTooLarge();

  let data: unknown;
  const jpegs: Buffer[] = [];
  try {
    for await (const part of request.parts({ limits: { fileSize: PHOTO_BYTES_MAX, fieldSize: JSON_BYTES_MAX } })) {
      if (part.type === 'file' && part.fieldname === PHOTO_PART) {
        if (jpegs.length === kind.photosMax) throw tooManyPhotos(kind);
        jpegs.push(await encodePhoto(await readFilePart(part)));
      } else if (part.type === 'field' && part.fieldname === DATA_PART && data === undefined) {
        if (part.valueTruncated) throw new Refusal('too_large', 'The text is too long to send.');
        // The plugin has already parsed a part that is labelled as JSON.
        data = typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
      } else {
        throw malformed();
      }
    }
  } catch (error) {
    // Nothing here touches the disk or the database, so any other failure is a broken body.
    throw error instanceof Refusal ? error : malformed();
  }
  if (data === undefined) throw malformed();
  return { data, jpegs };
}
