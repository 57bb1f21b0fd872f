// NWS has no call for the nearest marine zone. So the map of the water picks some points, and NWS is asked about each.
import { milesBetween } from '../../lib/geo/point';
import type { Probe } from '../../lib/shore/plan';
import type { Site } from '../../lib/weather/site';
import type { NwsSession } from './session';

/** `site` is null for a point abroad, and when the request failed. */
export type Answer = Probe & { site: Site | null; errors: unknown[] };

export function askProbe(nws: NwsSession, probe: Probe): Promise<Answer> {
  return nws.lookUp(probe.point).then(
    (site) => ({ ...probe, site, errors: [] }),
    (error: unknown) => ({ ...probe, site: null, errors: [error] }),
  );
}

/** By the distance to their shoreline, then to themselves, so that the order of the replies changes nothing. */
export function byShoreDistance<T extends Probe>(probes: T[], { anchor }: NwsSession): T[] {
  return [...probes].sort(
    (a, b) => a.shoreMi - b.shoreMi || milesBetween(anchor, a.point) - milesBetween(anchor, b.point),
  );
}

export function isOnOtherSide(own: Site, { site }: Answer): boolean {
  return site !== null && site.isMarine !== own.isMarine;
}

// With the two grids, this many zones' alerts fill Android's five slots.
const MOST_ZONES = 3;

/**
 * Every probe's answer, nearest first; `onAnswer` is called as each arrives. More probes follow only if the first all
 * answered. The session shares its look-ups, so a second caller sends no more requests.
 */
export async function surveyShore(
  nws: NwsSession,
  onAnswer?: (answer: Answer, own: Site | null) => void,
): Promise<Answer[]> {
  const answers: Answer[] = [];
  const ownOrNull = nws.ownSite().catch(() => null);
  const hear = async (probe: Probe): Promise<void> => {
    const answer = await askProbe(nws, probe);
    answers.push(answer);
    onAnswer?.(answer, await ownOrNull);
  };
  const [own] = await Promise.all([ownOrNull, ...nws.plan.first.map(hear)]);
  const hasFailed = (): boolean => answers.some(({ errors }) => errors.length > 0);
  if (own?.isMarine) {
    const needsLand = (): boolean => !hasFailed() && !answers.some((answer) => isOnOtherSide(own, answer));
    for (const probe of needsLand() ? nws.plan.ashore() : []) if (needsLand()) await hear(probe);
  } else if (own !== null && !hasFailed()) {
    const zones = new Set(answers.flatMap(({ site }) => (site?.isMarine ? site.areaIds : []))).size;
    if (zones < MOST_ZONES) await Promise.all((zones === 0 ? nws.plan.wider() : nws.plan.nearer()).map(hear));
  }
  return byShoreDistance(answers, nws);
}
