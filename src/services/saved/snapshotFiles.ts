import * as v from 'valibot';

import { newestPlaces, sharesAnchor, type Snapshot, SnapshotSchema } from '../../lib/saved/snapshot';
import { listFiles, readFile, removeFile, writeNewFile } from './folder';

/** Files are numbered in the order written, so that a name tells nothing of a place. */
export type SavedFile = { name: string; snapshot: Snapshot };

const FileSchema = v.pipe(v.string(), v.parseJson(), SnapshotSchema);

const numberOf = (name: string): number => Number(/^(\d+)\.json$/.exec(name)?.[1] ?? 0);

/** A file that cannot be read costs only its own place. */
export async function readSnapshots(): Promise<SavedFile[]> {
  const names = listFiles()
    .filter((name) => numberOf(name) > 0)
    .sort((a, b) => numberOf(b) - numberOf(a));
  const files = await Promise.all(
    names.map(async (name) => {
      const parsed = v.safeParse(FileSchema, await readFile(name).catch(() => null));
      return parsed.success ? [{ name, snapshot: parsed.output }] : [];
    }),
  );
  return newestPlaces(files.flat());
}

/** Deletes every file but these. */
export function keepOnly(files: SavedFile[]): void {
  for (const name of listFiles()) if (!files.some((file) => file.name === name)) removeFile(name);
}

/** The new file is in place before the old one goes, so a crash between the two loses nothing. */
export function writeSnapshot(snapshot: Snapshot, files: SavedFile[]): SavedFile[] {
  const name = `${Math.max(0, ...listFiles().map(numberOf)) + 1}.json`;
  writeNewFile(name, JSON.stringify(snapshot));
  const kept = newestPlaces([{ name, snapshot }, ...files.filter((file) => !sharesAnchor(snapshot, file.snapshot))]);
  keepOnly(kept);
  return kept;
}
