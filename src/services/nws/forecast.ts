import { milesToOutline } from '../../lib/geo/lines';
import { isSamePoint, type Point, SAME_PLACE_MI } from '../../lib/geo/point';
import { type Forecast, NEAR_SHORE_MI, type OtherSide } from '../../lib/weather/forecast';
import type { Site } from '../../lib/weather/site';
import { SourceError } from '../http';
import { isRefusal } from './ask';
import { isStillHeld } from './heldGrid';
import { parseCellOutline, parseGrid } from './parse/grid';
import type { NwsSession } from './session';
import { type Answer, askProbe, byShoreDistance, isOnOtherSide, surveyShore } from './shore';

const OTHER_SIDE_REACH_MI = 3;
const MOVED_CELL_MI = 3;

type Request<T> = { nws: NwsSession; now: number; signal: AbortSignal; known: () => T | undefined };

const isFailure = (error: unknown, ...causes: SourceError['failure'][]): boolean =>
  error instanceof SourceError && causes.includes(error.failure);

/** NWS renumbers its cells. After a 404, or if a remembered cell now lies elsewhere, the point is looked up again. */
async function loadGrid(
  { nws, signal }: Request<unknown>,
  point: Point,
  lookUp: () => Promise<Site | null>,
): Promise<Forecast> {
  const findCell = async (): Promise<string> => {
    const cell = (await lookUp())?.gridPath;
    if (!cell) throw new SourceError('noGrid');
    return cell;
  };
  const cell = await findCell();
  const reply = await nws.ask(cell, signal).catch((error: unknown) => {
    if (!isRefusal(error, 404)) throw error;
  });
  if (reply !== undefined) {
    const outline = nws.isRemembered(point) ? parseCellOutline(reply) : null;
    if (outline === null || milesToOutline(point, outline) <= MOVED_CELL_MI) return parseGrid(reply, cell);
  }
  nws.forget(point);
  const newCell = await findCell();
  return parseGrid(newCell === cell && reply !== undefined ? reply : await nws.ask(newCell, signal), newCell);
}

/** The grid of the place's own cell. `setSite` gets its name and time zone even if the grid then fails. */
export function loadForecast(request: Request<Forecast> & { setSite: (site: Site) => void }): Promise<Forecast> {
  const { nws, known, now, setSite } = request;
  const lookUp = async (): Promise<Site> => {
    const site = await nws.ownSite();
    setSite(site);
    return site;
  };
  return loadGrid(request, nws.anchor, lookUp).catch((error: unknown) => {
    const isPassing = isFailure(error, 'noGrid', 'outsideCoverage') && isStillHeld(known(), now);
    throw isPassing ? new SourceError('refused') : error;
  });
}

async function findOtherSide({ nws, known }: Request<OtherSide | null>): Promise<Omit<OtherSide, 'forecast'> | null> {
  const first = byShoreDistance(nws.plan.first, nws).map((probe) => askProbe(nws, probe));
  const own = await nws.ownSite();
  const held = known();
  // The probe behind the held grid is still chosen when its look-up fails, or a calmer cell could replace it.
  const hasLostItsGrid = ({ point, site }: Answer): boolean =>
    !site?.gridPath && !!held?.forecast && !!held.cellPoint && isSamePoint(point, held.cellPoint);
  const isOtherSide = (answer: Answer): boolean => isOnOtherSide(own, answer) || hasLostItsGrid(answer);
  const hasCellOfItsOwn = (answer: Answer): boolean =>
    answer.site?.gridPath ? isOtherSide(answer) && answer.site.gridPath !== own.gridPath : hasLostItsGrid(answer);

  // Nearest first, so that a further probe that hangs cannot hold the grid up.
  let answers: Answer[] = [];
  for (const asking of first) if (!answers.some(hasCellOfItsOwn)) answers.push(await asking);
  if (!answers.some(hasCellOfItsOwn)) {
    answers = (await surveyShore(nws)).filter(({ shoreMi }) => shoreMi <= OTHER_SIDE_REACH_MI);
  }
  const [nearest, inCell] = [answers.find(isOtherSide), answers.find(hasCellOfItsOwn)];
  // The user can move this much nearer to a shore without the place being loaded afresh.
  const failed = answers.find(({ errors, shoreMi }) => errors.length > 0 && shoreMi <= NEAR_SHORE_MI + SAME_PLACE_MI);
  if (inCell === undefined && failed !== undefined) throw failed.errors[0];
  return nearest ? { point: nearest.point, shoreMi: nearest.shoreMi, cellPoint: inCell?.point ?? null } : null;
}

/** Null where there is no shoreline in reach. `report` gets its location, even if its grid then fails. */
export async function loadOtherSide(
  request: Request<OtherSide | null> & { report: (found: OtherSide) => void },
): Promise<OtherSide | null> {
  const found = await findOtherSide(request);
  if (found === null) return null;
  const { cellPoint } = found;
  if (cellPoint === null) return { ...found, forecast: null };
  request.report({ ...found, forecast: request.known()?.forecast ?? null });
  const forecast = await loadGrid(request, cellPoint, () => request.nws.lookUp(cellPoint)).catch((error: unknown) => {
    if (isRefusal(error, 404) || isFailure(error, 'noGrid')) return null;
    throw error;
  });
  return { ...found, forecast };
}
