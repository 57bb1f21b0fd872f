// The app's one controller, and the hooks that read it.
import { useStore } from 'zustand';

import { IS_OFFLINE_CERTAIN } from '../../services/connection';
import { deviceAccess } from '../../services/deviceAccess';
import { findFix, watchFixes } from '../../services/location/fix';
import { storedTideStations, storedThermometers } from '../../services/tides/storedStationLists';
import { createController } from './controller';
import { activePlace, isBusy, type Place } from './state';
import type { ConditionsView, ControllerState } from './view';

export type { NamedPlace, Place } from './state';
export type { ConditionsView } from './view';

export const conditions = createController({
  access: deviceAccess,
  stationLists: { tides: storedTideStations, thermometers: storedThermometers },
  isOfflineCertain: IS_OFFLINE_CERTAIN,
  findFix,
  watchFixes,
});

/** What every refresh and retry button of the badge, the weather and the location does. */
export function reloadByUser(): void {
  void conditions.reload(true);
}

export function useConditions<T>(select: (state: ControllerState) => T): T {
  return useStore(conditions.store, select);
}

export function useView(): ConditionsView | null {
  return useConditions((state) => state.view);
}

export function useIsBusy(): boolean {
  return useConditions(isBusy);
}

/** Where launches, hazards and rules are looked up: the chosen place, else the phone's. */
export function useActivePlace(): Place | null {
  return useConditions(activePlace);
}

/** The present, to the minute. */
export function useNow(): number {
  return useConditions((state) => state.now);
}

/** What the phone says. A request can still fail to connect. */
export function useIsOnline(): boolean {
  return useConditions((state) => state.isOnline);
}
