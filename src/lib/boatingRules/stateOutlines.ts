import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from 'geojson';
import { feature } from 'topojson-client';

import { milesToLines } from '../geo/lines';
import { US_OUTLINES } from '../geo/outlines';
import type { Point } from '../geo/point';
import { STATE_CODES, STATE_RULES, type StateCode } from './book';

type Outline = { code: StateCode; polygons: Position[][][] };

/** `miles` is 0 inside the state's outline, which leaves out bays, the sea and the Great Lakes. */
type StateDistance = { code: StateCode; miles: number };

const CENSUS_NAMES: Partial<Record<StateCode, string>> = {
  VI: 'United States Virgin Islands',
  MP: 'Commonwealth of the Northern Mariana Islands',
};

function decode(): Outline[] {
  return feature(US_OUTLINES, US_OUTLINES.objects.states).features.flatMap(({ properties, geometry }) => {
    const code = STATE_CODES.find((each) => (CENSUS_NAMES[each] ?? STATE_RULES[each].name) === properties.name);
    if (code === undefined) return [];
    if (geometry.type === 'Polygon') return { code, polygons: [geometry.coordinates] };
    return geometry.type === 'MultiPolygon' ? { code, polygons: geometry.coordinates } : [];
  });
}

// Decoded on first use, to keep start-up fast.
let outlines: Outline[] | undefined;

function milesTo(point: Point, { polygons }: Outline): number {
  const isInside = booleanPointInPolygon([point.lon, point.lat], { type: 'MultiPolygon', coordinates: polygons });
  return isInside ? 0 : milesToLines(point, polygons.flat());
}

/** Every state and territory, nearest first. */
export function statesByDistance(point: Point): StateDistance[] {
  outlines ??= decode();
  return outlines
    .map((outline) => ({ code: outline.code, miles: milesTo(point, outline) }))
    .sort((a, b) => a.miles - b.miles);
}
