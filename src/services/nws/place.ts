import type { Point } from '../../lib/geo/point';
import type { MarineZone, PlaceFacts, Site } from '../../lib/weather/model';
import { SourceError, withSourceLimit } from '../http';
import { type AskNws, isRefusal, pointText } from './ask';
import { parseSite } from './parse/places';
import type { Station } from './parse/stations';

/** What is remembered of one place, in memory only, so that a refresh takes one round trip. */
export type NwsPlace = {
  ask: AskNws;
  anchor: Point;
  facts: PlaceFacts;
  siteRequest: Promise<Site> | null;
  /** Each answered probe's zones, by its point; null for a point abroad. */
  probed: Map<string, MarineZone[] | null>;
  stations: Station[] | null;
};

export function nwsPlace(ask: AskNws, anchor: Point, facts: PlaceFacts): NwsPlace {
  return { ask, anchor, facts: { ...facts }, siteRequest: null, probed: new Map(), stations: null };
}

async function lookUpSite(place: NwsPlace): Promise<Site> {
  try {
    const reply = await withSourceLimit((signal) => place.ask(`/points/${pointText(place.anchor)}`, signal));
    place.facts.site = parseSite(reply);
    return place.facts.site;
  } catch (error) {
    throw isRefusal(error, 404, 'InvalidPoint') ? new SourceError('outsideCoverage') : error;
  } finally {
    place.siteRequest = null;
  }
}

/** One `/points` request serves every source that waits for it. */
export async function siteOf(place: NwsPlace): Promise<Site> {
  // A site with no grid is asked about again, in case that was a passing fault.
  if (place.facts.site?.gridPath) return place.facts.site;
  place.siteRequest ??= lookUpSite(place);
  return place.siteRequest;
}
