import { open } from 'node:fs/promises';

/** Flushes a file or a directory to disk with fsync. */
export async function syncToDisk(path: string): Promise<void> {
  // Windows can sync neither a folder nor a file that is open only for reading.
  if (process.platform === 'win32') return;
  const file = await open(path, 'r');
  await file.sync().finally(() => file.close());
}
