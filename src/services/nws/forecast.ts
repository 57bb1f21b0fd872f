import { NEAR_SHORE_MI } from '../../lib/badge/outlook';
import { type Point, SAME_PLACE_MI } from '../../lib/geo/point';
import { HOUR_MS } from '../../lib/time/span';
import type { Forecast, OtherSide } from '../../lib/weather/forecast';
import type { Site } from '../../lib/weather/site';
import { OutdatedError, SourceError } from '../http';
import { isRefusal } from './ask';
import { parseGrid } from './parse/grid';
import type { NwsSession } from './session';
import { type Answer, askProbe, byShoreDistance, isAcrossFrom, surveyShore } from './shore';

// NWS's cache has been known to answer 200 with a forecast that is days old.
const MAX_AGE_MS = 18 * HOUR_MS;
// A forecast from the future means that the phone's clock is wrong, and with it the hours that would be judged.
const CLOCK_SLACK_MS = 3 * HOUR_MS;
const OTHER_SIDE_REACH_MI = 3;

type Request = { nws: NwsSession; now: number; signal: AbortSignal };

async function loadGrid(
  { nws, now, signal }: Request,
  point: Point,
  lookUp: () => Promise<Site | null>,
): Promise<Forecast> {
  const attempt = async (): Promise<unknown> => {
    const path = (await lookUp())?.gridPath;
    if (!path) throw new SourceError('noGrid');
    return nws.ask(path, signal);
  };
  const forecast = parseGrid(
    await attempt().catch((error: unknown) => {
      if (!isRefusal(error, 404)) throw error;
      // Cells move.
      nws.forget(point);
      return attempt();
    }),
  );
  if (now - forecast.issuedAt > MAX_AGE_MS) throw new OutdatedError(forecast.issuedAt);
  if (forecast.issuedAt - now > CLOCK_SLACK_MS) throw new SourceError('wrongClock');
  return forecast;
}

/** The grid of the place's own cell. `onSite` hears its name and time zone even if the grid then fails. */
export function loadForecast(request: Request, onSite: (site: Site) => void): Promise<Forecast> {
  return loadGrid(request, request.nws.anchor, async () => {
    const site = await request.nws.ownSite();
    onSite(site);
    return site;
  });
}

async function findOtherSide(nws: NwsSession): Promise<Answer | undefined> {
  const first = byShoreDistance(nws.plan.first, nws).map((probe) => askProbe(nws, probe));
  const own = await nws.ownSite();
  // Nearest first, so that a further probe that hangs cannot hold the grid up.
  for (const asking of first) {
    const answer = await asking;
    if (isAcrossFrom(own, answer) && answer.site?.gridPath) return answer;
  }
  const answers = (await surveyShore(nws)).filter(({ shoreMi }) => shoreMi <= OTHER_SIDE_REACH_MI);
  const across = answers.filter((answer) => isAcrossFrom(own, answer));
  const found = across.find(({ site }) => site?.gridPath) ?? across[0];
  // The user can move this much nearer to a shore without the place being loaded afresh.
  const failed = answers.find(({ errors, shoreMi }) => errors.length > 0 && shoreMi <= NEAR_SHORE_MI + SAME_PLACE_MI);
  if (found === undefined && failed !== undefined) throw failed.errors[0];
  return found;
}

/** The nearest cell across the shoreline, or null if there is none. `onFound` hears where it is, even if its grid fails. */
export async function loadOtherSide(
  request: Request,
  onFound: (where: Omit<OtherSide, 'forecast'>) => void,
): Promise<OtherSide | null> {
  const found = await findOtherSide(request.nws);
  if (found === undefined) return null;
  const { point, shoreMi } = found;
  onFound({ point, shoreMi });
  const forecast = await loadGrid(request, point, () => request.nws.lookUp(point)).catch((error: unknown) => {
    if (isRefusal(error, 404) || (error instanceof SourceError && error.failure === 'noGrid')) return null;
    throw error;
  });
  return { point, shoreMi, forecast };
}
