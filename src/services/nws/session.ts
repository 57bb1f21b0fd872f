import type { Point } from '../../lib/geo/point';
import type { SurveyPlan } from '../../lib/shore/plan';
import type { PlaceFacts, Site } from '../../lib/weather/site';
import { SourceError, withSourceLimit } from '../http';
import { type AskNws, isRefusal, pointText, retryingAsker } from './ask';
import { parseSite } from './parse/site';

/** A place, as NWS is asked about it. `facts` is filled in as the answers come. */
export type NwsPlace = { anchor: Point; plan: SurveyPlan; facts: PlaceFacts };

/** One reload's requests to NWS. Its sources share each `/points` request, and one allowance of retries. */
export type NwsSession = NwsPlace & {
  ask: AskNws;
  /** Null for a point abroad. */
  lookUp: (point: Point) => Promise<Site | null>;
  /** Whether the point's answer comes from an earlier reload. */
  isRemembered: (point: Point) => boolean;
  /** Drops what is remembered of a point, so that it is asked about again. */
  forget: (point: Point) => void;
  ownSite: () => Promise<Site>;
};

/** `reloadSignal` aborts the shared requests, which outlive the time limit of any one source. */
export function nwsSession(send: AskNws, place: NwsPlace, reloadSignal: AbortSignal): NwsSession {
  const { anchor, facts } = place;
  const ask = retryingAsker(send);
  const requests = new Map<string, Promise<Site | null>>();

  async function request(key: string): Promise<Site | null> {
    const isOwn = key === pointText(anchor);
    const asking = withSourceLimit((limit) => ask(`/points/${key}`, limit, isOwn ? 'badge' : 'probe'), reloadSignal);
    const site = await asking.then(parseSite, (error: unknown) => {
      if (isRefusal(error, 404, 'InvalidPoint')) return null;
      throw error;
    });
    // Without its zone, a marine point would look like water with no alerts.
    if (!isOwn && site?.isMarine && site.areaIds.length === 0) throw new SourceError('malformed');
    // "Abroad" and "no grid" may be passing faults, so neither is remembered.
    if (site?.gridPath) facts.sites[key] = site;
    return site;
  }

  async function lookUp(point: Point): Promise<Site | null> {
    const key = pointText(point);
    if (!(key in facts.sites || requests.has(key))) requests.set(key, request(key));
    return facts.sites[key] ?? (await requests.get(key)) ?? null;
  }

  function forget(point: Point): void {
    requests.delete(pointText(point));
    delete facts.sites[pointText(point)];
  }

  async function ownSite(): Promise<Site> {
    const site = await lookUp(anchor);
    if (site === null) throw new SourceError('outsideCoverage');
    return site;
  }

  return { ...place, ask, lookUp, isRemembered: (point) => !requests.has(pointText(point)), forget, ownSite };
}
