import type { BadgeSources } from '../../lib/badge/outlook';
import { EMPTY_SLOT, type Slot } from '../../lib/loading/slot';
import type { TideReport } from '../../lib/tides/report';

export const SOURCES = ['forecast', 'advisories', 'station', 'water', 'tides'] as const;
export type Source = (typeof SOURCES)[number];

export type Conditions = BadgeSources & { tides: Slot<TideReport> };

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

export function isLoading(conditions: Conditions): boolean {
  return SOURCES.some((source) => conditions[source].pending);
}
