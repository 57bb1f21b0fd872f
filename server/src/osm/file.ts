// Reads an export from osmium, Overpass, overpass-turbo or a GIS tool into tagged features.
import { readFile, stat } from 'node:fs/promises';

import type { Point } from '@paddling/contract';
import * as v from 'valibot';

import { codeOf, OperatorError } from '../failures';
import { fromOverpass, overpassSchema } from './overpass';

export type Tags = Record<string, unknown>;
export type OsmFeature = {
  /** Counted from 1, for messages. */
  number: number;
  /** Such as `node/1`. */
  osmId: string | undefined;
  tags: Tags;
  geometry: unknown;
};

export type Shape = Point & { corners: Point[] };

const FILE_MB_MAX = 256;
// A GeoJSON text sequence puts this before each feature. A plain file is then a sequence of one.
const RECORD_SEPARATOR = '\u001e';

const featureSchema = v.object({
  type: v.literal('Feature'),
  id: v.optional(v.unknown()),
  properties: v.nullish(v.record(v.string(), v.unknown()), {}),
  geometry: v.optional(v.unknown()),
});
type Feature = v.InferOutput<typeof featureSchema>;
const recordSchema = v.variant('type', [
  featureSchema,
  v.object({ type: v.literal('FeatureCollection'), features: v.array(featureSchema) }),
]);

const SWAPPED = 'its latitude and longitude are probably swapped';
const position = v.tuple([
  v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  // Every US longitude is below -64 or above 144, so this also catches each position that has the two swapped.
  v.pipe(v.number(), v.minValue(-60, SWAPPED), v.maxValue(90, SWAPPED)),
]);
const line = v.array(position);
const geometrySchema = v.variant('type', [
  v.object({ type: v.literal('Point'), coordinates: position }),
  v.object({ type: v.picklist(['LineString', 'MultiPoint']), coordinates: line }),
  v.object({ type: v.picklist(['Polygon', 'MultiLineString']), coordinates: v.array(line) }),
  v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(v.array(line)) }),
]);

function positionsOf(geometry: v.InferOutput<typeof geometrySchema>): [number, number][] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
    case 'MultiPoint':
      return geometry.coordinates;
    case 'Polygon':
    case 'MultiLineString':
      return geometry.coordinates[0] ?? [];
    case 'MultiPolygon':
      return geometry.coordinates[0]?.[0] ?? [];
  }
}

/** The corners of the first part, and the middle of their bounds to seven decimals. Undefined with no geometry. */
export function shapeOf({ geometry, number }: OsmFeature): Shape | undefined {
  if (!geometry) return undefined;
  const result = v.safeParse(geometrySchema, geometry, { abortEarly: true });
  if (!result.success) {
    throw new OperatorError(
      `Feature ${number} has an unusable geometry (${result.issues[0].message}). Export points, lines or polygons as [longitude, latitude] in WGS 84.`,
    );
  }
  const positions = positionsOf(result.output);
  const middle = (axis: 0 | 1): number => {
    const values = positions.map((each) => each[axis]).sort((one, other) => one - other);
    return Number((((values[0] ?? 0) + (values.at(-1) ?? 0)) / 2).toFixed(7));
  };
  if (positions.length === 0) return undefined;
  return { lon: middle(0), lat: middle(1), corners: positions.map(([lon, lat]) => ({ lat, lon })) };
}

const TYPE_BY_LETTER: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };

/** GIS tools put a bare number in `osm_id`. The element's type is in `osm_type`, or else follows from the geometry. */
function gisIdOf({ properties, geometry }: Feature): string {
  const { osm_id: id, osm_way_id: wayId, osm_type: type } = properties;
  if (wayId) return `w${wayId}`;
  // osm2pgsql gives relations negative IDs.
  if (Number(id) < 0) return `r${-Number(id)}`;
  if (typeof type === 'string' && type !== '') return `${type.charAt(0).toLowerCase()}${id}`;
  const shape = v.is(v.object({ type: v.string() }), geometry) ? geometry.type : 'Point';
  if (shape === 'Point') return `n${id}`;
  return `${shape.startsWith('Multi') ? 'r' : 'w'}${id}`;
}

