// Uploaded photos wait for their turn on disk, so that neither many uploads nor slow ones hold memory.
import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { join } from 'node:path';

import { Refusal } from '../failures';
import { MINUTE_MS } from '../time';

export type Original = {
  fd: number;
  append: (chunk: Buffer) => Promise<void>;
  discard: () => Promise<void>;
};

const WAITING_BYTES_MAX = 2 ** 30;
let waitingBytes = 0;

export async function openOriginal(photoDir: string): Promise<Original> {
  const path = join(photoDir, `${randomUUID()}.upload`);
  const file = await open(path, 'ax+', 0o600);
  // It may say where it was taken. With no name it is in no backup, and goes with the process.
  await unlink(path);

  let size = 0;
  return {
    fd: file.fd,
    async append(chunk) {
      if (waitingBytes + chunk.length > WAITING_BYTES_MAX) {
        throw new Refusal('rate_limited', 'The server is busy. Try again in a minute.', { retryAfterMs: MINUTE_MS });
      }
      size += chunk.length;
      waitingBytes += chunk.length;
      await file.appendFile(chunk);
    },
    discard() {
      waitingBytes -= size;
      return file.close();
    },
  };
}
