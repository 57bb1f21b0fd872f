import { create } from 'zustand';

import { t } from '../i18n';
import { isMadeFor, sharesAnchor, type Snapshot, snapshotFor, takeSnapshot } from '../lib/saved/snapshot';
import { keepOnly, readSnapshots, type SavedFile, writeSnapshot } from '../services/saved/snapshotFiles';
import { conditions } from './conditions';
import { reportFailure } from './failures';
import { activePlace, type Place, usePlace } from './place';
import { isSubscriber } from './tier';

/** `files` is null while the saved places are locked, as they are for anyone but a subscriber. */
export const useSavedPlaces = create<{ files: SavedFile[] | null }>(() => ({ files: null }));

function snapshots(): Snapshot[] {
  return useSavedPlaces.getState().files?.map(({ snapshot }) => snapshot) ?? [];
}

/** Storage that fails is told once, and never stops the live badge. */
let hasToldOfFailure = false;

function tellOfFailure(): void {
  if (!hasToldOfFailure) reportFailure(t('saved.failed'));
  hasToldOfFailure = true;
}

export async function unlockSavedPlaces(): Promise<void> {
  const files = await readSnapshots().catch(tellOfFailure);
  if (files && isSubscriber()) useSavedPlaces.setState({ files });
}

export function lockSavedPlaces(): void {
  useSavedPlaces.setState({ files: null });
}

export function deleteSavedPlaces(): void {
  try {
    keepOnly([]);
  } catch {
    tellOfFailure();
  }
}

export function savedFor(place: Place): Snapshot | undefined {
  return snapshotFor(snapshots(), place);
}

/** Saves the place on show, if it has anything new. */
export function savePlace(): void {
  const { files } = useSavedPlaces.getState();
  const loaded = conditions.store.getState();
  const place = activePlace(usePlace.getState());
  const facts = conditions.facts();
  if (files === null || facts === null || place === null || !isMadeFor(loaded.anchor, place)) return;
  const previous = snapshots().find((snapshot) => sharesAnchor(loaded, snapshot));
  const snapshot = takeSnapshot(loaded, { name: place.name, facts, now: Date.now() }, previous);
  if (snapshot === null || JSON.stringify(snapshot) === JSON.stringify(previous)) return;
  try {
    useSavedPlaces.setState({ files: writeSnapshot(snapshot, files) });
  } catch {
    tellOfFailure();
  }
}
