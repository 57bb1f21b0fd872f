// `npm run water-map` makes data/water-map.json from OpenStreetMap's water and borders; see docs/water-map.md.
import { writeFileSync } from 'node:fs';

import { COARSE, type Frame, TILE } from '../../src/lib/shore/format';
import { buildRegion } from './region';
import { readSources } from './sources';

const FILE = 'data/water-map.json';
const CREDIT = '© OpenStreetMap contributors, under the Open Database License 1.0: openstreetmap.org/copyright';
const MAX_BYTES = 2_000_000;
const STEP_DEG = 0.002;

function frameOf(west: number, south: number, east: number, north: number, lonStep = STEP_DEG): Frame {
  const inWholeTiles = (cells: number): number => Math.ceil(cells / (TILE * COARSE)) * TILE * COARSE;
  return {
    west,
    south,
    lonStep,
    latStep: STEP_DEG,
    columns: inWholeTiles((east - west) / lonStep),
    rows: inWholeTiles((north - south) / STEP_DEG),
  };
}

// A place belongs to the first region that contains it.
const FRAMES = {
  'Lower 48': frameOf(-127, 23, -65, 50),
  // A degree of longitude is half as long there.
  Alaska: frameOf(171, 50, 232, 73, 2 * STEP_DEG),
  Hawaii: frameOf(-180, 17.5, -153.5, 29.5),
  'Puerto Rico and the Virgin Islands': frameOf(-69, 16.5, -63.5, 19.5),
  'American Samoa': frameOf(-172.2, -15.5, -167, -10),
  Marianas: frameOf(143.5, 12, 147, 21.5),
  Wake: frameOf(165.5, 18.3, 167.5, 20.3),
  'Palau, Micronesia and the Marshall Islands': frameOf(133, 4, 173, 11),
};

const sources = readSources();
const regions = Object.entries(FRAMES).map(([name, frame]) => {
  // Alaska's tundra has more ponds than the file has room for.
  const region = buildRegion(frame, name === 'Alaska' ? 2 : 15, sources);
  console.log(`${name}: ${Math.round(JSON.stringify(region).length / 1000)} KB`);
  return { name, ...region };
});
// The ASCII form of © keeps the whole file at a byte a character in memory.
const text = `${JSON.stringify({ credit: CREDIT, regions }, null, 1).replace('©', '\\u00a9')}\n`;
if (text.length > MAX_BYTES) throw new Error(`The map is ${text.length} bytes, over the limit of ${MAX_BYTES}`);
writeFileSync(FILE, text);
console.log(`${FILE}: ${(text.length / 1e6).toFixed(2)} MB`);
