// NWS's alert feed flickers. So an advisory, once seen, stays until it ends, is withdrawn, or is absent twice in a row.
import { milesBetween, type Point } from '../geo/point';
import type { Advisory, Listing } from '../weather/advisories';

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

const shares = (a: string[], b: string[]): boolean => a.some((each) => b.includes(each));

/** A cancellation speaks only for the areas that it names, and its hazard can go on next door. */
function coversAreas(cancellation: Cancellation, { areaIds }: Advisory, asked: string[] | null): boolean {
  if (cancellation.areaIds.length === 0) return true;
  const ours = asked === null ? areaIds : areaIds.filter((id) => asked.includes(id));
  if (ours.length > 0) return ours.every((id) => cancellation.areaIds.includes(id));
  return areaIds.length === 0 || shares(areaIds, cancellation.areaIds);
}

function isAbout(cancellation: Cancellation, advisory: Advisory, isStillListed: boolean): boolean {
  if (cancellation.messageIds.includes(advisory.id)) return true;
  const isEarlier = (advisory.sentAt ?? Infinity) < (cancellation.sentAt ?? -Infinity);
  return shares(cancellation.hazardIds, advisory.hazardIds) && (isEarlier || !isStillListed);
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
      return [advisory.id, { advisory, feed: feed.name, water, ...at, wasAbsent: false }];
    }),
  );
  const continued = reply.live.flatMap(({ hazardIds }) => hazardIds);
  const earlier = listings.filter(
    ({ advisory, feed: name }) =>
      name !== feed.name || !(listed.has(advisory.id) || shares(advisory.hazardIds, continued)),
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

/** After every feed has answered well: marks what was not listed, and drops what was not listed last time either. */
export function noteWholeCheck(listings: Listing[], wasListed: (listing: Listing) => boolean): Listing[] {
  return listings.flatMap((listing) => {
    if (wasListed(listing)) return listing;
    return listing.wasAbsent ? [] : { ...listing, wasAbsent: true };
  });
}

/** What still counts after a move to `point`. */
export function carriedTo(listings: Listing[], point: Point): Listing[] {
  return listings.filter(({ listedNear }) => milesBetween(listedNear, point) <= CARRIED_MI);
}
