// What anyone may read. None of it sends a token or an exact position.
import {
  type Hazard,
  hazardSearchReplySchema,
  type Launch,
  launchSchema,
  launchSearchReplySchema,
  type LaunchSummary,
  placeSearchReplySchema,
  type PlaceSuggestion,
  roundToCell,
  ROUTES,
} from '@paddling/contract';

import type { Point } from '../../lib/geo/point';
import { BACKEND_URL } from '../addresses';
import { askBackend } from './request';

export type Found<T> = { items: T[]; truncated: boolean };
export type Search<T> = (center: Point, radiusMi: number) => Promise<Found<T>>;

const around = (center: Point, radiusMi: number) => ({ json: { ...roundToCell(center), radiusMi } });

export const searchLaunches: Search<LaunchSummary> = async (center, radiusMi) => {
  const reply = await askBackend(ROUTES.searchLaunches, launchSearchReplySchema, around(center, radiusMi));
  return { items: reply.launches, truncated: reply.truncated };
};

export const searchHazards: Search<Hazard> = async (center, radiusMi) => {
  const reply = await askBackend(ROUTES.searchHazards, hazardSearchReplySchema, around(center, radiusMi));
  return { items: reply.hazards, truncated: reply.truncated };
};

export async function searchPlaces(query: string): Promise<PlaceSuggestion[]> {
  return (await askBackend(ROUTES.searchPlaces, placeSearchReplySchema, { json: { query } })).places;
}

export function loadLaunch(id: string): Promise<Launch> {
  return askBackend(ROUTES.getLaunch, launchSchema, { id });
}

export function photoAddress(photoUrl: string): string {
  return BACKEND_URL + photoUrl;
}
