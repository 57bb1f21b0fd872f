// Turns the JSON that the Overpass API answers with into GeoJSON features.
import * as v from 'valibot';

import { OperatorError } from '../failures';

const point = v.object({ lat: v.number(), lon: v.number() });

const elementSchema = v.object({
  type: v.string(),
  id: v.number(),
  tags: v.optional(v.record(v.string(), v.unknown())),
  // Which of the rest is there depends on the query's `out` statement.
  lat: v.optional(v.number()),
  lon: v.optional(v.number()),
  center: v.optional(point),
  bounds: v.optional(v.object({ minlat: v.number(), minlon: v.number(), maxlat: v.number(), maxlon: v.number() })),
  geometry: v.optional(v.array(v.nullable(point))),
  nodes: v.optional(v.array(v.number()), []),
  members: v.optional(v.array(v.object({ type: v.string(), ref: v.number() })), []),
});
export const overpassSchema = v.object({ elements: v.array(elementSchema), remark: v.optional(v.string()) });

type Element = v.InferOutput<typeof elementSchema>;
type Position = [lon: number, lat: number];
type Feature = { type: 'Feature'; id: string; properties: Record<string, unknown>; geometry: unknown };

function positionsOf(element: Element | undefined, byId: Map<string, Element>): Position[] {
  if (!element) return [];
  const { lat, lon, center, bounds, geometry, nodes, members } = element;
  if (lat !== undefined && lon !== undefined) return [[lon, lat]];
  if (center) return [[center.lon, center.lat]];
  if (bounds)
    return [
      [bounds.minlon, bounds.minlat],
      [bounds.maxlon, bounds.maxlat],
    ];
  if (geometry) return geometry.flatMap((each): Position[] => (each ? [[each.lon, each.lat]] : []));
  // Only simpler parts are followed, since relations can hold each other.
  const parts = [...nodes.map((ref) => ({ type: 'node', ref })), ...members];
  return parts
    .filter(({ type }) => type !== element.type && type !== 'relation')
    .flatMap(({ type, ref }) => positionsOf(byId.get(`${type}/${ref}`), byId));
}

export function fromOverpass({ elements, remark }: v.InferOutput<typeof overpassSchema>): Feature[] {
  if (remark?.includes('error')) throw new OperatorError(`Overpass did not finish the query: ${remark}`);
  const byId = new Map(elements.map((element) => [`${element.type}/${element.id}`, element]));
  // An element with no tags is there only to give a way its shape. `out skel` repeats tagged ones in that form.
  return elements.flatMap((element) => {
    if (!element.tags) return [];
    const geometry = { type: 'MultiPoint', coordinates: positionsOf(element, byId) };
    return { type: 'Feature', id: `${element.type}/${element.id}`, properties: element.tags, geometry };
  });
}