/** GDAL packs the tags that have no column into `other_tags`, as `"access"=>"private","fee"=>"no"`. */
function tagsOf({ properties }: Feature): Tags {
  if (typeof properties.other_tags !== 'string') return properties;
  const pairs = [...properties.other_tags.matchAll(/"([^"]*)"=>"((?:[^"\\]|\\.)*)"/g)];
  return {
    ...properties,
    ...Object.fromEntries(pairs.map(([, key, value = '']) => [key, value.replace(/\\(.)/g, '$1')])),
  };
}

function osmIdOf(feature: Feature): string | undefined {
  const { '@type': type, '@id': atId, osm_id: osmId } = feature.properties;
  for (const spelling of [`${type}/${atId}`, atId, feature.id, osmId, gisIdOf(feature)]) {
    const [, letter, digits] = /^(n|w|r|a)(?:ode\/|ay\/|elation\/)?(\d+)$/.exec(String(spelling)) ?? [];
    if (!letter || !digits) continue;
    // osmium numbers an area at twice its way's ID, or twice its relation's plus one.
    if (letter === 'a') return `${Number(digits) % 2 === 0 ? 'way' : 'relation'}/${Math.floor(Number(digits) / 2)}`;
    return `${TYPE_BY_LETTER[letter]}/${digits}`;
  }
  return undefined;
}

async function readText(path: string): Promise<string> {
  try {
    if ((await stat(path)).size <= FILE_MB_MAX * 2 ** 20) {
      return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
    }
  } catch (error) {
    if (codeOf(error) !== 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new OperatorError(`Cannot read ${path} (${codeOf(error)}).`);
    }
    throw new OperatorError(`${path} is not UTF-8 text. Export it as GeoJSON, unzipped, and save it as UTF-8.`);
  }
  throw new OperatorError(`${path} is over ${FILE_MB_MAX} MB. Filter it to launches first, or split it by region.`);
}

const ADVICE = 'Export it as GeoJSON from osmium, or as JSON from Overpass.';

function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** One for each line if the first line is whole by itself, and otherwise one for each record. */
function splitRecords(text: string): string[] {
  const lineEnd = text.indexOf('\n');
  const isByLine = !text.includes(RECORD_SEPARATOR) && lineEnd > 0 && isJson(text.slice(0, lineEnd));
  return text.split(isByLine ? '\n' : RECORD_SEPARATOR).filter((record) => record.trim() !== '');
}

function featuresIn(record: string, where: string): Feature[] {
  let json: unknown;
  try {
    json = JSON.parse(record);
  } catch (error) {
    const cause = record.startsWith('<')
      ? 'is XML or HTML, not JSON'
      : `is not JSON, or is cut short (${String(error)})`;
    throw new OperatorError(`${where} ${cause}. ${ADVICE}`);
  }
  const read = <Schema extends v.GenericSchema>(schema: Schema, format: string): v.InferOutput<Schema> => {
    const result = v.safeParse(schema, json, { abortEarly: true });
    if (result.success) return result.output;
    const [issue] = result.issues;
    throw new OperatorError(
      `${where} is not ${format} (at ${v.getDotPath(issue) ?? 'the top'}: ${issue.message}). ${ADVICE}`,
    );
  };

  if (json instanceof Object && 'elements' in json) return fromOverpass(read(overpassSchema, 'Overpass JSON'));
  const geoJson = read(recordSchema, 'GeoJSON');
  return geoJson.type === 'Feature' ? [geoJson] : geoJson.features;
}

export async function readOsmFile(path: string): Promise<OsmFeature[]> {
  const records = splitRecords((await readText(path)).trim());
  if (records.length === 0) throw new OperatorError(`${path} is empty.`);
  return records
    .flatMap((record, index) => featuresIn(record, records.length > 1 ? `Record ${index + 1} of ${path}` : path))
    .map((feature, index) => ({
      number: index + 1,
      osmId: osmIdOf(feature),
      tags: tagsOf(feature),
      geometry: feature.geometry,
    }));
}
