import { MILES_PER_DEGREE } from '../../src/lib/geo/point';
import * as format from '../../src/lib/shore/format';
import { Raster } from './raster';
import type { Sources } from './sources';

const { COARSE, TILE } = format;

const IS_WATER = 1;
const IS_SEA = 2;
/** Water, or crossed by a shoreline: a creek narrower than a cell still joins what it joins. */
const IS_DAMP = 4;
const IS_HOME = 8;
const IS_ABROAD = 16;
const IS_JOINED = 32;
/** With water on all eight sides. */
const IS_OPEN = 64;
/** In a lake or river that is large enough for wind off the shore. */
const IS_LARGE = 128;

// Further from the sea than this, only large lakes are kept.
const COASTAL_MI = 65;
// Joined water that is this close to the sea, and about a mile wide, is a bay or lagoon and counts as sea.
const BAY_MI = 25;
const BAY_CELLS = 3;
// About 1.5 km², not counting the cells along the shore.
const LARGE_CELLS = 30;
// How far from open water a large lake's coves are kept.
const COVE_CELLS = 4;

function paint(frame: format.Frame, sources: Sources): Raster {
  const raster = new Raster(frame);
  for (const polygon of sources.water) raster.fill(polygon, IS_WATER | IS_DAMP);
  for (const polygon of sources.sea) raster.fill(polygon, IS_WATER | IS_DAMP | IS_SEA | IS_JOINED);
  for (const polygon of [...sources.water, ...sources.sea]) raster.trace(polygon, IS_DAMP);
  for (const polygon of sources.home) raster.fill(polygon, IS_HOME);
  for (const polygon of sources.abroad) raster.fill(polygon, IS_ABROAD);
  return raster;
}

/** Returns the cells of open water that are not sea. */
function markJoinedAndLarge(raster: Raster): number[] {
  const { columns } = raster.frame;
  const around = [-1, 1, -columns, columns, -columns - 1, -columns + 1, columns - 1, columns + 1];
  const seaShore: number[] = [];
  const open: number[] = [];
  for (let index = 0; index < raster.cells.length; index++) {
    if (!raster.has(index, IS_WATER)) continue;
    const isSea = raster.has(index, IS_SEA);
    const isInside = around.every((offset) => raster.has(index + offset, isSea ? IS_SEA : IS_WATER));
    if (isSea && !isInside) seaShore.push(index);
    if (!isSea && isInside) open.push(index);
  }
  raster.spread(seaShore, IS_DAMP, IS_JOINED);

  for (const index of open) raster.set(index, IS_OPEN);
  const bodies = open.map((index) => raster.spread([index], IS_OPEN, IS_LARGE));
  for (const index of bodies.filter(({ length }) => length < LARGE_CELLS).flat()) raster.clear(index, IS_LARGE);
  raster.spread(bodies.filter(({ length }) => length >= LARGE_CELLS).flat(), IS_WATER, IS_LARGE, COVE_CELLS);
  return open;
}

function markBays(raster: Raster, open: number[]): void {
  const { columns } = raster.frame;
  const tiles = shrink(raster, TILE);
  const around = [-1, 1, -columns, columns, -columns - 1, -columns + 1, columns - 1, columns + 1];
  const middles = open.filter(
    (index) =>
      raster.has(index, IS_JOINED) &&
      around.every((offset) => raster.has(index + offset * (BAY_CELLS - 1), IS_OPEN)) &&
      isNear(tiles, Math.floor((index % columns) / TILE), Math.floor(index / columns / TILE), IS_SEA, BAY_MI),
  );
  raster.spread(middles, IS_WATER, IS_SEA, BAY_CELLS + COVE_CELLS);
}

