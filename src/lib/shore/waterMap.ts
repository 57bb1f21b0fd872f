// Reads the bundled map of the water, a few tiles at a time.
import map from '../../../data/water-map.json';
import { MILES_PER_DEGREE, type Point, wrapLongitude } from '../geo/point';
import { COARSE, decodeTile, forEachRun, LAND, type Region, SEA, TILE } from './format';

/** The cells around a place, row by row from the south-west. */
export type Patch = {
  cells: Uint8Array;
  columns: number;
  rows: number;
  /** A cell's size. */
  wideMi: number;
  tallMi: number;
  /** The place, in cells from the patch's corner. */
  x: number;
  y: number;
  centerOf: (index: number) => Point;
};

type Position = { region: Region; x: number; y: number; wideMi: number; tallMi: number };

function locate({ lat, lon }: Point): Position | null {
  for (const region of map.regions) {
    const x = ((lon - region.west + 720) % 360) / region.lonStep;
    const y = (lat - region.south) / region.latStep;
    if (x < region.columns && y >= 0 && y < region.rows) {
      const wideMi = region.lonStep * MILES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
      return { region, x, y, wideMi, tallMi: region.latStep * MILES_PER_DEGREE };
    }
  }
  return null;
}

function fineTile({ fine, coarse }: Region, column: number, row: number): Uint8Array {
  const stored = decodeTile(fine, column, row);
  if (stored !== null) return stored;
  const around = decodeTile(coarse, Math.floor(column / COARSE), Math.floor(row / COARSE));
  const corner = ((row % COARSE) * TILE + (column % COARSE)) * (TILE / COARSE);
  return new Uint8Array(TILE * TILE).fill(around?.[corner] ?? LAND);
}

/** The cells within at least `miles` of the place, or null if it is off the map. */
export function patchAround(place: Point, miles: number): Patch | null {
  const position = locate(place);
  if (position === null) return null;
  const { region, x, y, wideMi, tallMi } = position;
  const [across, up] = [Math.ceil(miles / wideMi), Math.ceil(miles / tallMi)];
  const [left, bottom] = [Math.floor(x) - across, Math.floor(y) - up];
  const [columns, rows] = [2 * across + 1, 2 * up + 1];
  const cells = new Uint8Array(columns * rows);
  for (let row = Math.floor(bottom / TILE); row * TILE < bottom + rows; row++) {
    for (let column = Math.floor(left / TILE); column * TILE < left + columns; column++) {
      const tile = fineTile(region, column, row);
      const from = Math.max(left, column * TILE);
      const length = Math.min(left + columns, (column + 1) * TILE) - from;
      const top = Math.min(bottom + rows, (row + 1) * TILE);
      for (let line = Math.max(bottom, row * TILE); line < top; line++) {
        const start = (line - row * TILE) * TILE + from - column * TILE;
        cells.set(tile.subarray(start, start + length), (line - bottom) * columns + from - left);
      }
    }
  }
  const centerOf = (index: number): Point => ({
    lat: toFourDecimals(region.south + (bottom + Math.floor(index / columns) + 0.5) * region.latStep),
    lon: toFourDecimals(wrapLongitude(region.west + (left + (index % columns) + 0.5) * region.lonStep)),
  });
  return { cells, columns, rows, wideMi, tallMi, x: x - left, y: y - bottom, centerOf };
}

/** NWS accepts at most four decimals in a coordinate. */
export const toFourDecimals = (degrees: number): number => Math.round(degrees * 1e4) / 1e4;

/** Miles to the sea or a Great Lake, by the coarse layer, so up to 1.5 mi short. Infinity beyond `maxMiles`. */
export function roughMilesToSea(place: Point, maxMiles: number): number {
  const position = locate(place);
  if (position === null) return Infinity;
  const [x, y] = [position.x / COARSE, position.y / COARSE];
  const [wideMi, tallMi] = [position.wideMi * COARSE, position.tallMi * COARSE];
  const milesTo = (left: number, bottom: number, width: number, height: number): number =>
    Math.hypot(Math.max(left - x, 0, x - left - width) * wideMi, Math.max(bottom - y, 0, y - bottom - height) * tallMi);

  const tiles: { column: number; row: number; miles: number }[] = [];
  const [across, up] = [maxMiles / wideMi, maxMiles / tallMi];
  for (let row = Math.floor((y - up) / TILE); row * TILE < y + up; row++) {
    for (let column = Math.floor((x - across) / TILE); column * TILE < x + across; column++) {
      tiles.push({ column, row, miles: milesTo(column * TILE, row * TILE, TILE, TILE) });
    }
  }
  let nearest = Infinity;
  for (const { column, row, miles } of tiles.sort((a, b) => a.miles - b.miles)) {
    if (miles > Math.min(nearest, maxMiles)) break;
    forEachRun(position.region.coarse, column, row, (value, start, end) => {
      for (let from = start; value === SEA && from < end;) {
        const line = Math.floor(from / TILE);
        const to = Math.min(end, (line + 1) * TILE);
        nearest = Math.min(nearest, milesTo(column * TILE + (from % TILE), row * TILE + line, to - from, 1));
        from = to;
      }
    });
  }
  return nearest <= maxMiles ? nearest : Infinity;
}
