import type { MultipartFile, MultipartValue } from '@fastify/multipart';
import { DATA_PART, PHOTO_BYTES_MAX, PHOTO_PART } from '@paddling/contract';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../failures';
import { photoRefusal } from '../photos/encode';
import { openOriginal, type Original } from '../photos/originals';
import type { Settings } from '../settings';
import type { PostKind } from './kinds';

export const JSON_BYTES_MAX = 16 * 1024;
const PART_HEADERS_BYTES_MAX = 16 * 1024;

export function tooManyPhotos({ name, photosMax }: PostKind): Refusal {
  return photoRefusal('invalid', `A ${name} can have ${photosMax === 1 ? 'one photo' : `up to ${photosMax} photos`}.`);
}

const photoTooLarge = (): Refusal => photoRefusal('too_large', `A photo is over ${PHOTO_BYTES_MAX / 2 ** 20} MB.`);

const malformed = (): Refusal =>
  new Refusal('invalid', `Send multipart/form-data: JSON in a part named "${DATA_PART}", files named "${PHOTO_PART}".`);

/** Tells a body that is broken or cut short from a failure of the code that reads it, such as a full disk. */
async function* orMalformed<Piece>(read: () => AsyncIterable<Piece>): AsyncIterable<Piece> {
  try {
    yield* read();
  } catch {
    throw malformed();
  }
}

/** Refuses at the limit, and does not wait for the file's end. */
async function receivePhoto({ file }: MultipartFile, original: Original): Promise<void> {
  for await (const chunk of orMalformed<Buffer>(() => file)) {
    if (file.truncated) break;
    await original.append(chunk);
  }
  if (file.truncated) throw photoTooLarge();
}

function readData({ value, valueTruncated }: MultipartValue): unknown {
  if (valueTruncated) throw new Refusal('too_large', 'The text is too long to send.');
  try {
    // The plugin has already parsed a part that is labeled as JSON.
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    throw malformed();
  }
}

/** Receives the body of a create or an edit and passes it to `save`. The photos are not yet decoded, and are discarded after it. */
export async function withUpload<Result>(
  request: FastifyRequest,
  kind: PostKind,
  settings: Settings,
  save: (data: unknown, originals: Original[]) => Promise<Result>,
): Promise<Result> {
  const bodyBytesMax = kind.photosMax * PHOTO_BYTES_MAX + JSON_BYTES_MAX + PART_HEADERS_BYTES_MAX;
  if (Number(request.headers['content-length']) > bodyBytesMax) throw photoTooLarge();

  let data: unknown;
  const originals: Original[] = [];
  const limits = { fileSize: PHOTO_BYTES_MAX, fieldSize: JSON_BYTES_MAX };
  try {
    for await (const part of orMalformed(() => request.parts({ limits }))) {
      if (part.type === 'file' && part.fieldname === PHOTO_PART) {
        if (originals.length === kind.photosMax) throw tooManyPhotos(kind);
        const original = await openOriginal(settings.photoDir);
        originals.push(original);
        await receivePhoto(part, original);
      } else if (part.type === 'field' && part.fieldname === DATA_PART && data === undefined) {
        data = readData(part);
      } else {
        throw malformed();
      }
    }
    if (data === undefined) throw malformed();
    return await save(data, originals);
  } finally {
    await Promise.all(originals.map((original) => original.discard()));
  }
}
