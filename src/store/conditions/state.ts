import { EMPTY_SLOT } from '../../lib/loading/slot';
import type { Loaded, Snapshot } from '../../lib/saved/snapshot';

export const SOURCES = ['forecast', 'advisories', 'station', 'water', 'tides'] as const;
export type Source = (typeof SOURCES)[number];

export type Conditions = Loaded;

export const NO_CONDITIONS: Conditions = {
  anchor: null,
  site: null,
  forecast: EMPTY_SLOT,
  advisories: EMPTY_SLOT,
  station: EMPTY_SLOT,
  water: EMPTY_SLOT,
  tides: EMPTY_SLOT,
  beforeReload: null,
  isUnreachable: false,
};

/** Saved values, with every source still to be asked. */
export function fromSnapshot(saved: Snapshot): Conditions {
  const slots = Object.fromEntries(SOURCES.map((source) => [source, { ...EMPTY_SLOT, ...saved[source] }]));
  return { ...NO_CONDITIONS, ...slots, anchor: saved.anchor, site: saved.site };
}

export function isLoading(conditions: Conditions): boolean {
  return SOURCES.some((source) => conditions[source].pending);
}
