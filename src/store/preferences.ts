import * as v from 'valibot';
import { create } from 'zustand';

import { t } from '../i18n';
import { SYSTEMS, type Units, US_UNITS } from '../lib/units/convert';
import { storedValue } from '../services/storedValue';
import { reportFailure } from './failures';

type Preferences = { acceptedSafety: boolean; units: Units };

const stored = storedValue<Preferences>(
  'preferences',
  1,
  v.object({
    acceptedSafety: v.boolean(),
    units: v.object({ system: v.picklist(SYSTEMS), windInKnots: v.boolean() }),
  }),
);

export const usePreferences = create<Preferences>(() => ({ acceptedSafety: false, units: US_UNITS }));

export function useUnits(): Units {
  return usePreferences((state) => state.units);
}

export async function restorePreferences(): Promise<void> {
  usePreferences.setState((await stored.read()) ?? {});
}

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  stored.write(usePreferences.getState()).catch(() => reportFailure(t('common.saveFailed')));
}
