// What anyone may read. None of it sends a token or an exact position.
import {
  type Hazard,
  type HazardSearchRequest,
  type LaunchSummary,
  type PlaceSuggestion,
  roundToCell,
  ROUTES,
  type SearchRadiusMi,
} from '@paddling/contract';

import type { Point } from '../../lib/geo/point';
import { BACKEND_URL } from '../addresses';
import { askBackend } from './request';

export type Found<T> = { items: T[]; truncated: boolean };
export type Search<T, Radius> = (center: Point, radiusMi: Radius) => Promise<Found<T>>;

const around = <Radius>(center: Point, radiusMi: Radius) => ({ body: { ...roundToCell(center), radiusMi } });

export const searchLaunches: Search<LaunchSummary, SearchRadiusMi> = async (center, radiusMi) => {
  const reply = await askBackend(ROUTES.searchLaunches, around(center, radiusMi));
  return { items: reply.launches, truncated: reply.truncated };
};

export const searchHazards: Search<Hazard, HazardSearchRequest['radiusMi']> = async (center, radiusMi) => {
  const reply = await askBackend(ROUTES.searchHazards, around(center, radiusMi));
  return { items: reply.hazards, truncated: reply.truncated };
};

export async function searchPlaces(query: string): Promise<PlaceSuggestion[]> {
  return (await askBackend(ROUTES.searchPlaces, { body: { query } })).places;
}

export function photoAddress(photoUrl: string): string {
  return BACKEND_URL + photoUrl;
}