/** A raster with a cell for each square of `size` cells, which holds all of their flags. Sea abroad is left out. */
function shrink(raster: Raster, size: number): Raster {
  const { west, south, lonStep, latStep, columns, rows } = raster.frame;
  const small = new Raster({
    west,
    south,
    lonStep: lonStep * size,
    latStep: latStep * size,
    columns: columns / size,
    rows: rows / size,
  });
  for (let y = 0; y < rows; y++) {
    const start = Math.floor(y / size) * small.frame.columns;
    for (let x = 0; x < columns; x++) {
      const flags = raster.cells[y * columns + x] ?? 0;
      small.set(start + Math.floor(x / size), flags & IS_ABROAD ? flags & ~IS_SEA : flags);
    }
  }
  return small;
}

/** Whether a cell with any of `flags` is within about `miles` of cell x, y. */
function isNear(raster: Raster, x: number, y: number, flags: number, miles: number): boolean {
  const { south, lonStep, latStep, columns } = raster.frame;
  const tall = latStep * MILES_PER_DEGREE;
  const wide = lonStep * MILES_PER_DEGREE * Math.cos(((south + y * latStep) * Math.PI) / 180);
  const [across, up] = [Math.ceil(miles / wide), Math.ceil(miles / tall)];
  for (let dy = -up; dy <= up; dy++) {
    for (let dx = Math.max(-across, -x); dx <= across && x + dx < columns; dx++) {
      if (!raster.has((y + dy) * columns + x + dx, flags)) continue;
      if (Math.hypot(Math.max(0, Math.abs(dx) - 1) * wide, Math.max(0, Math.abs(dy) - 1) * tall) <= miles) return true;
    }
  }
  return false;
}

function valueOf(flags: number, isCoastal: boolean, isSeaside: () => boolean): number {
  const isJoined = isCoastal && (flags & IS_JOINED) !== 0;
  const isKept = flags & IS_WATER && (isJoined || flags & (IS_SEA | IS_LARGE) || isSeaside());
  if (flags & IS_ABROAD && !(flags & IS_HOME)) return isKept ? format.WATER_ABROAD : format.LAND_ABROAD;
  if (!isKept) return format.LAND;
  if (flags & IS_SEA) return format.SEA;
  return isJoined ? format.JOINED : format.APART;
}

type Tile = { valueAt: (x: number, y: number) => number; unstored: number };

function layerOf({ columns, rows }: format.Frame, tileAt: (column: number, row: number) => Tile | null): format.Layer {
  const cells = new Uint8Array(TILE * TILE);
  return Array.from({ length: rows / TILE }, (_, row) => {
    let text = '';
    for (let column = 0; column < columns / TILE; column++) {
      const tile = tileAt(column, row);
      if (tile === null) continue;
      for (let index = 0; index < cells.length; index++) {
        cells[index] = tile.valueAt(column * TILE + (index % TILE), row * TILE + Math.floor(index / TILE));
      }
      if (cells.some((cell) => cell !== tile.unstored)) text += format.tileKey(column) + format.encodeRuns(cells);
    }
    return text;
  });
}

/** Within `smallWaterMi` of the sea every water is kept, since the source breaks tidal creeks into pieces. */
export function buildRegion(frame: format.Frame, smallWaterMi: number, sources: Sources): format.Region {
  const fine = paint(frame, sources);
  markBays(fine, markJoinedAndLarge(fine));
  const coarse = shrink(fine, COARSE);
  const tiles = shrink(fine, TILE);
  const coarseAt = (x: number, y: number): number =>
    coarse.has(y * coarse.frame.columns + x, IS_SEA) ? format.SEA : format.LAND;
  return {
    ...frame,
    coarse: layerOf(coarse.frame, () => ({ valueAt: coarseAt, unstored: format.LAND })),
    fine: layerOf(frame, (column, row) => {
      if (!isNear(tiles, column, row, IS_HOME, 1)) return null;
      const isCoastal = isNear(tiles, column, row, IS_SEA, COASTAL_MI);
      return {
        valueAt: (x, y) =>
          valueOf(fine.cells[y * frame.columns + x] ?? 0, isCoastal, () =>
            isNear(coarse, Math.floor(x / COARSE), Math.floor(y / COARSE), IS_SEA, smallWaterMi),
          ),
        unstored: coarseAt((column * TILE) / COARSE, (row * TILE) / COARSE),
      };
    }),
  };
}
