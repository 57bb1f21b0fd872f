import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { feature } from 'topojson-client';

import { movedBy, offsetFrom } from '../../src/lib/geo/flatMap';
import { milesToLines } from '../../src/lib/geo/lines';
import { US_OUTLINES } from '../../src/lib/geo/outlines';
import { LAND_ABROAD, WATER_ABROAD } from '../../src/lib/shore/format';
import { patchAround } from '../../src/lib/shore/waterMap';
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

// us-atlas can be miles out, so the border is OpenStreetMap's, as the app's own map has it.
const isAbroad = (point) => [LAND_ABROAD, WATER_ABROAD].includes(patchAround(point, 0)?.cells[0]);

const REGIONS = { atlantic: /^A/, gulf: /^G/, lakes: /^[LS]/, pacific: /^PZ/, alaska: /^PK/, islands: /^P[HMS]/ };
export const regionOf = ({ id }) => Object.keys(REGIONS).find((name) => REGIONS[name].test(id));

/** The cell that holds a point, of NWS's 2,539.7 m squares on a Lambert conformal projection at 25°N, 95°W. */
export function gridCellAt({ lat, lon }) {
  const radians = (degrees) => (degrees * Math.PI) / 180;
  const cone = Math.sin(radians(25));
  const stretch = (degrees) => Math.tan(radians(45 + degrees / 2)) ** cone;
  const radius = ((6_371_200 / Math.tan(radians(25))) * stretch(25)) / stretch(lat);
  const angle = cone * radians(((lon + 95 + 540) % 360) - 180);
  return [Math.sin(angle), -Math.cos(angle)].map((part) => Math.floor((radius * part) / 2539.7) + 10_000).join();
}

const share = fc.noBias(fc.integer({ min: 0, max: RESOLUTION - 1 })).map((step) => step / RESOLUTION);

/** NWS's marine zones, to answer as `/points` would and to find shores. */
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

  /** 'marine', 'land', or 'abroad' where `/points` answers 404. */
  function typeAt(point) {
    if (zonesAt(point).length > 0) return 'marine';
    return isAbroad(point) ? 'abroad' : 'land';
  }

  /** The zone whose outline is nearest, and how far that is, for a point within a few miles of one. */
  function nearestZone(point) {
    const isClose = ({ bbox: [west, south, east, north] }) =>
      point.lon > west - 0.2 && point.lon < east + 0.2 && point.lat > south - 0.1 && point.lat < north + 0.1;
    const ringsOf = ({ polygons }) => polygons.filter(isClose).flatMap(({ coordinates }) => coordinates);
    return zones
      .map((zone) => ({ zone, miles: milesToLines(point, ringsOf(zone)) }))
      .reduce((a, b) => (b.miles < a.miles ? b : a));
  }

  /** Up to `count` points for each zone that pass `isWanted`: evenly along its outline, and evenly to either side. */
  function besideOutlines(count, seed, asideMi, isWanted) {
    return zones.flatMap((zone, index) => {
      const edges = edgesOf(zone);
      const points = [];
      const draws = fc.sample(fc.tuple(share, share), { seed: seed * 1000 + index, numRuns: count * TRIES_PER_POINT });
      for (const [along, aside] of draws) {
        const target = along * edges.at(-1).reach;
        const { from, step, miles, reach } = edges.find((edge) => edge.reach > target);
        const [ahead, out] = [1 - (reach - target) / miles, ((aside * 2 - 1) * asideMi) / miles];
        const point = movedBy(from, {
          eastMi: step.eastMi * ahead + step.northMi * out,
          northMi: step.northMi * ahead - step.eastMi * out,
        });
        const mirrored = movedBy(from, {
          eastMi: step.eastMi * ahead - step.northMi * out,
          northMi: step.northMi * ahead + step.eastMi * out,
        });
        if (isWanted(point, mirrored) && points.push({ point, zone }) === count) break;
      }
      return points;
    });
  }

  /** Up to `count` points for each zone, in no zone and within a mile of that one. A few are abroad. */
  const shorePoints = (count, seed) => besideOutlines(count, seed, 1, isLand);

  /** Up to `count` points for each zone, in a zone and within a mile of US land. */
  const afloatPoints = (count, seed) =>
    besideOutlines(
      count,
      seed,
      1,
      (point, across) => zonesAt(point).length > 0 && holds(land, across) && typeAt(across) === 'land',
    );

  /** `count` points evenly over the land of the lower 48. */
  function landPoints(count, seed) {
    return fc
      .sample(fc.tuple(share, share), { seed, numRuns: count * 3 })
      .map(([north, east]) => ({ lat: 24.5 + 24.5 * north, lon: -125 + 58 * east }))
      .filter((point) => holds(land, point) && typeAt(point) === 'land')
      .slice(0, count);
  }

  return { zonesAt, typeAt, nearestZone, shorePoints, afloatPoints, landPoints };
}
