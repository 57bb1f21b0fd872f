import { HOUR_MS, type Span } from '../time/span';
import type { Advisory, Feed } from '../weather/model';
import { advisoryLevel } from './advisoryLevel';

/** One chip: every message about one event in one unbroken time. `end` is Infinity until further notice. */
export type Notice = Span & {
  event: string;
  level: 'red' | 'yellow';
  severity: string;
  /** False where `end` is our own floor rather than a time that NWS gave. */
  isEndKnown: boolean;
  waters: string[];
  messages: Advisory[];
};

const SEVERITIES = ['Minor', 'Moderate', 'Severe', 'Extreme'];

const weight = ({ severity }: Notice): number => SEVERITIES.indexOf(severity);

function toNotice(advisory: Advisory, water: string | null, now: number): Notice[] {
  const { event, severity, start, ends, expires } = advisory;
  const level = advisoryLevel(event);
  if (level === null) return [];
  // `expires` is only when the message is due to be sent again.
  const openEnd = level === 'red' ? Infinity : Math.max(expires ?? now, start + HOUR_MS, now + HOUR_MS);
  const end = ends ?? openEnd;
  const isEndKnown = end === (ends ?? expires);
  const waters = water === null ? [] : [water];
  return end > now ? [{ event, level, severity, start, end, isEndKnown, waters, messages: [advisory] }] : [];
}

function absorb(into: Notice, other: Notice): void {
  if (other.end > into.end) Object.assign(into, { end: other.end, isEndKnown: other.isEndKnown });
  if (weight(other) > weight(into)) into.severity = other.severity;
  into.waters = [...new Set([...into.waters, ...other.waters])].sort();
  into.messages.push(...other.messages.filter(({ id }) => !into.messages.some((message) => message.id === id)));
}

/** Red first, then the most severe, then the earliest. */
export function byPriority(a: Notice, b: Notice): number {
  return a.level.localeCompare(b.level) || weight(b) - weight(a) || a.start - b.start || a.event.localeCompare(b.event);
}

/** What is in force or still to come, whatever order the feeds answered in. */
export function noticesFrom(feeds: Feed[], now: number): Notice[] {
  const singles = feeds
    .flatMap(({ seen, water }) => seen.map(({ advisory }) => ({ advisory, water })))
    .sort((a, b) => a.advisory.start - b.advisory.start || a.advisory.id.localeCompare(b.advisory.id))
    .flatMap(({ advisory, water }) => toNotice(advisory, water, now));
  const latest = new Map<string, Notice>();
  const merged: Notice[] = [];
  for (const single of singles) {
    const earlier = latest.get(single.event);
    if (earlier !== undefined && single.start < earlier.end) {
      absorb(earlier, single);
    } else {
      merged.push(single);
      latest.set(single.event, single);
    }
  }
  return merged.sort(byPriority);
}
