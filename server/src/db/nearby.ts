import { CELL_MARGIN_MI, SEARCH_RESULTS_MAX, type Point } from '@paddling/contract';
import { distance } from '@turf/distance';
import { sql, type SQL } from 'drizzle-orm';

const EARTH_RADIUS_MI = 3958.8;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
const degrees = (angle: number): number => (angle * 180) / Math.PI;

export function milesBetween(one: Point, other: Point): number {
  return distance([one.lon, one.lat], [other.lon, other.lat], { units: 'miles' });
}

/** True for a `point(lat, lon)` in the box around a circle. It is the form that the position indexes answer. */
export function inBoxAround(position: SQL, { lat, lon }: Point, reachMi: number): SQL {
  const angle = reachMi / EARTH_RADIUS_MI;
  const latSpan = degrees(angle);
  const coversPole = Math.abs(lat) + latSpan >= 90;
  const lonSpan = coversPole ? 180 : degrees(Math.asin(Math.sin(angle) / Math.cos(radians(lat))));
  // The Aleutians cross the 180th meridian, where a box continues on the other side.
  const centers = [lon - 360, lon, lon + 360].filter((center) => Math.abs(center) - lonSpan <= 180);
  const boxes = centers.map(
    (center) => `(${lat - latSpan},${center - lonSpan}),(${lat + latSpan},${center + lonSpan})`,
  );
  return sql`(${sql.join(
    boxes.map((box) => sql`${position} <@ ${box}::box`),
    sql` or `,
  )})`;
}

/** The parts of a search of a table with `lat` and `lon`. It asks for one row too many, to learn if more matched. */
export function nearby(cell: Point, radiusMi: number): { where: SQL; nearestFirst: SQL; limit: number } {
  const reachMi = radiusMi + CELL_MARGIN_MI;
  // The haversine of the angle between two points rises with their distance, so it serves to filter and to sort.
  const haversine = sql`(sin(radians(lat - ${cell.lat}) / 2) ^ 2
    + ${Math.cos(radians(cell.lat))} * cos(radians(lat)) * sin(radians(lon - ${cell.lon}) / 2) ^ 2)`;
  const haversineMax = Math.sin(reachMi / EARTH_RADIUS_MI / 2) ** 2;
  return {
    where: sql`${inBoxAround(sql`point(lat, lon)`, cell, reachMi)} and ${haversine} <= ${haversineMax}`,
    nearestFirst: haversine,
    limit: SEARCH_RESULTS_MAX + 1,
  };
}

export function cutToLimit<Row>(rows: Row[]): { rows: Row[]; truncated: boolean } {
  return { rows: rows.slice(0, SEARCH_RESULTS_MAX), truncated: rows.length > SEARCH_RESULTS_MAX };
}
