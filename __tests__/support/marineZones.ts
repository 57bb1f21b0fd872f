import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { feature } from 'topojson-client';

import { movedBy, offsetFrom } from '../../src/lib/geo/flatMap';
import { milesToLines, US_OUTLINES } from '../../src/lib/geo/outlines';
import { sharedJson } from './shared';

// Further than this from any US land, a point in no zone is open sea or abroad.
const OFFSHORE_MI = 10;
const TRIES_PER_POINT = 40;
const RESOLUTION = 1_000_000;

function polygonOf(coordinates) {
  const [lons, lats] = [0, 1].map((axis) => coordinates[0].map((position) => position[axis]));
  const bbox = [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
  return { type: 'Polygon', coordinates, bbox };
}

const holds = (polygons, { lat, lon }) =>
  polygons.some((polygon) => {
    const [west, south, east, north] = polygon.bbox;
    return lon >= west && lon <= east && lat >= south && lat <= north && booleanPointInPolygon([lon, lat], polygon);
  });

const segmentsOf = (ring) => ring.slice(1).map((end, index) => [ring[index], end]);

function edgesOf({ polygons }) {
  let reach = 0;
  return polygons
    .flatMap(({ coordinates }) => coordinates)
    .flatMap(segmentsOf)
    .map((segment) => {
      const [from, to] = segment.map(([lon, lat]) => ({ lat, lon }));
      const step = offsetFrom(from, to);
      const miles = Math.hypot(step.eastMi, step.northMi);
      reach += miles;
      return { from, step, miles, reach };
    });
}

/** NWS's marine zones, to answer as `/zones` would and to find shores. */
export function marineZones() {
  const zones = sharedJson('data/marine-zones.geojson').features.map(({ properties: { id, name }, geometry }) => ({
    id,
    name,
    polygons: geometry.coordinates.map(polygonOf),
  }));
  const nation = feature(US_OUTLINES, US_OUTLINES.objects.nation).features[0].geometry.coordinates;
  const [land, outline] = [nation.map(polygonOf), nation.flat().flatMap(segmentsOf)];
  const isInshore = (point) => {
    const nearby = outline.filter(([[lon, lat]]) => (lat - point.lat) ** 2 < 1 && (lon - point.lon) ** 2 < 4);
    return milesToLines(point, nearby) < OFFSHORE_MI;
  };
  const zonesAt = (point) => zones.filter(({ polygons }) => holds(polygons, point));
  const isLand = (point) => zonesAt(point).length === 0 && (holds(land, point) || isInshore(point));

  /** Up to `count` land points for each zone: evenly along its outline, and evenly up to a mile to the side. */
  function shorePoints(count, seed) {
    const share = fc.noBias(fc.integer({ min: 0, max: RESOLUTION - 1 })).map((step) => step / RESOLUTION);
    return zones.flatMap((zone, index) => {
      const edges = edgesOf(zone);
      const points = [];
      const draws = fc.sample(fc.tuple(share, share), { seed: seed * 1000 + index, numRuns: count * TRIES_PER_POINT });
      for (const [along, aside] of draws) {
        const target = along * edges.at(-1).reach;
        const { from, step, miles, reach } = edges.find((edge) => edge.reach > target);
        const [ahead, out] = [1 - (reach - target) / miles, (aside * 2 - 1) / miles];
        const point = movedBy(from, {
          eastMi: step.eastMi * ahead + step.northMi * out,
          northMi: step.northMi * ahead - step.eastMi * out,
        });
        if (isLand(point) && points.push({ point, zone }) === count) break;
      }
      return points;
    });
  }

  return { zonesAt, shorePoints };
}
