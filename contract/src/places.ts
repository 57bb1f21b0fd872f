import * as v from 'valibot';

import { latSchema, lonSchema, tidyLine } from './fields';
import { PLACE_QUERY_MAX, PLACE_QUERY_MIN } from './limits';

/** Shown wherever suggestions are. */
export const GEONAMES_CREDIT = { text: 'Place data from GeoNames', url: 'https://www.geonames.org' };

const QUERY_MESSAGE = 'Enter a city or zip code.';
export const placeSearchRequestSchema = v.object({
  query: v.pipe(
    v.string(QUERY_MESSAGE),
    v.transform(tidyLine),
    v.minLength(PLACE_QUERY_MIN, QUERY_MESSAGE),
    v.maxLength(PLACE_QUERY_MAX, `Use at most ${PLACE_QUERY_MAX} characters.`),
  ),
});

export const placeSuggestionSchema = v.object({
  /**
   * "Seattle, WA" for a city, "Seattle, WA 98101" for a zip code, and "Oakdale, NY (Suffolk County)" where a state has
   * several towns of the name. Unique within a reply.
   */
  label: v.string(),
  lat: latSchema,
  lon: lonSchema,
  kind: v.picklist(['city', 'zip']),
  /** The two-letter postal code of the state or territory. */
  state: v.string(),
});
export type PlaceSuggestion = v.InferOutput<typeof placeSuggestionSchema>;

/** The likeliest place first; empty when nothing matches. */
export const placeSearchReplySchema = v.object({ places: v.array(placeSuggestionSchema) });
export type PlaceSearchReply = v.InferOutput<typeof placeSearchReplySchema>;
