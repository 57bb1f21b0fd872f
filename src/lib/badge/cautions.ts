import { lightAround } from '../sun/daylight';
import { HOUR_MS, overlaps, type Span } from '../time/span';
import type { ColdWater } from '../water/report';
import type { Day } from './day';
import type { Evidence } from './hour';
import type { Notice } from './notices';

/** Printed in the card, and never a change to its colour. */
export type Caution =
  | { kind: 'thunder' | 'fog' | 'dark' }
  | ({ kind: 'coldWater' } & ColdWater)
  | { kind: 'darkSoon'; at: number }
  | { kind: 'laterAdvisory'; notice: Notice };

const LOW_VISIBILITY_MI = 1;
const DARK_SOON_MS = 2 * HOUR_MS;
const LATER_ADVISORY_MS = 12 * HOUR_MS;

function darkness({ now, point }: Evidence, today: Day): Caution[] {
  const light = lightAround(today.date, point);
  const lightAt = (instant: number): Span | undefined =>
    light.find(({ start, end }) => start <= instant && instant < end);
  const current = lightAt(now);
  if (current === undefined) return [{ kind: 'dark' }];
  const setsSoon = current.end - now <= DARK_SOON_MS && lightAt(current.end) === undefined;
  return setsSoon ? [{ kind: 'darkSoon', at: current.end }] : [];
}

export function cautionsFor(evidence: Evidence, today: Day): Caution[] {
  const { forecast, notices, coldWater, now } = evidence;
  const isJudged = (span: Span): boolean => today.hours.some((hour) => overlaps(hour, span));
  const murk = [...forecast.fog, ...forecast.visibilityMi.filter(({ value }) => value < LOW_VISIBILITY_MI)];
  const cautions: Caution[] = [];
  if (forecast.thunder.some(isJudged)) cautions.push({ kind: 'thunder' });
  if (murk.some(isJudged)) cautions.push({ kind: 'fog' });
  if (coldWater) cautions.push({ kind: 'coldWater', ...coldWater });
  const later = notices.filter(
    (notice) => notice.level === 'red' && !isJudged(notice) && notice.start <= now + LATER_ADVISORY_MS,
  );
  for (const notice of later) cautions.push({ kind: 'laterAdvisory', notice });
  return [...cautions, ...darkness(evidence, today)];
}
