import type { Point } from './point';

// About a meter.
const DECIMALS = 5;

const DEGREES = String.raw`([+-]?\d+(?:\.\d*)?)\s?°?`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES} ?([NS])?[ ,;]+${DEGREES} ?([EW])?\)?$`);

export function writeCoordinates({ lat, lon }: Point): string {
  return `${lat.toFixed(DECIMALS)}, ${lon.toFixed(DECIMALS)}`;
}

/** NaN for "-86 W", which could mean either side. */
function signed(figure: string | undefined, side: string | undefined): number {
  if (side === undefined) return Number(figure);
  if (figure?.startsWith('-')) return NaN;
  return 'SW'.includes(side) ? -Number(figure) : Number(figure);
}

/** Decimal degrees as maps apps copy them: "39.77, -86.16" or "39.77° N, 86.16° W". Null for anything else. */
export function readCoordinates(text: string): Point | null {
  const match = PAIR.exec(text.trim().toUpperCase().replace(/\s+/g, ' ').replace(/[−–]/g, '-'));
  if (match === null) return null;
  const point = { lat: signed(match[1], match[2]), lon: signed(match[3], match[4]) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180 ? point : null;
}
