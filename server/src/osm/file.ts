// Reads an export from osmium, Overpass or overpass-turbo into tagged points.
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

const FILE_MB_MAX = 256;
// A GeoJSON text sequence puts this before each feature. A plain file is then a sequence of one.
const RECORD_SEPARATOR = '\u001e';

const featureSchema = v.object({
  type: v.literal('Feature'),
  id: v.optional(v.unknown()),
  properties: v.nullish(v.record(v.string(), v.unknown()), {}),
  geometry: v.optional(v.unknown()),
});
const recordSchema = v.variant('type', [
  featureSchema,
  v.object({ type: v.literal('FeatureCollection'), features: v.array(featureSchema) }),
]);

const position = v.tuple([
  v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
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

/** The middle of the first part's bounds, to OpenStreetMap's seven decimals. Undefined where there is no geometry. */
export function pointOf({ geometry, number }: OsmFeature): Point | undefined {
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
  return positions.length > 0 ? { lon: middle(0), lat: middle(1) } : undefined;
}

const TYPE_BY_LETTER: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };

function osmIdOf({ id, properties }: v.InferOutput<typeof featureSchema>): string | undefined {
  for (const spelling of [`${properties['@type']}/${properties['@id']}`, properties['@id'], id]) {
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

function featuresIn(record: string, where: string): v.InferOutput<typeof featureSchema>[] {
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
      tags: feature.properties,
      geometry: feature.geometry,
    }));
}
