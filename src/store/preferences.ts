import * as v from 'valibot';

import { SYSTEMS, type Units, US_UNITS } from '../lib/units/convert';
import { persistedStore } from './persistedStore';

type Preferences = { acceptedSafety: boolean; units: Units };

export const { useStore: usePreferences, restore: restorePreferences } = persistedStore<Preferences>({
  key: 'preferences',
  version: 1,
  schema: v.object({
    acceptedSafety: v.boolean(),
    units: v.object({ system: v.picklist(SYSTEMS), windInKnots: v.boolean() }),
  }),
  defaults: { acceptedSafety: false, units: US_UNITS },
});

export function useUnits(): Units {
  return usePreferences((state) => state.units);
}

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}
