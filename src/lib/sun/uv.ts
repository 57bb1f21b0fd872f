import { getPosition } from 'suncalc';

import type { Point } from '../geo/point';
import { DAY_MS } from '../time/span';

// Dobson units, January to December, at 15°N and each 10° up to 75°N: NASA's zonal means.
const OZONE = [
  [253, 255, 271, 286, 293, 282, 277, 275, 270, 266, 257, 250],
  [257, 265, 277, 290, 298, 284, 278, 273, 269, 265, 255, 250],
  [310, 322, 337, 338, 329, 320, 304, 298, 284, 280, 280, 289],
  [335, 356, 361, 365, 352, 338, 317, 302, 294, 287, 294, 316],
  [337, 364, 369, 370, 353, 334, 319, 303, 288, 287, 298, 319],
  [363, 387, 392, 387, 366, 329, 310, 295, 287, 296, 311, 337],
  [360, 390, 405, 406, 395, 345, 316, 299, 289, 294, 313, 334],
];

// The EPA's share of UV that passes a clear, scattered and broken sky; the rest is overcast.
const CLOUD_STEPS = [
  { upToPct: 25, passes: 1 },
  { upToPct: 50, passes: 0.89 },
  { upToPct: 87, passes: 0.73 },
];
const OVERCAST_PASSES = 0.31;
const HIGHEST_WATER_KM = 4;
const FIT_TO_NWS = 0.9;

function ozoneAt(lat: number, month: number): number {
  const row = Math.max(0, Math.min(OZONE.length - 1, (lat - 15) / 10));
  const [below = NaN, above = NaN] = [Math.floor(row), Math.ceil(row)].map((index) => OZONE[index]?.[month]);
  return below + (above - below) * (row % 1);
}

type Air = { skyPct: number | null; elevationKm: number | null };

/** Madronich's formula (2007), unrounded. What is unknown is taken at its worst: a clear sky, on a mountain. */
export function estimateUv(instant: number, { lat, lon }: Point, { skyPct, elevationKm }: Air): number {
  const date = new Date(instant);
  const sunHeight = Math.max(0, Math.sin((getPosition(date, lat, lon).altitude * Math.PI) / 180));
  const dayOfYear = (instant - Date.UTC(date.getUTCFullYear(), 0, 0)) / DAY_MS;
  const clearSky = 12.5 * sunHeight ** 2.42 * (ozoneAt(lat, date.getUTCMonth()) / 300) ** -1.23;
  const nearness = 1 + 0.034 * Math.cos((2 * Math.PI * (dayOfYear - 3)) / 365);
  const thinAir = 1 + 0.06 * Math.min(elevationKm ?? Infinity, HIGHEST_WATER_KM);
  const cloud = CLOUD_STEPS.find(({ upToPct }) => (skyPct ?? 0) <= upToPct)?.passes ?? OVERCAST_PASSES;
  return FIT_TO_NWS * clearSky * nearness * thinAir * cloud;
}
