// Uploaded photos wait for their turn on disk, so that many or slow uploads do not fill memory.
import { randomUUID } from 'node:crypto';
import { open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { Refusal } from '../failures';
import { MINUTE_MS } from '../time';

export type Original = {
  append: (chunk: Buffer) => Promise<void>;
  read: () => Promise<Buffer>;
  discard: () => Promise<void>;
};

const SUFFIX = '.upload';
const WAITING_BYTES_MAX = 2 ** 30;
let waitingBytes = 0;

/** A crash between creating a file and unlinking it leaves it behind, empty. */
export async function deleteLeftoverOriginals(photoDir: string): Promise<void> {
  const names = (await readdir(photoDir)).filter((name) => name.endsWith(SUFFIX));
  await Promise.all(names.map((name) => rm(join(photoDir, name), { force: true })));
}

export async function openOriginal(photoDir: string): Promise<Original> {
  const path = join(photoDir, `${randomUUID()}${SUFFIX}`);
  const file = await open(path, 'ax+', 0o600);
  // The original may hold a GPS position. Once unlinked it is in no backup, and disappears if the process dies.
  await rm(path, { force: true });

  let size = 0;
  return {
    async append(chunk) {
      if (waitingBytes + chunk.length > WAITING_BYTES_MAX) {
        throw new Refusal('rate_limited', 'The server is busy. Try again in a minute.', { retryAfterMs: MINUTE_MS });
      }
      size += chunk.length;
      waitingBytes += chunk.length;
      await file.appendFile(chunk);
    },
    async read() {
      const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(size), 0, size, 0);
      return buffer.subarray(0, bytesRead);
    },
    discard() {
      waitingBytes -= size;
      return file.close();
    },
  };
}
