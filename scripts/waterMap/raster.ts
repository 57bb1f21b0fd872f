import type { Position } from 'geojson';

import type { Frame } from '../../src/lib/shore/format';

export type Polygon = Position[][];

/** A region's cells, each a set of bit flags. */
export class Raster {
  readonly cells: Uint8Array;

  constructor(readonly frame: Frame) {
    this.cells = new Uint8Array(frame.columns * frame.rows);
  }

  has(index: number, flags: number): boolean {
    return ((this.cells[index] ?? 0) & flags) !== 0;
  }

  set(index: number, flags: number): void {
    this.cells[index] = (this.cells[index] ?? 0) | flags;
  }

  clear(index: number, flags: number): void {
    this.cells[index] = (this.cells[index] ?? 0) & ~flags;
  }

  /** Sets `flags` in each cell whose center is inside. */
  fill(polygon: Polygon, flags: number): void {
    const { columns, rows } = this.frame;
    for (const rings of this.inCells(polygon)) {
      const crossings = new Map<number, number[]>();
      forEachEdge(rings, (ax, ay, bx, by) => {
        const top = Math.min(rows, Math.ceil(Math.max(ay, by) - 0.5));
        for (let row = Math.max(0, Math.ceil(Math.min(ay, by) - 0.5)); row < top; row++) {
          const inRow = crossings.get(row) ?? [];
          inRow.push(ax + ((row + 0.5 - ay) * (bx - ax)) / (by - ay));
          crossings.set(row, inRow);
        }
      });
      for (const [row, inRow] of crossings) {
        inRow.sort((a, b) => a - b);
        for (let pair = 0; pair < inRow.length; pair += 2) {
          const [from = 0, to = 0] = inRow.slice(pair, pair + 2).map((x) => Math.ceil(x - 0.5));
          for (let x = Math.max(0, from); x < Math.min(columns, to); x++) this.set(row * columns + x, flags);
        }
      }
    }
  }

  /** Sets `flags` in each cell that the outline passes through. */
  trace(polygon: Polygon, flags: number): void {
    const { columns, rows } = this.frame;
    for (const rings of this.inCells(polygon)) {
      forEachEdge(rings, (ax, ay, bx, by) => {
        const steps = Math.ceil(2 * Math.hypot(bx - ax, by - ay));
        for (let step = 0; step < steps; step++) {
          const x = Math.floor(ax + ((bx - ax) * step) / steps);
          const y = Math.floor(ay + ((by - ay) * step) / steps);
          if (x >= 0 && x < columns && y >= 0 && y < rows) this.set(y * columns + x, flags);
        }
      });
    }
  }

  /** Sets `mark` in the cells with any of `through` that are up to `steps` from `seeds`, and returns them. */
  spread(seeds: number[], through: number, mark: number, steps = Infinity): number[] {
    const { columns } = this.frame;
    const around = [-1, 1, -columns, columns, -columns - 1, -columns + 1, columns - 1, columns + 1];
    const reached: number[] = [];
    for (let step = 0, front = seeds; step < steps && front.length > 0; step++) {
      const start = reached.length;
      for (const index of front) {
        for (const offset of around) {
          if (!this.has(index + offset, through) || this.has(index + offset, mark)) continue;
          this.set(index + offset, mark);
          reached.push(index + offset);
        }
      }
      front = reached.slice(start);
    }
    return reached;
  }

  /** The polygon in cell units, if it meets the frame; once on each side of 180° where the frame crosses that. */
  private inCells(polygon: Polygon): Polygon[] {
    const { west, south, lonStep, latStep, columns, rows } = this.frame;
    const [least, bottom, most, top] = boundsOf(polygon);
    if (top < south || bottom > south + rows * latStep) return [];
    return [0, 360]
      .filter((turn) => most + turn > west && least + turn < west + columns * lonStep)
      .map((turn) =>
        polygon.map((ring) =>
          ring.map(([lon = NaN, lat = NaN]) => [(lon + turn - west) / lonStep, (lat - south) / latStep]),
        ),
      );
  }
}

/** West, south, east and north. */
export function boundsOf([outline = []]: Polygon): [number, number, number, number] {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon = NaN, lat = NaN] of outline) {
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

function forEachEdge(rings: Polygon, visit: (ax: number, ay: number, bx: number, by: number) => void): void {
  for (const ring of rings) {
    ring.forEach(([bx = NaN, by = NaN], index) => {
      const [ax = NaN, ay = NaN] = ring.at(index - 1) ?? [];
      visit(ax, ay, bx, by);
    });
  }
}
