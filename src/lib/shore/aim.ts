// Chooses which cells of a patch to ask NWS about.
import { APART, LAND } from './format';
import type { Patch } from './waterMap';

/** A cell that could be asked about. */
export type Spot = {
  index: number;
  cell: number;
  /** Miles from the place. */
  east: number;
  north: number;
  miles: number;
  /** The share of US water within two cells, and within four. */
  waterNear: number;
  waterAround: number;
};

type Side = 'water' | 'land';

/** Penalties for choosing a cell as a probe. Each is in miles, and is added to the cell's distance. */
export type Aim = {
  /** Near the shoreline, within two cells and within four, where NWS may disagree with the map. */
  narrow: number;
  cramped: number;
  /** Water with no mapped way to the sea. */
  apart: number;
  /** Mapped land, when water is wanted. NWS counts some flats and marshes as water. */
  dry: number;
  /** For each square mile of distance. */
  far: number;
  /** Close to the place, whose own answer it would repeat. */
  close: number;
  /** Within about `crowdMi` of an earlier probe. */
  crowded: number;
  crowdMi: number;
  /** In the direction of an earlier probe. */
  sameWay: number;
};

const AROUND = 4;
/** The extra map needed around the candidate cells, to look at their neighbors. */
export const MARGIN_MI = 0.6;
// Beyond this distance, and on land, only every second row and column is a candidate.
const EVERY_CELL_MI = 1;
const CLOSE_MI = 0.7;

/** A summed-area table of the water cells, with an empty first row and column. */
function waterTotals({ cells, columns, rows }: Patch): Uint16Array {
  const totals = new Uint16Array((columns + 1) * (rows + 1));
  // Copied to locals: Metro turns each use of an import into a getter call, which is slow in these loops.
  const leastWater = APART;
  for (let y = 0, index = 0; y < rows; y++) {
    for (let x = 0, inRow = 0, at = (y + 1) * (columns + 1) + 1; x < columns; x++, at++) {
      if ((cells[index++] ?? LAND) >= leastWater) inRow++;
      totals[at] = inRow + (totals[at - columns - 1] ?? 0);
    }
  }
  return totals;
}

/** The US water within `waterMi`, and the US land within `landMi`. */
export function spotsOf(patch: Patch, waterMi: number, landMi: number): Spot[] {
  const { cells, columns, rows, wideMi, tallMi } = patch;
  const totals = waterTotals(patch);
  const waterShare = (x: number, y: number, out: number): number => {
    const size = 2 * out + 1;
    const low = (y - out) * (columns + 1) + x - out;
    const high = low + size * (columns + 1);
    const water = (totals[high + size] ?? 0) - (totals[high] ?? 0) - (totals[low + size] ?? 0) + (totals[low] ?? 0);
    return water / (size * size);
  };
  const [land, leastWater] = [LAND, APART];
  const spots: Spot[] = [];
  for (let y = AROUND; y < rows - AROUND; y++) {
    const north = (y + 0.5 - patch.y) * tallMi;
    const step = Math.abs(north) > EVERY_CELL_MI ? 2 : 1;
    if (y % step !== 0) continue;
    for (let x = AROUND; x < columns - AROUND; x += step) {
      const index = y * columns + x;
      const cell = cells[index] ?? LAND;
      if (cell !== land && cell < leastWater) continue;
      const east = (x + 0.5 - patch.x) * wideMi;
      const miles = Math.sqrt(east * east + north * north);
      if (miles > (cell === land ? landMi : waterMi)) continue;
      if ((miles > EVERY_CELL_MI || (cell === land && waterMi > 0)) && (x % 2 === 1 || y % 2 === 1)) continue;
      spots.push({
        index,
        cell,
        east,
        north,
        miles,
        waterNear: waterShare(x, y, 2),
        waterAround: waterShare(x, y, AROUND),
      });
    }
  }
  return spots;
}

function costAlone({ cell, miles, waterNear, waterAround }: Spot, aim: Aim, side: Side): number {
  const distance = miles + aim.far * miles * miles + aim.close * Math.exp(-miles / CLOSE_MI);
  if (side === 'land') return distance + aim.narrow * waterNear + aim.cramped * waterAround;
  const kind = (cell === APART ? aim.apart : 0) + (cell === LAND ? aim.dry : 0);
  return distance + kind + aim.narrow * (1 - waterNear) + aim.cramped * (1 - waterAround);
}

function costBeside(spot: Spot, earlier: Spot, aim: Aim): number {
  if (spot.index === earlier.index) return Infinity;
  const east = spot.east - earlier.east;
  const north = spot.north - earlier.north;
  const alignment = Math.max(
    0,
    (spot.east * earlier.east + spot.north * earlier.north) / (spot.miles * earlier.miles) || 0,
  );
  return (
    aim.crowded / (1 + (east * east + north * north) / (aim.crowdMi * aim.crowdMi)) +
    aim.sameWay * alignment * alignment
  );
}

/** Picks the lowest-cost spot for each aim in turn, until the spots run out. */
export function choose(spots: Spot[], side: Side, aims: Aim[], asked: Spot[] = []): Spot[] {
  const chosen = [...asked];
  for (const aim of aims) {
    let best: Spot | undefined;
    let least = Infinity;
    spots.forEach((spot) => {
      // A spot costs at least its distance, so one further than the best cost cannot win.
      if (spot.miles >= least) return;
      let cost = costAlone(spot, aim, side);
      if (cost >= least) return;
      for (const earlier of chosen) cost += costBeside(spot, earlier, aim);
      if (cost < least) [best, least] = [spot, cost];
    });
    if (best !== undefined) chosen.push(best);
  }
  return chosen.slice(asked.length);
}
