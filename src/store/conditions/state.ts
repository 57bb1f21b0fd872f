import type { BadgeSources } from '../../lib/badge/outlook';
import { EMPTY_SLOT } from '../../lib/loading/slot';

export const SOURCES = ['forecast', 'advisories', 'station'] as const;
export type Source = (typeof SOURCES)[number];

export type Conditions = BadgeSources;

export const NO_CONDITIONS: Conditions = {
  anchor: null,
  site: null,
  forecast: EMPTY_SLOT,
  advisories: EMPTY_SLOT,
  station: EMPTY_SLOT,
  beforeReload: null,
  isUnreachable: false,
};

export function isLoading(conditions: Conditions): boolean {
  return SOURCES.some((source) => conditions[source].pending);
}
