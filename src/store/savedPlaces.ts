// Keeps the controller's snapshots on the phone, a file each.
import * as v from 'valibot';

import { t } from '../i18n';
import { listFiles, readFile, removeFile, writeNewFile } from '../services/saved/folder';
import { conditions } from './conditions';
import { snapshotFileSchema } from './snapshotMigration';
import { newestPlaces, type Snapshot } from './conditions/snapshots';
import { reportFailure } from './failures';
import { isSubscriber } from './tier';

// Lets the badge be drawn first, and batches replies that arrive together into one write.
const SAVE_DELAY_MS = 100;

/** Files are numbered in the order written, so that a file's name reveals no location. */
const fileNames = new WeakMap<Snapshot, string>();
const numberOf = (name: string): number => Number(/^(\d+)\.json$/.exec(name)?.[1] ?? 0);

/** The files that storage failed to read, which are kept for the next start. Null if the folder itself was unreadable. */
let unreadFiles: string[] | null = null;
let hasReportedFailure = false;

/** Storage that fails is reported once, and never stops the live badge. */
function reportOnce(): void {
  if (!hasReportedFailure) reportFailure(t('saved.failed'));
  hasReportedFailure = true;
}

/** Skips a file that is damaged or unreadable, and returns the rest. */
async function readSnapshots(): Promise<Snapshot[]> {
  unreadFiles = null;
  const names = listFiles()
    .filter((name) => numberOf(name) > 0)
    .sort((a, b) => numberOf(b) - numberOf(a));
  const files = await Promise.all(names.map(async (name) => ({ name, text: await readFile(name).catch(reportOnce) })));
  unreadFiles = files.filter(({ text }) => text === undefined).map(({ name }) => name);
  const snapshots = files.flatMap(({ name, text }) => {
    const parsed = v.safeParse(snapshotFileSchema, text);
    if (parsed.success) fileNames.set(parsed.output, name);
    return parsed.success ? [parsed.output] : [];
  });
  return newestPlaces(snapshots);
}

/** New files are in place before the old ones go, so a crash between the two loses nothing. */
function writeSnapshots(snapshots: Snapshot[], filesToKeep: string[]): void {
  try {
    for (const snapshot of snapshots.filter((each) => !fileNames.has(each))) {
      const name = `${Math.max(0, ...listFiles().map(numberOf)) + 1}.json`;
      writeNewFile(name, JSON.stringify(snapshot));
      fileNames.set(snapshot, name);
    }
    const kept = [...filesToKeep, ...snapshots.map((each) => fileNames.get(each))];
    for (const name of listFiles()) if (!kept.includes(name)) removeFile(name);
  } catch {
    reportOnce();
  }
}

export async function unlockSavedPlaces(): Promise<void> {
  const snapshots = await readSnapshots().catch(reportOnce);
  if (isSubscriber()) conditions.setSnapshots(snapshots ?? []);
}

export function deleteSavedPlaces(): void {
  writeSnapshots([], []);
}

/** Writes each change of the snapshots, until the returned function is called. */
export function keepSnapshotsSaved(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = conditions.store.subscribe(({ snapshots }, before) => {
    if (snapshots === before.snapshots) return;
    clearTimeout(timer);
    // Writing to a folder that could not be read would delete its files unseen.
    if (snapshots !== null && unreadFiles !== null)
      timer = setTimeout(writeSnapshots, SAVE_DELAY_MS, snapshots, unreadFiles);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
