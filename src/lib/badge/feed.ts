// NWS's alert feed flickers. So an alert, once seen, stays until it ends, is withdrawn, or has been absent for a while.
import { milesBetween, type Point } from '../geo/point';
import { MINUTE_MS } from '../time/span';
import { type Advisories, type Advisory, type Listing, NO_ADVISORIES } from '../weather/advisories';

export type Cancellation = Pick<Advisory, 'hazardIds' | 'areaIds' | 'sentAt'> & { messageIds: string[] };

export type FeedReply = {
  /** `areaNames` lines up with `areaIds`, or is empty. */
  live: (Advisory & { areaNames: string[] })[];
  /** Messages that a live one replaces. */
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

/** A cancellation speaks only for the areas that it names, and its hazard can go on next door. */
function coversAreas(cancellation: Cancellation, { areaIds }: Advisory, asked: string[] | null): boolean {
  if (cancellation.areaIds.length === 0) return true;
  const ours = asked === null ? areaIds : areaIds.filter((id) => asked.includes(id));
  if (ours.length > 0) return ours.every((id) => cancellation.areaIds.includes(id));
  return areaIds.length === 0 || shares(areaIds, cancellation.areaIds);
}

/** False unless both are dated. */
function wasSentBefore(a: Pick<Advisory, 'sentAt'>, b: Pick<Advisory, 'sentAt'>): boolean {
  return (a.sentAt ?? Infinity) < (b.sentAt ?? -Infinity);
}

function isAbout(cancellation: Cancellation, advisory: Advisory, isStillListed: boolean): boolean {
  if (cancellation.messageIds.includes(advisory.id)) return true;
  const isSuperseded = isStillListed ? wasSentBefore(advisory, cancellation) : !wasSentBefore(cancellation, advisory);
  return shares(cancellation.hazardIds, advisory.hazardIds) && isSuperseded;
}

/** Adds what one feed lists, and removes what it cancels or replaces. Noting a reply twice changes nothing. */
export function noteReply(
  listings: Listing[],
  feed: Feed,
  reply: FeedReply,
  at: Pick<Listing, 'listedAt' | 'listedNear'>,
): Listing[] {
  const listed = new Map(
    reply.live.map(({ areaNames, ...advisory }): [string, Listing] => {
      const water = areaNames[advisory.areaIds.findIndex((id) => id === feed.marineZone)] ?? null;
      const outline = feed.marineZone === null ? null : advisory.outline;
      return [advisory.id, { advisory: { ...advisory, outline }, feed: feed.name, water, ...at, absentSince: null }];
    }),
  );
  // A stale list can hold an earlier message about the same hazard, which replaces nothing.
  const isContinued = (held: Advisory): boolean =>
    reply.live.some((each) => shares(each.hazardIds, held.hazardIds) && !wasSentBefore(each, held));
  const earlier = listings.filter(
    ({ advisory, feed: name }) => name !== feed.name || !(listed.has(advisory.id) || isContinued(advisory)),
  );
  const isWithdrawn = ({ advisory, feed: name }: Listing): boolean => {
    const isOurs = name === feed.name;
    if (isOurs && reply.replacedIds.includes(advisory.id)) return true;
    const isStillListed = !isOurs || listed.has(advisory.id);
    return reply.cancellations.some(
      (each) => isAbout(each, advisory, isStillListed) && coversAreas(each, advisory, isOurs ? feed.areaIds : null),
    );
  };
  return [...earlier, ...listed.values()].filter(
    (listing) => !isWithdrawn(listing) && (listing.advisory.ends ?? Infinity) > at.listedAt,
  );
}

/** After every feed has answered well: marks what was absent, and drops what was also absent 5 minutes ago or more. */
export function noteWholeCheck(listings: Listing[], isAbsent: (listing: Listing) => boolean, now: number): Listing[] {
  return listings.flatMap((listing) => {
    if (!isAbsent(listing)) return listing;
    const absentSince = Math.min(listing.absentSince ?? now, now);
    return now - absentSince >= ABSENT_FOR_MS ? [] : { ...listing, absentSince };
  });
}

/** `own`, with the alerts of `others` too: those that were last listed within reach of `point`, each once. */
export function poolAdvisories(
  own: Advisories | undefined,
  others: Advisories[],
  point: Point,
  reachMi = CARRIED_MI,
): Advisories {
  const base = own ?? NO_ADVISORIES;
  const oldestFirst = [...others, base]
    .flatMap(({ listings }) => listings)
    .filter(({ listedNear }) => milesBetween(listedNear, point) <= reachMi)
    .sort((a, b) => a.listedAt - b.listedAt);
  const newest = new Map(oldestFirst.map((each) => [`${each.feed} ${each.advisory.id}`, each]));
  return { ...base, listings: [...newest.values()] };
}
