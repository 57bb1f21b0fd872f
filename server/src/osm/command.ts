import type { WaterType } from '@paddling/contract';

import { openDatabase } from '../db/open';
import type { StorageSettings } from '../settings';
import { readOsmFile } from './file';
import { loadLaunches } from './load';
import { planImport } from './plan';

/** Checks the whole file before it writes anything. Returns a report for the operator. */
export async function importOsm(
  settings: StorageSettings,
  path: string,
  waterType: WaterType,
  now: Date,
): Promise<string> {
  const plan = planImport(await readOsmFile(path), waterType);
  const { db, close } = await openDatabase(settings, (error) => console.error(error.message));
  const { added, updated, withdrawn } = await loadLaunches(db, plan, now).finally(close);
  const { notLaunches, closed, duplicates, withoutPosition } = plan.skipped;
  return [
    `Launches in the file: ${plan.launches.length}. Added ${added}, updated ${updated}, withdrawn ${withdrawn}.`,
    `Skipped: ${notLaunches} not launches, ${closed} private or closed, ${duplicates} duplicates, ${withoutPosition} without a position.`,
    ...(withoutPosition > 0 ? ['To get every position from Overpass, end the query with "out center;".'] : []),
  ].join('\n');
}
