import { isReloading } from '../../lib/badge/outlook';
import type { Point } from '../../lib/geo/point';
import type { Fix, LocationProblem } from '../../services/location/fix';
import type { Snapshot } from './snapshots';
import type { Loaded } from './sources';

/** Where the app looks. It has a name if a subscriber chose it, and none if it is where the phone is. */
export type Place = { point: Point; name?: string };
export type NamedPlace = Required<Place>;

/** Everything that the controller knows. Screens read it through `viewOf`. */
export type Conditions = {
  /** The present. It moves on once a minute, so that every part of a screen shows the same moment. */
  now: number;

  chosen: NamedPlace | null;
  fix: Fix | null;
  /** The user allows only an approximate location. */
  isCoarse: boolean;
  /** The app has been away long enough for the phone to have traveled, and no new fix has come. */
  isFixInDoubt: boolean;
  isLocating: boolean;
  locationProblem: LocationProblem | null;

  /** What the phone says. */
  isOnline: boolean;
  /** Every request of the last reload failed to connect. */
  isUnreachable: boolean;

  /** Null until there is a place. */
  loaded: Loaded | null;
  /** Newest first. Null for anyone but a subscriber. */
  snapshots: Snapshot[] | null;
};

export function initialConditions(): Conditions {
  return {
    now: Date.now(),
    chosen: null,
    fix: null,
    isCoarse: false,
    isFixInDoubt: false,
    isLocating: false,
    locationProblem: null,
    isOnline: true,
    isUnreachable: false,
    loaded: null,
    snapshots: null,
  };
}

/** The chosen place, else the phone's. */
export function activePlace({ chosen, fix }: Conditions): Place | null {
  return chosen ?? fix;
}

/** The same, but null while the phone may have moved since its last fix. */
export function trustedPlace(state: Conditions): Place | null {
  return state.chosen === null && state.isFixInDoubt ? null : activePlace(state);
}

export function isOffline({ isOnline, isUnreachable }: Conditions): boolean {
  return !isOnline || isUnreachable;
}

/** A fix or a verdict is on its way. */
export function isBusy({ isLocating, loaded }: Conditions): boolean {
  return isLocating || (loaded !== null && isReloading(loaded.slots));
}
