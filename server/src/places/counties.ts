import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import type { Feature, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'us-atlas/counties-10m.json';

export type Position = { lat: number; lon: number };

type County = Feature<Polygon | MultiPolygon, { name: string }>;

// A county's FIPS code is two digits for its state, then three of its own.
const LOUISIANA = /^22/;
// Alaska, DC, the territories, and the independent cities of Maryland, Missouri, Nevada and Virginia.
const NOT_CALLED_A_COUNTY = /^(02|11|[67]\d|(24|29|32|51)[5-9])/;

type Outline = { county: County; corners: number[][]; box: Record<'west' | 'south' | 'east' | 'north', number> };

function readOutlines(): Outline[] {
  // Bundled data, whose literal types TypeScript widens.
  const topology = atlas as unknown as Topology<{ counties: GeometryCollection<{ name: string }> }>;
  return (feature(topology, topology.objects.counties).features as County[]).map((county) => {
    const { geometry } = county;
    const corners = geometry.type === 'Polygon' ? geometry.coordinates.flat() : geometry.coordinates.flat(2);
    const [lons, lats] = [corners.map(([lon = NaN]) => lon), corners.map(([, lat = NaN]) => lat)];
    const box = {
      west: Math.min(...lons),
      south: Math.min(...lats),
      east: Math.max(...lons),
      north: Math.max(...lats),
    };
    return { county, corners, box };
  });
}

let outlines: Outline[] | undefined;

export function milesBetween(a: Position, b: Position): number {
  return distance([a.lon, a.lat], [b.lon, b.lat], { units: 'miles' });
}

function fullName({ id, properties: { name } }: County): string {
  if (NOT_CALLED_A_COUNTY.test(String(id))) return name;
  return `${name} ${LOUISIANA.test(String(id)) ? 'Parish' : 'County'}`;
}

/** "Suffolk County". The outlines are coarse, so a waterfront town outside them all takes the nearest. */
export function countyAt({ lat, lon }: Position): string {
  const near = (outlines ??= readOutlines()).filter(
    ({ box }) => lon > box.west - 1 && lon < box.east + 1 && lat > box.south - 1 && lat < box.north + 1,
  );
  const milesTo = ({ corners }: Outline): number =>
    Math.min(...corners.map((corner) => distance([lon, lat], corner, { units: 'miles' })));
  const found =
    near.find(({ county }) => booleanPointInPolygon([lon, lat], county)) ??
    near.toSorted((one, other) => milesTo(one) - milesTo(other))[0];
  if (found === undefined) throw new Error('A listed town lies far from every county');
  return fullName(found.county);
}
