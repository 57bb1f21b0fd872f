import { placeSearchRequestSchema, ROUTES, type PlaceSearchReply } from '@paddling/contract';

import { parseInput } from '../http/input';
import type { Router } from '../http/router';
import type { Gazetteer } from './gazetteer';

export function placeRoutes(route: Router, gazetteer: Gazetteer): void {
  route(ROUTES.searchPlaces, 'search', async (request): Promise<PlaceSearchReply> => {
    return { places: gazetteer(parseInput(placeSearchRequestSchema, request.body).query) };
  });
}
