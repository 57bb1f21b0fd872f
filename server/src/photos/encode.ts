import { fork } from 'node:child_process';
import { once } from 'node:events';

import { PHOTO_PIXELS_MAX, type ErrorCode } from '@paddling/contract';
import PQueue from 'p-queue';

import { Refusal } from '../failures';
import { PHOTO_WORKER } from '../paths';
import type { Settings } from '../settings';
import { MINUTE_MS } from '../time';
import type { Original } from './originals';
import type { Job, Outcome, Problem } from './worker';

// What the rest of the server leaves of 600 MB.
const SHRINK_BYTES_MAX = { postgres: 325e6, embedded: 180e6 };
const WORKER_TIMEOUT_MS = MINUTE_MS;
const STANDARD_STREAMS = ['ignore', 'ignore', 'ignore', 'ipc'] as const;

const oneAtATime = new PQueue({ concurrency: 1 });

export function photoRefusal(code: ErrorCode, message: string): Refusal {
  return new Refusal(code, message, { fields: { photos: message } });
}

const workerFailure = (code: string): Error => Object.assign(new Error('The photo worker failed.'), { code });

const ERRORS: Record<Problem, () => Error> = {
  unreadable: () => photoRefusal('bad_photo', 'A photo could not be read. Use a JPEG, PNG or WebP picture.'),
  tooManyPixels: () => photoRefusal('too_large', `A photo is over ${PHOTO_PIXELS_MAX / 1e6} megapixels.`),
  tooMuchMemory: () => photoRefusal('too_large', 'A photo is too large to process in its format. Send a smaller copy.'),
  outOfMemory: () => workerFailure('ENOMEM'),
};

async function runWorker(originals: Original[], bytesMax: number): Promise<Buffer[]> {
  const job: Job = { files: originals.map((_, index) => STANDARD_STREAMS.length + index), bytesMax };
  const worker = fork(PHOTO_WORKER, [JSON.stringify(job)], {
    stdio: [...STANDARD_STREAMS, ...originals.map(({ fd }) => fd)],
    // With a fixed threshold glibc gives each photo's memory back before the next.
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: `${2 ** 20}` },
    serialization: 'advanced',
    timeout: WORKER_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let outcome: Outcome | undefined;
  worker.on('message', (message: Outcome) => (outcome = message));

  const [status, signal] = await once(worker, 'close');
  if (outcome === undefined) throw workerFailure(signal ?? `exit ${status}`);
  if (typeof outcome === 'string') throw ERRORS[outcome]();
  return outcome;
}

/**
 * The JPEGs to store. Saves take turns, so one photo is in memory however many arrive. Each has a process of its own,
 * because one that has decoded large photos keeps some 250 MB for good.
 */
export async function encodePhotos(originals: Original[], { databaseUrl }: Settings): Promise<Buffer[]> {
  if (originals.length === 0) return [];
  const bytesMax = SHRINK_BYTES_MAX[databaseUrl ? 'postgres' : 'embedded'];
  return oneAtATime.add(() => runWorker(originals, bytesMax), { throwOnTimeout: true });
}
