// Distances from the place, within a patch of the map.
import { isWater, LAND } from './format';
import type { Patch } from './waterMap';

/** To a cell's nearest edge. */
function milesToCell({ columns, x, y, wideMi, tallMi }: Patch, index: number): number {
  const east = Math.max(0, Math.abs((index % columns) + 0.5 - x) - 0.5) * wideMi;
  const north = Math.max(0, Math.abs(Math.floor(index / columns) + 0.5 - y) - 0.5) * tallMi;
  return Math.sqrt(east * east + north * north);
}

/** To the nearest cell that holds `value`; Infinity if the patch has none. */
export function milesToNearest(patch: Patch, value: number): number {
  const { cells, columns, x } = patch;
  let nearest = Infinity;
  for (let start = 0; start < cells.length; start += columns) {
    const row = cells.subarray(start, start + columns);
    const [west, east] = [row.lastIndexOf(value, x), row.indexOf(value, x)];
    if (west >= 0) nearest = Math.min(nearest, milesToCell(patch, start + west));
    if (east >= 0) nearest = Math.min(nearest, milesToCell(patch, start + east));
  }
  return nearest;
}

/** Miles to the nearest edge of the body of water, or land, that holds a cell. It searches no further out than that cell. */
export function milesToNearEdge(patch: Patch, start: number): number {
  const { cells, columns } = patch;
  const isWet = isWater(cells[start] ?? LAND);
  const around = [-1, 1, -columns, columns];
  const seen = new Uint8Array(cells.length);
  const furthest = milesToCell(patch, start);
  const pending = [start];
  let nearest = furthest;
  for (let index = pending.pop(); index !== undefined && nearest > 0; index = pending.pop()) {
    const miles = milesToCell(patch, index);
    if (miles > furthest) continue;
    nearest = Math.min(nearest, miles);
    for (const offset of around) {
      if (seen[index + offset] === 1 || isWater(cells[index + offset] ?? LAND) !== isWet) continue;
      seen[index + offset] = 1;
      pending.push(index + offset);
    }
  }
  return nearest;
}
