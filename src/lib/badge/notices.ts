import { HOUR_MS, isRecent, type Span } from '../time/span';
import type { Advisory, Listing } from '../weather/advisories';

/** One advisory as the user sees it: every message about one event in one unbroken time. */
export type Notice = Span & {
  event: string;
  level: 'red' | 'yellow';
  severity: string;
  /** False where NWS gave no end. `end` is then Infinity for a Red one, and a rolling hour for a Yellow one. */
  isEndKnown: boolean;
  waters: string[];
  /** The gusts that its messages announce, each for its own message's time. */
  gusts: (Span & { mph: number })[];
  messages: Advisory[];
};

const RED = [
  'small craft advisory',
  'brisk wind advisory',
  'lake wind advisory',
  'tsunami advisory',
  'evacuation immediate',
];
const MILD_WARNINGS = ['red flag warning', 'freeze warning', 'extreme heat warning', 'avalanche warning'];
const IGNORED = ['child abduction emergency', 'blue alert', '911 telephone outage', 'administrative message', 'test'];
const SEVERITIES = ['Minor', 'Moderate', 'Severe', 'Extreme'];
const DUE_SOON_MS = 12 * HOUR_MS;

/** Null for a message that has nothing to do with conditions. An unknown name always gets a color. */
export function advisoryLevel(event: string): Notice['level'] | null {
  const name = event.toLowerCase();
  if (IGNORED.includes(name)) return null;
  const isSevereWarning = name.endsWith('warning') && !MILD_WARNINGS.includes(name);
  return isSevereWarning || RED.includes(name) ? 'red' : 'yellow';
}

/** For a Yellow message with no `ends`. Its `expires` is only when it is due to be sent again, and NWS can be late. */
function openEnd({ advisory: { start, expires }, listedAt, wasAbsent }: Listing, now: number): number {
  if (expires !== null && expires > Math.max(start, now)) return expires;
  const isStillListed = !wasAbsent && isRecent(listedAt, now, HOUR_MS);
  if (isStillListed) return Math.max(start, now) + HOUR_MS;
  return expires !== null && expires > start ? expires : Math.max(start, listedAt) + HOUR_MS;
}

function toNotice(listing: Listing, now: number): Notice[] {
  const { advisory, water } = listing;
  const { event, severity, start, ends, expires, gustMph } = advisory;
  const level = advisoryLevel(event);
  const end = ends ?? (level === 'red' ? Infinity : openEnd(listing, now));
  if (level === null || end <= now) return [];
  const isEndKnown = end === (ends ?? expires);
  const waters = water === null ? [] : [water];
  const gusts = gustMph === null ? [] : [{ start, end, mph: gustMph }];
  return [{ event, level, severity, start, end, isEndKnown, waters, gusts, messages: [advisory] }];
}

const severityRank = ({ severity }: Notice): number => SEVERITIES.indexOf(severity);

function merge(into: Notice, other: Notice): void {
  if (other.end > into.end) Object.assign(into, { end: other.end, isEndKnown: other.isEndKnown });
  if (severityRank(other) > severityRank(into)) into.severity = other.severity;
  into.waters = [...new Set([...into.waters, ...other.waters])].sort();
  into.gusts.push(...other.gusts);
  into.messages.push(...other.messages.filter(({ id }) => !into.messages.some((message) => message.id === id)));
}

/** Red first, then the most severe, then the earliest. */
export function byPriority(a: Notice, b: Notice): number {
  return (
    a.level.localeCompare(b.level) ||
    severityRank(b) - severityRank(a) ||
    a.start - b.start ||
    a.event.localeCompare(b.event)
  );
}

/** What is in force or still to come, whatever order the feeds answered in. */
export function noticesFrom(listings: Listing[], now: number): Notice[] {
  const singles = [...listings]
    .sort((a, b) => a.advisory.start - b.advisory.start || a.advisory.id.localeCompare(b.advisory.id))
    .flatMap((listing) => toNotice(listing, now));
  const latest = new Map<string, Notice>();
  const merged: Notice[] = [];
  for (const single of singles) {
    const earlier = latest.get(single.event);
    if (earlier !== undefined && single.start < earlier.end) {
      merge(earlier, single);
    } else {
      merged.push(single);
      latest.set(single.event, single);
    }
  }
  return merged.sort(byPriority);
}

/** In force, or starting within 12 hours. */
export function isDueSoon({ start }: Notice, now: number): boolean {
  return start <= now + DUE_SOON_MS;
}
