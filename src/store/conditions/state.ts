import type { Fix, LocationProblem } from '../../lib/geo/fix';
import { isSamePoint, milesBetween, type Point, SAME_PLACE_MI } from '../../lib/geo/point';
import { EMPTY_SLOT, type Slot } from '../../lib/loading/slot';
import type { PlaceFacts, Site } from '../../lib/weather/site';
import { type Here, type Source, SOURCE_NAMES, SOURCES, sourcesWithRole, type ValueOf } from './sources';

/** Where the app looks. It has a name if a subscriber chose it, and none if it is where the phone is. */
export type Place = { point: Point; name?: string };
export type NamedPlace = Required<Place>;

export type Slots = { [S in Source]: Slot<ValueOf<S>> };

/** All that has been loaded for one place. */
export type Loaded = {
  /** Where the sources are asked about. The user may drift up to a mile from it. */
  anchor: Point;
  /** As the subscriber chose it; null for a place found by GPS. */
  name: string | null;
  site: Site | null;
  /** Filled in as NWS answers. */
  facts: PlaceFacts;
  slots: Slots;
};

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
  };
}

export function slotsFrom(slotFor: <S extends Source>(source: S) => Slot<ValueOf<S>>): Slots {
  return Object.fromEntries(SOURCE_NAMES.map((source) => [source, slotFor(source)])) as Slots;
}

/** `own`, with what still holds `here` of the advisories and readings of another place. */
export function pooledSlots(own: Slots | undefined, other: Slots | undefined, here: Here): Slots {
  return slotsFrom(<S extends Source>(source: S) => {
    const slot: Slot<ValueOf<S>> = own?.[source] ?? EMPTY_SLOT;
    const [{ pool }, carried] = [SOURCES[source], other?.[source].value];
    return pool && carried ? { ...slot, value: pool(slot.value, carried, here) } : slot;
  });
}

/** A place chosen by name is its own point exactly. The phone's may drift by up to a mile. */
export function isAnchorFor(anchor: Point, { point, name }: Place): boolean {
  return name === undefined ? milesBetween(anchor, point) < SAME_PLACE_MI : isSamePoint(anchor, point);
}

/** The chosen place, else the phone's. */
export function activePlace({ chosen, fix }: Conditions): Place | null {
  return chosen ?? fix;
}

/** The same, but null while the phone may have moved since its last fix. */
export function trustedPlace(state: Conditions): Place | null {
  return state.chosen === null && state.isFixInDoubt ? null : activePlace(state);
}

/** What has been loaded for that place, if anything has. */
export function loadedFor(state: Conditions): Loaded | null {
  const [place, { loaded }] = [trustedPlace(state), state];
  return place && loaded && isAnchorFor(loaded.anchor, place) ? loaded : null;
}

export function isOffline({ isOnline, isUnreachable }: Conditions): boolean {
  return !isOnline || isUnreachable;
}

export function isPending(loaded: Loaded | null, sources: Source[]): boolean {
  return sources.some((source) => loaded?.slots[source].pending);
}

/** A verdict is on its way. */
export function isReloading(loaded: Loaded | null): boolean {
  return isPending(loaded, sourcesWithRole('badge'));
}

/** A fix, a verdict, a station's wind or a caution is on its way. */
export function isBusy({ isLocating, loaded }: Conditions): boolean {
  return isLocating || isPending(loaded, sourcesWithRole('badge', 'measured', 'caution'));
}
