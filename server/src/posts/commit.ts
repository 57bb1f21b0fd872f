import { setImmediate } from 'node:timers/promises';

import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { withReadLock } from '../db/locks';
import type { Db } from '../db/open';
import { Refusal } from '../failures';
import { encodePhotos } from '../photos/encode';
import type { Original } from '../photos/originals';
import { changeWithPhotos, type NewPhoto } from '../photos/store';

type Change<Result> = {
  /** Photos to add, and a check that can refuse the change before they are decoded. */
  upload?: { originals: Original[]; check: (tx: Db) => Promise<unknown> };
  apply: (tx: Db, added: NewPhoto[]) => Promise<Result>;
};

// Fastify's `request.signal` cannot be used for this: it also fires once the body has been read.
async function throwIfAborted(request: FastifyRequest): Promise<void> {
  // The embedded database never yields to the event loop. Two turns of it include one poll of the sockets.
  await setImmediate();
  await setImmediate();
  if (!request.socket?.writable) throw new Refusal('invalid', 'The request was canceled.');
}

/** Commits a change unless its client has hung up, since a user who cancels a save expects it not to appear later. */
export async function commit<Result>(
  context: Context,
  request: FastifyRequest,
  change: Change<Result>,
): Promise<Result> {
  const { upload, apply } = change;
  if (upload?.originals.length) await withReadLock(context.db, upload.check);
  const jpegs = encodePhotos(upload?.originals ?? [], () => throwIfAborted(request));
  return changeWithPhotos(context, jpegs, async (tx, added) => {
    const result = await apply(tx, added);
    await throwIfAborted(request);
    return result;
  });
}
