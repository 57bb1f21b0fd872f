// Chooses which cells of a patch to ask NWS about.
import { APART, isWater, JOINED, LAND } from './format';
import type { Patch } from './waterMap';

/** A cell that could be asked about. East and north are miles from the place. */
export type Spot = { index: number; east: number; north: number; miles: number; cost: number };

// A spot's cost is its distance in miles plus these, which stand for the odds that NWS calls it something else.
export const P = {
  edge: 1.2,
  narrow: 1,
  joined: 0.15,
  apart: 0.6,
  crowd: 1.2,
  crowdMi: 0.6,
  sameWay: 0.4,
  coarseMi: 1.5,
};

/** For each cell and all those south and west of it, how many are water. It has an empty first row and column. */
function waterTotals({ cells, columns, rows }: Patch): Uint16Array {
  const totals = new Uint16Array((columns + 1) * (rows + 1));
  for (let y = 0, index = 0; y < rows; y++) {
    for (let x = 0, inRow = 0, at = (y + 1) * (columns + 1) + 1; x < columns; x++, at++) {
      if ((cells[index++] ?? LAND) >= APART) inRow++;
      totals[at] = inRow + (totals[at - columns - 1] ?? 0);
    }
  }
  return totals;
}

/** The US water, or the US land, within `reachMi`. The patch must reach two cells further. */
export function spotsOf(patch: Patch, side: 'water' | 'land', reachMi: number): Spot[] {
  const { cells, columns, rows, wideMi, tallMi } = patch;
  const totals = waterTotals(patch);
  const otherShare = (x: number, y: number, out: number): number => {
    const size = 2 * out + 1;
    const low = (y - out) * (columns + 1) + x - out;
    const high = low + size * (columns + 1);
    const water = (totals[high + size] ?? 0) - (totals[high] ?? 0) - (totals[low + size] ?? 0) + (totals[low] ?? 0);
    return side === 'water' ? 1 - water / size ** 2 : water / size ** 2;
  };
  const spots: Spot[] = [];
  for (let y = 2; y < rows - 2; y++) {
    const north = (y + 0.5 - patch.y) * tallMi;
    for (let x = 2, index = y * columns + 2; x < columns - 2; x++, index++) {
      const cell = cells[index] ?? LAND;
      if (side === 'water' ? cell < APART : cell !== LAND) continue;
      const east = (x + 0.5 - patch.x) * wideMi;
      const miles = Math.sqrt(east * east + north * north);
      if (miles > reachMi) continue;
      let cost = miles + P.edge * otherShare(x, y, 1) + P.narrow * otherShare(x, y, 2);
      if (cell === JOINED) cost += P.joined;
      if (cell === APART) cost += P.apart;
      spots.push({ index, east, north, miles, cost });
    }
  }
  return spots;
}

/** Takes up to `count` of the cheapest spots, each of which makes its neighbors dearer for this call and the next. */
export function takeSpread(spots: Spot[], count: number): Spot[] {
  const taken: Spot[] = [];
  while (taken.length < count) {
    let best: Spot | undefined;
    for (const spot of spots) if (spot.cost < (best?.cost ?? Infinity)) best = spot;
    if (best === undefined) break;
    taken.push(best);
    const { east, north, miles } = best;
    for (const spot of spots) {
      const apartMi = Math.sqrt((spot.east - east) ** 2 + (spot.north - north) ** 2);
      const alignment = (spot.east * east + spot.north * north) / (spot.miles * miles) || 0;
      spot.cost += P.crowd * Math.exp(-apartMi / P.crowdMi) + P.sameWay * alignment;
    }
    best.cost = Infinity;
  }
  return taken;
}

/** To the nearest edge of a cell, so never more than the map can vouch for. */
function milesToCell({ columns, x, y, wideMi, tallMi }: Patch, index: number): number {
  const east = Math.max(0, Math.abs((index % columns) + 0.5 - x) - 0.5) * wideMi;
  const north = Math.max(0, Math.abs(Math.floor(index / columns) + 0.5 - y) - 0.5) * tallMi;
  return Math.sqrt(east * east + north * north);
}

/** To the nearest cell that passes `test`; Infinity if the patch has none. */
export function milesToNearest(patch: Patch, test: (cell: number) => boolean): number {
  let nearest = Infinity;
  patch.cells.forEach((cell, index) => {
    if (test(cell)) nearest = Math.min(nearest, milesToCell(patch, index));
  });
  return nearest;
}

/** From the place to the near edge of the water or land that holds `spot`, less half a cell for the map's grain. */
export function milesToNearEdge(patch: Patch, spot: Spot): number {
  const { cells, columns, tallMi } = patch;
  const isWet = isWater(cells[spot.index] ?? LAND);
  const around = [-1, 1, -columns, columns, -columns - 1, -columns + 1, columns - 1, columns + 1];
  const seen = new Uint8Array(cells.length);
  const pending = [spot.index];
  let nearest = spot.miles;
  for (let index = pending.pop(); index !== undefined && nearest > 0; index = pending.pop()) {
    const miles = milesToCell(patch, index);
    if (miles > spot.miles) continue;
    nearest = Math.min(nearest, miles);
    for (const offset of around) {
      if (seen[index + offset] === 1 || isWater(cells[index + offset] ?? LAND) !== isWet) continue;
      seen[index + offset] = 1;
      pending.push(index + offset);
    }
  }
  return Math.max(0, nearest - tallMi / 2);
}
