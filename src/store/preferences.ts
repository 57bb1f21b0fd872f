import * as v from 'valibot';
import { create } from 'zustand';

import { SYSTEMS, type Units, US_UNITS } from '../lib/units/convert';
import { storedValue } from '../services/storedValue';
import { reportReadFailure, reportWriteFailure } from './failures';

type Preferences = { acceptedSafety: boolean; units: Units };

const preferencesSchema = v.object({
  acceptedSafety: v.boolean(),
  units: v.object({ system: v.picklist(SYSTEMS), windInKnots: v.boolean() }),
});
const stored = storedValue('preferences', 1, preferencesSchema);

/** `changes` holds what the user has set since the app started, which overrides what is stored. */
export const usePreferences = create<Preferences & { changes: Partial<Preferences> }>(() => ({
  acceptedSafety: false,
  units: US_UNITS,
  changes: {},
}));

async function read(): Promise<Preferences> {
  const kept = await stored.read();
  usePreferences.setState(({ changes }) => ({ ...kept, ...changes }));
  const { acceptedSafety, units } = usePreferences.getState();
  return { acceptedSafety, units };
}

export async function restorePreferences(): Promise<void> {
  await read().catch(reportReadFailure);
}

export function useUnits(): Units {
  return usePreferences((state) => state.units);
}

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(({ changes }) => ({ ...change, changes: { ...changes, ...change } }));
  // Reads first, so that defaults never overwrite preferences that could not be read at start-up.
  read().then(stored.write).catch(reportWriteFailure);
}
