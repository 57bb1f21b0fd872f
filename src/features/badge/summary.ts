// All that is said of a day, on the card and wherever else the day is shown.
import { t } from '../../i18n';
import type { Local } from '../../i18n/format';
import { type Caution, cautionsFor } from '../../lib/badge/cautions';
import type { Day } from '../../lib/badge/day';
import type { Evidence } from '../../lib/badge/hour';
import { isDueSoon, type Notice } from '../../lib/badge/notices';
import type { Outlook } from '../../lib/badge/outlook';
import { type Gap, type Level, RULES } from '../../lib/badge/rules';
import { type GoWindow, timingOf, windowOf } from '../../lib/badge/timing';
import { overlaps } from '../../lib/time/span';
import { cautionText, failureText, gapText, levelWord, reasonText, timingText, windowText } from './phrases';

export type Summary = {
  level: Level | null;
  word: string;
  reason: string;
  timing: string | null;
  window: { kind: GoWindow['kind']; text: string } | null;
  /** What was not checked, unless the reason has said it. */
  gaps: string[];
  cautions: { kind: Caution['kind']; text: string }[];
};

// Asking again does nothing for these.
const NO_RETRY_GAPS: Gap[] = ['approximate', 'checking'];

export function summarizeDay(day: Day, evidence: Evidence, local: Local): Summary {
  const { level, reason } = day;
  const window = windowOf(day, evidence);
  const withoutWind = level === null ? [] : day.missing.filter((measure) => RULES[measure].ifMissing === 'grey');
  return {
    level,
    word: levelWord(level),
    reason: reasonText(reason, local.units),
    timing: reason ? timingText(timingOf(day, reason.level), reason, day, evidence, local.units) : null,
    window: window && { kind: window.kind, text: windowText(window, local) },
    gaps: [...withoutWind, ...day.gaps].filter((gap) => reason?.kind !== 'gap' || reason.gap !== gap).map(gapText),
    cautions: cautionsFor(day, evidence).map((each) => ({ kind: each.kind, text: cautionText(each, day, local) })),
  };
}

/** Null while there is nothing to say yet. */
export function summarize(outlook: Outlook, local: Local): Summary | null {
  if (outlook.state === 'checking' || outlook.state === 'offline') return null;
  if (outlook.state === 'noForecast') {
    const reason = failureText(outlook.failure, local.now);
    return { level: null, word: levelWord(null), reason, timing: null, window: null, gaps: [], cautions: [] };
  }
  const summary = summarizeDay(outlook.today, outlook.evidence, local);
  return outlook.lacksMarineZone ? { ...summary, gaps: [...summary.gaps, t('badge.noMarineZone')] } : summary;
}

/** Those in force or due soon, those that color today, and with no verdict every Red one. */
export function noticesOnCard(outlook: Outlook, now: number): Notice[] {
  const today = outlook.state === 'judged' && outlook.today.level !== null ? outlook.today : null;
  return outlook.notices.filter(
    (notice) => isDueSoon(notice, now) || (today === null ? notice.level === 'red' : overlaps(notice, today.span)),
  );
}

export function isOutsideCoverage(outlook: Outlook): boolean {
  return outlook.state === 'noForecast' && outlook.failure.cause === 'outsideCoverage';
}

/** Whether something went unchecked that asking again could mend. */
export function canRetry(outlook: Outlook): boolean {
  if (outlook.state !== 'judged') return outlook.state === 'noForecast' && !isOutsideCoverage(outlook);
  const { today, saved } = outlook;
  const lacksWind = today.missing.some((measure) => RULES[measure].ifMissing === 'grey');
  return lacksWind || saved?.because === 'sourceDown' || today.gaps.some((gap) => !NO_RETRY_GAPS.includes(gap));
}

/** The band, the reason and the timing, as a screen reader hears them. */
export function spoken({ word, reason, timing }: Summary): string {
  return `${word}: ${[reason, timing].filter(Boolean).join('; ')}.`;
}

/** The same with every line under them, for a day that is one button. */
export function spokenInFull(summary: Summary): string {
  const lines = [summary.window?.text, ...summary.gaps, ...summary.cautions.map(({ text }) => text)];
  return [spoken(summary), ...lines.filter(Boolean).map((line) => `${line}.`)].join(' ');
}
