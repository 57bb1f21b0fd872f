// Where a grid from NWS meets the one that the app holds. Bad news is dropped only on newer word, or after 18 hours.
import { levelFor, MEASURES, RULES } from '../../lib/badge/rules';
import { HOUR_MS } from '../../lib/time/span';
import { type Forecast, isOutdated, type OtherSide } from '../../lib/weather/forecast';
import { OutdatedError, SourceError } from '../http';

// A forecast from the future means that the phone's clock is wrong, and with it the hours that would be judged.
const CLOCK_SLACK_MS = 3 * HOUR_MS;

/** While this is true, a reply that has no grid or no wind is a failure, and not word that there is none. */
export function isStillHeld(held: Forecast | null | undefined, now: number): held is Forecast {
  return !!held && held.windMph.length > 0 && !isOutdated(held, now);
}

/** The reply, plus the held grid's Yellow and Red hours wherever the reply is not newer word on them. */
function keepingBadNews(held: Forecast, reply: Forecast): Forecast {
  const merged = { ...reply, issuedAt: Math.max(held.issuedAt, reply.issuedAt) };
  for (const measure of MEASURES) {
    const { layer } = RULES[measure];
    if (layer === null || (reply.issuedAt >= held.issuedAt && reply[layer].length > 0)) continue;
    merged[layer] = [...reply[layer], ...held[layer].filter(({ value }) => levelFor(measure, value) !== 'green')];
  }
  return merged;
}

/** The grid to hold from now on. Throws if the reply is not a good check. */
export function mergeGrid(held: Forecast | null | undefined, reply: Forecast, now: number): Forecast {
  const isHeld = isStillHeld(held, now);
  if (isHeld && reply.cell === held.cell && reply.issuedAt < held.issuedAt) return held;
  if (isOutdated(reply, now)) throw new OutdatedError(reply.issuedAt);
  if (reply.issuedAt - now > CLOCK_SLACK_MS) throw new SourceError('wrongClock');
  if (isHeld && reply.windMph.length === 0) throw new SourceError('noWind');
  return isHeld ? keepingBadNews(held, reply) : reply;
}

export function mergeOtherSide(
  held: OtherSide | null | undefined,
  reply: OtherSide | null,
  now: number,
): OtherSide | null {
  const grid = held?.forecast;
  if (!reply?.forecast && isStillHeld(grid, now)) throw new SourceError('noGrid');
  return reply?.forecast && reply.forecast !== grid
    ? { ...reply, forecast: mergeGrid(grid, reply.forecast, now) }
    : reply;
}
