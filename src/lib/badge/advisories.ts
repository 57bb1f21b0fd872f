import { milesToOutline } from '../geo/lines';
import type { Point } from '../geo/point';
import { HOUR_MS, isRecent, type Span } from '../time/span';
import type { Alert, HeldAlert } from '../weather/alerts';

/** What the user sees: all the alerts about one event that overlap in time. */
export type Advisory = Span & {
  event: string;
  level: 'red' | 'yellow';
  severity: string;
  /** False where NWS gave no end. `end` is then Infinity for a Red one, and a rolling hour for a Yellow one. */
  isEndKnown: boolean;
  waters: string[];
  /** It is for the user's marine zone, but drawn far from them, and so is only Yellow. */
  isElsewhere: boolean;
  /** The gusts that its alerts announce, each for its own alert's hours. */
  gusts: (Span & { mph: number })[];
  alerts: Alert[];
};

const RED = [
  'small craft advisory',
  'brisk wind advisory',
  'lake wind advisory',
  'tsunami advisory',
  'evacuation immediate',
];
// The VTEC codes of the first three, which NWS plans to rename.
const RED_CODES = ['SC.Y', 'BW.Y', 'LW.Y'];
const MILD_WARNINGS = ['red flag warning', 'freeze warning', 'extreme heat warning', 'avalanche warning'];
const IGNORED = ['child abduction emergency', 'blue alert', '911 telephone outage', 'administrative message', 'test'];
// Their onset is when the river passes flood stage, and the rise before that is the danger.
const COUNTED_FROM_SENDING = ['flood warning', 'flood advisory'];
// A marine zone can be 60 mi long.
const ELSEWHERE_MI = 10;
const SEVERITIES = ['Minor', 'Moderate', 'Severe', 'Extreme'];
const DUE_SOON_MS = 12 * HOUR_MS;

/** Null for an alert that has nothing to do with conditions. An unknown name always gets a color. */
export function alertLevel({ event, codes }: Pick<Alert, 'event' | 'codes'>): Advisory['level'] | null {
  const name = event.toLowerCase();
  if (IGNORED.includes(name)) return null;
  const isSevereWarning = name.endsWith('warning') && !MILD_WARNINGS.includes(name);
  return isSevereWarning || RED.includes(name) || codes.some((code) => RED_CODES.includes(code)) ? 'red' : 'yellow';
}

/** The end of a Yellow alert with no `ends`. `expires` is only when NWS is due to reissue it, and NWS can be late. */
function openEnd({ alert: { start, expires }, listedAt, absentSince }: HeldAlert, now: number): number {
  if (expires !== null && expires > Math.max(start, now)) return expires;
  const isStillListed = absentSince === null && isRecent(listedAt, now, HOUR_MS);
  if (isStillListed) return Math.max(start, now) + HOUR_MS;
  return expires !== null && expires > start ? expires : Math.max(start, listedAt) + HOUR_MS;
}

function toAdvisory(heldAlert: HeldAlert, point: Point, now: number): Advisory[] {
  const { alert, water, listedAt } = heldAlert;
  const { event, severity, sentAt, ends, expires, gustMph, outline } = alert;
  const levelNearby = alertLevel(alert);
  const end = ends ?? (levelNearby === 'red' ? Infinity : openEnd(heldAlert, now));
  if (levelNearby === null || end <= now) return [];
  const countsFromSending = COUNTED_FROM_SENDING.includes(event.toLowerCase());
  const start = countsFromSending ? Math.min(alert.start, sentAt ?? listedAt, now) : alert.start;
  const isElsewhere = outline !== null && milesToOutline(point, outline) > ELSEWHERE_MI;
  return [
    {
      event,
      level: isElsewhere ? 'yellow' : levelNearby,
      severity,
      start,
      end,
      isEndKnown: end === (ends ?? expires),
      waters: water === null ? [] : [water],
      isElsewhere,
      gusts: gustMph === null || isElsewhere ? [] : [{ start, end, mph: gustMph }],
      alerts: [alert],
    },
  ];
}

const severityRank = ({ severity }: Advisory): number => SEVERITIES.indexOf(severity);

function merge(into: Advisory, other: Advisory): void {
  if (other.end > into.end) Object.assign(into, { end: other.end, isEndKnown: other.isEndKnown });
  if (severityRank(other) > severityRank(into)) into.severity = other.severity;
  into.waters = [...new Set([...into.waters, ...other.waters])].sort();
  into.gusts.push(...other.gusts);
  into.alerts.push(...other.alerts.filter(({ id }) => !into.alerts.some((alert) => alert.id === id)));
}

/** Red first, then the most severe, then the earliest. */
export function byPriority(a: Advisory, b: Advisory): number {
  return (
    a.level.localeCompare(b.level) ||
    severityRank(b) - severityRank(a) ||
    a.start - b.start ||
    a.event.localeCompare(b.event)
  );
}

/** What is in force or still to come, whatever order the feeds answered in. */
export function advisoriesFrom(heldAlerts: HeldAlert[], point: Point, now: number): Advisory[] {
  const singles = [...heldAlerts]
    .sort((a, b) => a.alert.id.localeCompare(b.alert.id))
    .flatMap((heldAlert) => toAdvisory(heldAlert, point, now))
    .sort((a, b) => a.start - b.start);
  const latest = new Map<string, Advisory>();
  const merged: Advisory[] = [];
  for (const single of singles) {
    const kind = `${single.event} ${single.level} ${single.isElsewhere}`;
    const earlier = latest.get(kind);
    if (earlier !== undefined && single.start < earlier.end) {
      merge(earlier, single);
    } else {
      merged.push(single);
      latest.set(kind, single);
    }
  }
  return merged.sort(byPriority);
}

/** In force, or starting within 12 hours. */
export function isDueSoon({ start }: Advisory, now: number): boolean {
  return start <= now + DUE_SOON_MS;
}
