import type { Point } from '../../lib/geo/point';
import type { SurveyPlan } from '../../lib/shore/plan';
import type { PlaceFacts, Site } from '../../lib/weather/site';
import type { Scope } from '../deadline';
import { SourceError, withSourceLimit } from '../http';
import { type AskNws, isRefusal, pointText, retryingAsker } from './ask';
import { parseSite } from './parse/site';

/** A place, as NWS is asked about it. `facts` is filled in as the answers come. */
export type NwsPlace = { anchor: Point; plan: SurveyPlan; facts: PlaceFacts };

/** One reload's dealings with NWS. Its sources share each `/points` request, and one allowance of retries. */
export type NwsSession = NwsPlace & {
  ask: AskNws;
  /** Null for a point abroad. */
  lookUp: (point: Point) => Promise<Site | null>;
  /** Drops what is remembered of a point, so that it is asked about again. */
  forget: (point: Point) => void;
  ownSite: () => Promise<Site>;
};

export function nwsSession(send: AskNws, place: NwsPlace, scope: Scope): NwsSession {
  const { anchor, facts } = place;
  const ask = retryingAsker(send);
  const lookUps = new Map<string, Promise<Site | null>>();

  async function request(key: string): Promise<Site | null> {
    const isOwn = key === pointText(anchor);
    const asking = withSourceLimit((limit) => ask(`/points/${key}`, limit, isOwn ? 'badge' : 'probe'), scope);
    const site = await asking.then(parseSite, (error: unknown) => {
      if (isRefusal(error, 404, 'InvalidPoint')) return null;
      throw error;
    });
    // Water whose zone cannot be read must not pass for water with no advisories.
    if (!isOwn && site?.isMarine && site.areaIds.length === 0) throw new SourceError('malformed');
    // No forecast for the user's own point may be a passing fault, so it is asked about at each reload.
    if (!isOwn || site?.gridPath) facts.sites[key] = site;
    return site;
  }

  function lookUp(point: Point): Promise<Site | null> {
    const key = pointText(point);
    const known = facts.sites[key];
    const answer = lookUps.get(key) ?? (known === undefined ? request(key) : Promise.resolve(known));
    lookUps.set(key, answer);
    return answer;
  }

  function forget(point: Point): void {
    lookUps.delete(pointText(point));
    delete facts.sites[pointText(point)];
  }

  async function ownSite(): Promise<Site> {
    const site = await lookUp(anchor);
    if (site === null) throw new SourceError('outsideCoverage');
    return site;
  }

  return { ...place, ask, lookUp, forget, ownSite };
}
