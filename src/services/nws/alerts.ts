import { type Feed, noteReply, noteWholeCheck } from '../../lib/badge/feed';
import { milesBetween, type Point } from '../../lib/geo/point';
import { type AlertReport, type HeldAlert, NO_ALERTS, UNCHECKED_SEA_MI } from '../../lib/weather/alerts';
import type { Site } from '../../lib/weather/site';
import { SourceError } from '../http';
import { pointText } from './ask';
import { parseAlerts } from './parse/alerts';
import type { NwsSession } from './session';
import { isOnOtherSide, surveyShore } from './shore';

type Request = {
  nws: NwsSession;
  /** Where the user is now, which may be up to a mile from the place's anchor. */
  point: Point;
  now: number;
  signal: AbortSignal;
  known: () => AlertReport | undefined;
  /** Called after each reply, so that one slow feed cannot hide another's warning. */
  report: (advisories: AlertReport) => void;
};

// A fix wanders this far while the phone lies still.
const JITTER_MI = 0.05;

function areasOf(site: Site | null): Omit<Feed, 'name'> {
  return { areaIds: site?.areaIds ?? null, marineZone: (site?.isMarine ? site.areaIds[0] : null) ?? null };
}

/** Both sides of the shoreline: a point on land gets no marine alerts, and one on water none for land. */
export async function loadAlerts({ nws, point, now, signal, known, report }: Request): Promise<AlertReport> {
  const current = (): AlertReport => known() ?? NO_ALERTS;
  const hasMoved = milesBetween(nws.anchor, point) > JITTER_MI;
  const errors: unknown[] = [];
  const asked = new Map<string, Promise<unknown>>();
  const listed = new Set<string>();

  async function read(name: string, query: string, site: Site | Promise<Site>): Promise<void> {
    const reply = parseAlerts(await nws.ask(`/alerts/active?${query}`, signal));
    for (const { id } of reply.live) listed.add(`${name} ${id}`);
    const note = (about: Site | null): void => {
      const { heldAlerts, hasUnreadable, ...rest } = current();
      report({
        ...rest,
        heldAlerts: noteReply(heldAlerts, { name, ...areasOf(about) }, reply, { listedAt: now, listedNear: point }),
        hasUnreadable: hasUnreadable || !reply.isWhole,
      });
    };
    // On a first load the user's own alerts can come before `/points`, and a warning must not wait for that.
    if (site instanceof Promise) note(null);
    note(await site);
    if (!reply.isWhole) throw new SourceError('malformed');
  }
  function ask(name: string, query: string, site: Site | Promise<Site>): void {
    if (asked.has(name)) return;
    asked.set(
      name,
      read(name, query, site).catch((error: unknown) => errors.push(error)),
    );
  }

  const own = nws.ownSite();
  ask('here', `point=${pointText(hasMoved ? point : nws.anchor)}`, nws.facts.sites[pointText(nws.anchor)] ?? own);
  const [site, answers] = await Promise.all([
    own.catch((error: unknown) => void errors.push(error)),
    surveyShore(nws, (answer, ownSite) => {
      const zone = areasOf(answer.site).marineZone;
      // One request a zone: a list of zones is in NWS's schema, but has not been seen to work.
      if (answer.site && zone && zone !== areasOf(ownSite).marineZone) ask(zone, `zone=${zone}`, answer.site);
    }),
  ]);

  const hasZone = site?.isMarine || answers.some((answer) => answer.site?.isMarine);
  // The user may have launched or landed since the anchor was looked up, so it is asked about too.
  if (site && hasMoved && hasZone) ask('anchor', `point=${pointText(nws.anchor)}`, site);
  const land = site?.isMarine ? answers.find((answer) => isOnOtherSide(site, answer)) : undefined;
  if (land?.site) ask('ashore', `point=${pointText(land.point)}`, land.site);

  await Promise.all(asked.values());
  errors.push(...answers.flatMap((answer) => answer.errors));
  if (errors.length > 0) throw errors[0];
  const { seaMi, expectsZone } = nws.plan;
  // NWS sometimes calls a point abroad by mistake. An alert is not absent from a feed skipped for that reason.
  const mayHaveMissedFeed = answers.some((answer) => answer.site === null);
  const isAbsent = ({ feed, alert }: HeldAlert): boolean =>
    asked.has(feed) ? !listed.has(`${feed} ${alert.id}`) : !mayHaveMissedFeed;
  return {
    heldAlerts: noteWholeCheck(current().heldAlerts, isAbsent, now),
    hasUnreadable: false,
    lacksMarineZone: !hasZone && expectsZone,
    isSeaUnchecked: !hasZone && seaMi >= UNCHECKED_SEA_MI.from && seaMi <= UNCHECKED_SEA_MI.to,
  };
}
