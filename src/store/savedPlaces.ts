// Keeps the controller's snapshots on the phone, a file each.
import * as v from 'valibot';

import { t } from '../i18n';
import { listFiles, readFile, removeFile, writeNewFile } from '../services/saved/folder';
import { conditions } from './conditions';
import { snapshotFileSchema } from './conditions/snapshotMigration';
import { newestPlaces, type Snapshot } from './conditions/snapshots';
import { reportFailure } from './failures';
import { isSubscriber } from './tier';

// Lets the badge be drawn first, and makes one write of replies that come together.
const SAVE_DELAY_MS = 100;

/** Files are numbered in the order written, so that a name tells nothing of a place. */
const fileNames = new WeakMap<Snapshot, string>();
const numberOf = (name: string): number => Number(/^(\d+)\.json$/.exec(name)?.[1] ?? 0);

/** False if the folder could not be read. Nothing is written then, since that would delete the files unseen. */
let isFolderRead = false;
let hasToldOfFailure = false;

/** Storage that fails is reported once, and never stops the live badge. */
function tellOfFailure(): void {
  if (!hasToldOfFailure) reportFailure(t('saved.failed'));
  hasToldOfFailure = true;
}

/** A file that cannot be read costs only its own place. */
async function readSnapshots(): Promise<Snapshot[]> {
  const names = listFiles()
    .filter((name) => numberOf(name) > 0)
    .sort((a, b) => numberOf(b) - numberOf(a));
  const read = await Promise.all(
    names.map(async (name) => {
      const parsed = v.safeParse(snapshotFileSchema, await readFile(name).catch(() => null));
      if (parsed.success) fileNames.set(parsed.output, name);
      return parsed.success ? [parsed.output] : [];
    }),
  );
  return newestPlaces(read.flat());
}

/** New files are in place before the old ones go, so a crash between the two loses nothing. */
function writeSnapshots(snapshots: Snapshot[]): void {
  try {
    for (const snapshot of snapshots.filter((each) => !fileNames.has(each))) {
      const name = `${Math.max(0, ...listFiles().map(numberOf)) + 1}.json`;
      writeNewFile(name, JSON.stringify(snapshot));
      fileNames.set(snapshot, name);
    }
    for (const name of listFiles()) if (!snapshots.some((each) => fileNames.get(each) === name)) removeFile(name);
  } catch {
    tellOfFailure();
  }
}

export async function unlockSavedPlaces(): Promise<void> {
  const snapshots = await readSnapshots().catch(tellOfFailure);
  isFolderRead = snapshots !== undefined;
  if (isSubscriber()) conditions.setSnapshots(snapshots ?? []);
}

export function deleteSavedPlaces(): void {
  writeSnapshots([]);
}

/** Writes each change of the snapshots, until the returned function is called. */
export function keepSnapshotsSaved(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = conditions.store.subscribe(({ snapshots }, before) => {
    if (snapshots === before.snapshots) return;
    clearTimeout(timer);
    if (snapshots !== null && isFolderRead) timer = setTimeout(() => writeSnapshots(snapshots), SAVE_DELAY_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
