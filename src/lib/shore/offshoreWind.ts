import type { Point } from '../geo/point';
import { isWater, LAND } from './format';
import { type Patch, patchAround } from './waterMap';

const SHORE_MI = 1;
// One mile, plus half a mile for the map's error on lake shores.
const BEHIND_MI = 1.5;
const FETCH_MI = 2;
// Narrower water is a river, where a bank is always close.
const WIDE_MI = 0.6;
const STEP_MI = 0.05;
const BEARINGS = 36;

const SHORE_STEPS = Math.round(SHORE_MI / STEP_MI);
const BEHIND_STEPS = Math.round(BEHIND_MI / STEP_MI);
const FETCH_STEPS = Math.round(FETCH_MI / STEP_MI);
const WIDE_STEPS = Math.round(WIDE_MI / STEP_MI);

/** Whether there is water some steps ahead of the place, and some steps to the right of that. */
type Sounding = (ahead: number, aside?: number) => boolean;

function soundingToward({ cells, columns, x, y, wideMi, tallMi }: Patch, bearing: number): Sounding {
  const angle = (2 * Math.PI * bearing) / BEARINGS;
  const [east, north] = [Math.sin(angle) * STEP_MI, Math.cos(angle) * STEP_MI];
  return (ahead, aside = 0) => {
    const column = Math.floor(x + (ahead * east + aside * north) / wideMi);
    const row = Math.floor(y + (ahead * north - aside * east) / tallMi);
    return isWater(cells[row * columns + column] ?? LAND);
  };
}

function isWideAt(isWet: Sounding, ahead: number): boolean {
  let [left, right] = [0, 0];
  while (left < WIDE_STEPS && isWet(ahead, -left - 1)) left++;
  while (left + right < WIDE_STEPS && isWet(ahead, right + 1)) right++;
  return left + right >= WIDE_STEPS;
}

/** Water starts within a mile and runs on for two, and its far half is wider than a river. */
function hasOpenWaterAhead(isWet: Sounding): boolean {
  for (let step = 0, start = 0; start <= SHORE_STEPS; step++) {
    if (!isWet(step)) start = step + 1;
    else if (step - start >= FETCH_STEPS) return isWideAt(isWet, start + FETCH_STEPS / 2) && isWideAt(isWet, step);
  }
  return false;
}

function hasLandBehind(isWet: Sounding): boolean {
  for (let step = 0; step <= BEHIND_STEPS; step++) if (!isWet(-step)) return true;
  return false;
}

/**
 * A test of whether a wind, by the direction that it comes from, blows from land out over open water.
 * Null where the map has no open water within a mile, so that it cannot be judged.
 */
export function offshoreWindAt(place: Point): ((windFromDeg: number) => boolean) | null {
  const patch = patchAround(place, SHORE_MI + FETCH_MI + WIDE_MI);
  if (patch === null) return null;
  const downwind = Array.from({ length: BEARINGS }, (_, from) => soundingToward(patch, from + BEARINGS / 2));
  const isOpen = downwind.map(hasOpenWaterAhead);
  if (!isOpen.includes(true)) return null;
  const isOffshore = downwind.map((isWet, from) => isOpen[from] === true && hasLandBehind(isWet));
  return (windFromDeg) => {
    const from = Math.round((windFromDeg * BEARINGS) / 360) % BEARINGS;
    return isOffshore[(from + BEARINGS) % BEARINGS] === true;
  };
}
