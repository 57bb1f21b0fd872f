// How data/water-map.json is written and read; docs/water-map.md describes it.

/** What a cell holds. */
export const LAND = 0;
export const LAND_ABROAD = 1;
export const WATER_ABROAD = 2;
/** A lake or river with no mapped way to the sea. */
export const APART = 3;
/** A lagoon, river or creek that is joined to the sea or a Great Lake. */
export const JOINED = 4;
/** The sea or a Great Lake. */
export const SEA = 5;

export const isWater = (cell: number): boolean => cell >= WATER_ABROAD;

/** Cells along the side of a tile. */
export const TILE = 64;
/** Fine cells along the side of a coarse cell. */
export const COARSE = 8;

/** A string for each row of tiles, from the south. It holds ` <column>!<runs>` for each tile that is stored. */
export type Layer = string[];

/** Cell 0, 0 is at the south-west corner. Longitudes run on past 180° in the Aleutians. */
export type Frame = { west: number; south: number; lonStep: number; latStep: number; columns: number; rows: number };

export type Region = Frame & {
  /** SEA wherever any fine cell is. A tile that is not stored is LAND. */
  coarse: Layer;
  /** A tile that is not stored is filled with the value of its first coarse cell. */
  fine: Layer;
};

// Runs are characters, which Hermes keeps at a byte each. Most tiles switch between two values, so a run
// takes the value of the run before last unless a character from VALUE up names another.
const VALUE = 40;
const LENGTH = 46;
const SHORT = 64;
const MOST_BLOCKS = 17;

/** One tile's cells, row by row, as runs. */
export function encodeRuns(cells: ArrayLike<number>): string {
  const codes: number[] = [];
  let [value, previous] = [LAND, SEA];
  for (let start = 0, end = 0; start < cells.length; start = end) {
    const next = cells[start] ?? LAND;
    while (cells[end] === next) end++;
    if (next !== value) codes.push(VALUE + next);
    for (let blocks = Math.floor((end - start) / SHORT); blocks > 0; blocks -= MOST_BLOCKS) {
      codes.push(LENGTH + SHORT - 1 + Math.min(blocks, MOST_BLOCKS));
    }
    codes.push(LENGTH + ((end - start) % SHORT));
    [value, previous] = [previous, next];
  }
  return String.fromCharCode(...codes);
}

export const tileKey = (column: number): string => ` ${column}!`;

type Visit = (value: number, start: number, end: number) => void;

/** Visits each of a tile's runs that is not LAND. Returns false if the tile is not stored. */
export function forEachRun(layer: Layer, column: number, row: number, visit: Visit): boolean {
  const text = layer[row] ?? '';
  const key = tileKey(column);
  const found = text.indexOf(key);
  if (found < 0) return false;
  let value = LAND;
  let previous = SEA;
  for (let at = found + key.length, start = 0, end = 0; start < TILE * TILE && at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code < LENGTH) value = code - VALUE;
    else if (code >= LENGTH + SHORT) end += (code - LENGTH - SHORT + 1) * SHORT;
    else {
      end += code - LENGTH;
      if (value !== LAND) visit(value, start, end);
      start = end;
      const next = previous;
      previous = value;
      value = next;
    }
  }
  return true;
}

/** Null if the tile is not stored. */
export function decodeTile(layer: Layer, column: number, row: number): Uint8Array | null {
  const cells = new Uint8Array(TILE * TILE);
  return forEachRun(layer, column, row, (value, start, end) => cells.fill(value, start, end)) ? cells : null;
}
