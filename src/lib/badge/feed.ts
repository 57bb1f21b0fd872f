// NWS's alert feed flickers. So an alert, once seen, stays until it ends, is withdrawn, or has been absent for a while.
import { milesBetween, type Point } from '../geo/point';
import { MINUTE_MS } from '../time/span';
import { type AlertReport, type Alert, type HeldAlert, NO_ALERTS } from '../weather/alerts';

export type Cancellation = Pick<Alert, 'hazardIds' | 'areaIds' | 'sentAt'> & { alertIds: string[] };

export type FeedReply = {
  /** `areaNames` lines up with `areaIds`, or is empty. */
  live: (Alert & { areaNames: string[] })[];
  /** Alerts that a live one replaces. */
  replacedIds: string[];
  cancellations: Cancellation[];
  /** False if an entry could not be read. */
  isWhole: boolean;
};

export type Feed = {
  name: string;
  /** The areas that it asks about; null until `/points` has named them. */
  areaIds: string[] | null;
  marineZone: string | null;
};

const CARRIED_MI = 3;
const ABSENT_FOR_MS = 5 * MINUTE_MS;

const shares = (a: string[], b: string[]): boolean => a.some((each) => b.includes(each));

/** A cancellation applies only to the areas that it names. The hazard may continue in others. */
function coversAreas(cancellation: Cancellation, { areaIds }: Alert, asked: string[] | null): boolean {
  if (cancellation.areaIds.length === 0) return true;
  const ours = asked === null ? areaIds : areaIds.filter((id) => asked.includes(id));
  if (ours.length > 0) return ours.every((id) => cancellation.areaIds.includes(id));
  return areaIds.length === 0 || shares(areaIds, cancellation.areaIds);
}

/** False unless both are dated. */
function wasSentBefore(a: Pick<Alert, 'sentAt'>, b: Pick<Alert, 'sentAt'>): boolean {
  return (a.sentAt ?? Infinity) < (b.sentAt ?? -Infinity);
}

function isAbout(cancellation: Cancellation, alert: Alert, isStillListed: boolean): boolean {
  if (cancellation.alertIds.includes(alert.id)) return true;
  const isSuperseded = isStillListed ? wasSentBefore(alert, cancellation) : !wasSentBefore(cancellation, alert);
  return shares(cancellation.hazardIds, alert.hazardIds) && isSuperseded;
}

/** Adds what one feed lists, and removes what it cancels or replaces. Noting a reply twice changes nothing. */
export function noteReply(
  heldAlerts: HeldAlert[],
  feed: Feed,
  reply: FeedReply,
  at: Pick<HeldAlert, 'listedAt' | 'listedNear'>,
): HeldAlert[] {
  const listed = new Map(
    reply.live.map(({ areaNames, ...alert }): [string, HeldAlert] => {
      const water = areaNames[alert.areaIds.findIndex((id) => id === feed.marineZone)] ?? null;
      const outline = feed.marineZone === null ? null : alert.outline;
      return [alert.id, { alert: { ...alert, outline }, feed: feed.name, water, ...at, absentSince: null }];
    }),
  );
  // A stale list can hold an earlier alert about the same hazard, which replaces nothing.
  const isContinued = (held: Alert): boolean =>
    reply.live.some((each) => shares(each.hazardIds, held.hazardIds) && !wasSentBefore(each, held));
  const earlier = heldAlerts.filter(
    ({ alert, feed: name }) => name !== feed.name || !(listed.has(alert.id) || isContinued(alert)),
  );
  const isWithdrawn = ({ alert, feed: name }: HeldAlert): boolean => {
    const isOurs = name === feed.name;
    if (isOurs && reply.replacedIds.includes(alert.id)) return true;
    const isStillListed = !isOurs || listed.has(alert.id);
    return reply.cancellations.some(
      (each) => isAbout(each, alert, isStillListed) && coversAreas(each, alert, isOurs ? feed.areaIds : null),
    );
  };
  return [...earlier, ...listed.values()].filter(
    (heldAlert) => !isWithdrawn(heldAlert) && (heldAlert.alert.ends ?? Infinity) > at.listedAt,
  );
}

/** After every feed has answered well: marks what was absent, and drops what was also absent 5 minutes ago or more. */
export function noteWholeCheck(
  heldAlerts: HeldAlert[],
  isAbsent: (heldAlert: HeldAlert) => boolean,
  now: number,
): HeldAlert[] {
  return heldAlerts.flatMap((heldAlert) => {
    if (!isAbsent(heldAlert)) return heldAlert;
    const absentSince = Math.min(heldAlert.absentSince ?? now, now);
    return now - absentSince >= ABSENT_FOR_MS ? [] : { ...heldAlert, absentSince };
  });
}

/** `own`, with the alerts of `others` too: those that were last listed within reach of `point`, each once. */
export function poolAlerts(
  own: AlertReport | undefined,
  others: AlertReport[],
  point: Point,
  reachMi = CARRIED_MI,
): AlertReport {
  const base = own ?? NO_ALERTS;
  const oldestFirst = [...others, base]
    .flatMap(({ heldAlerts }) => heldAlerts)
    .filter(({ listedNear }) => milesBetween(listedNear, point) <= reachMi)
    .sort((a, b) => a.listedAt - b.listedAt);
  const newest = new Map(oldestFirst.map((each) => [`${each.feed} ${each.alert.id}`, each]));
  return { ...base, heldAlerts: [...newest.values()] };
}
