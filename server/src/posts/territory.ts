import type { Point } from '@paddling/contract';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';

import { milesBetween } from '../db/nearby';
import { Refusal } from '../failures';

// ISO 3166 numbers: the US, American Samoa, Guam, the Northern Marianas, Puerto Rico and the Virgin Islands.
const US_COUNTRY_IDS = ['840', '016', '316', '580', '630', '850'];
// Midway, Wake, Palmyra, Swains and Point Roberts, which are too small for the outlines.
const SMALL_US_PLACES = [
  { lat: 28.21, lon: -177.37 },
  { lat: 19.3, lon: 166.63 },
  { lat: 5.88, lon: -162.08 },
  { lat: -11.06, lon: -171.08 },
  { lat: 48.98, lon: -123.06 },
];
// The outlines are a few miles out in places, and many border rivers and lakes are paddled.
const BORDER_MARGIN_MI = 8;
// The exclusive economic zone: 200 nautical miles.
const OFFSHORE_MAX_MI = 230;
const MILES_PER_DEGREE = 69.09;

type Outline = Polygon | MultiPolygon;

/** Natural Earth's countries. Each one's outline includes its share of the Great Lakes. */
function readOutlines(): { us: Outline[]; foreign: Outline[] } {
  const world = atlas as unknown as Topology<{ countries: GeometryCollection }>;
  const outlines = { us: [] as Outline[], foreign: [] as Outline[] };
  for (const { id, geometry } of feature(world, world.objects.countries).features) {
    outlines[US_COUNTRY_IDS.includes(String(id)) ? 'us' : 'foreign'].push(geometry as Outline);
  }
  return outlines;
}

let outlines: ReturnType<typeof readOutlines> | undefined;

/** To the nearest edge of any outline, on a flat map centered on the point. */
function milesTo({ lat, lon }: Point, countries: Outline[]): number {
  const milesPerDegreeEast = MILES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  let nearest = Infinity;
  for (const ring of countries.flatMap(({ type, coordinates }) =>
    type === 'Polygon' ? coordinates : coordinates.flat(),
  )) {
    let [lastX, lastY] = [NaN, NaN];
    for (const [cornerLon = NaN, cornerLat = NaN] of ring) {
      const x = (((cornerLon - lon + 540) % 360) - 180) * milesPerDegreeEast;
      const y = (cornerLat - lat) * MILES_PER_DEGREE;
      const [dx, dy] = [lastX - x, lastY - y];
      // Skips a ring's first corner, which ends no edge, and an edge that wraps around the far side of the globe.
      if (Math.abs(dx) < 90 * milesPerDegreeEast) {
        const along = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
        nearest = Math.min(nearest, Math.hypot(x + along * dx, y + along * dy));
      }
      [lastX, lastY] = [x, y];
    }
  }
  return nearest;
}

/** True on US land, close to it, or at sea where the US is the nearest country. */
export function isInUs(point: Point): boolean {
  const { us, foreign } = (outlines ??= readOutlines());
  if (us.some((outline) => booleanPointInPolygon([point.lon, point.lat], outline))) return true;
  const miles = Math.min(milesTo(point, us), ...SMALL_US_PLACES.map((place) => milesBetween(point, place)));
  if (miles <= BORDER_MARGIN_MI) return true;
  // Inside Canada or Mexico both distances are to the shared border, so a tie must count as foreign.
  return miles <= OFFSHORE_MAX_MI && Math.round(miles * 10) < Math.round(milesTo(point, foreign) * 10);
}

function likelyCause({ lat, lon }: Point): string {
  const signSlip = (degrees: number): string =>
    degrees > 0 ? 'is probably missing its minus sign' : 'should probably have no minus sign';
  const slips = [
    { cause: `The longitude ${signSlip(lon)}`, meant: { lat, lon: -lon } },
    { cause: `The latitude ${signSlip(lat)}`, meant: { lat: -lat, lon } },
    { cause: 'The latitude and longitude are probably swapped', meant: { lat: lon, lon: lat } },
    { cause: 'The minus sign is probably on the wrong number', meant: { lat: -lat, lon: -lon } },
  ];
  const slip = slips.find(({ meant }) => Math.abs(meant.lat) <= 90 && isInUs(meant));
  return slip ? `${slip.cause}: try ${slip.meant.lat}, ${slip.meant.lon}.` : 'Check the coordinates, or move the pin.';
}

export function refuseOutsideUs(point: Point): void {
  if (isInUs(point)) return;
  const message = `This spot is outside the US, its territories and their waters. ${likelyCause(point)}`;
  throw new Refusal('invalid', message, { fields: { lat: message, lon: message } });
}
