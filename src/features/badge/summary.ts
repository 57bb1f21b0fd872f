// All that is said of a day, on the card and wherever else the day is shown.
import { t } from '../../i18n';
import type { Local } from '../../i18n/format';
import { cautionsFor } from '../../lib/badge/cautions';
import type { Day } from '../../lib/badge/day';
import type { Evidence } from '../../lib/badge/hour';
import { isDueSoon, type Advisory } from '../../lib/badge/advisories';
import type { Outlook } from '../../lib/badge/outlook';
import { type Gap, type Level, RULES } from '../../lib/badge/rules';
import { windowOf } from '../../lib/badge/timing';
import { overlaps } from '../../lib/time/span';
import { type CautionLine, cautionLine } from './cautionText';
import { failureText, gapText, levelWord, reasonText } from './phrases';
import { measuredText, timingText, type WindowText, windowText } from './timingText';

export type Summary = {
  level: Level | null;
  word: string;
  reason: string;
  timing: string | null;
  window: WindowText | null;
  /** A station's reading that colors an hour, unless the reason and the timing have given it. */
  measured: string | null;
  /** What was not checked, unless the reason has said it. */
  gaps: string[];
  cautions: CautionLine[];
};

// Asking again does nothing for these.
const NO_RETRY_GAPS: Gap[] = ['approximate', 'checking'];

export function summarizeDay(day: Day, evidence: Evidence, local: Local): Summary {
  const { level, reason } = day;
  const window = windowOf(day, evidence);
  const withoutWind = level === null ? [] : day.missing.filter((measure) => RULES[measure].ifMissing === 'gray');
  return {
    level,
    word: levelWord(level),
    reason: reasonText(reason, local.units),
    timing: reason ? timingText(reason, day, evidence) : null,
    window: window && windowText(window, local),
    measured: measuredText(day, evidence, local.units),
    gaps: [...withoutWind, ...day.gaps].filter((gap) => reason?.kind !== 'gap' || reason.gap !== gap).map(gapText),
    cautions: cautionsFor(day, evidence).map((each) => cautionLine(each, day, local)),
  };
}

/** Null while there is nothing to say yet. */
export function summarize(outlook: Outlook, local: Local): Summary | null {
  if (outlook.state === 'checking' || outlook.state === 'offline') return null;
  if (outlook.state === 'noForecast') {
    const reason = failureText(outlook.failure, local.now);
    const nothing = { timing: null, window: null, measured: null, gaps: [], cautions: [] };
    return { level: null, word: levelWord(null), reason, ...nothing };
  }
  const summary = summarizeDay(outlook.today, outlook.evidence, local);
  const limits = [
    outlook.lacksMarineZone && t('badge.noMarineZone'),
    outlook.lacksWaterWind && t('badge.landWindOnly'),
  ].filter((line) => line !== false);
  return { ...summary, gaps: [...summary.gaps, ...limits] };
}

/** The cautions that come before the reason and take the tick away. Only a Green day has any. */
export function leadingCautions({ level, cautions }: Summary): CautionLine[] {
  return level === 'green' ? cautions.filter(({ isCounted }) => isCounted) : [];
}

/** The rest, which come last. */
export function trailingCautions(summary: Summary): CautionLine[] {
  const leading = leadingCautions(summary);
  return summary.cautions.filter((each) => !leading.includes(each));
}

/** Those in force or due soon, those that color today, and with no verdict every Red one. */
export function advisoriesOnCard(outlook: Outlook, now: number): Advisory[] {
  const today = outlook.state === 'judged' && outlook.today.level !== null ? outlook.today : null;
  return outlook.advisories.filter(
    (advisory) =>
      isDueSoon(advisory, now) || (today === null ? advisory.level === 'red' : overlaps(advisory, today.span)),
  );
}

export function isOutsideCoverage(outlook: Outlook): boolean {
  return outlook.state === 'noForecast' && outlook.failure.cause === 'outsideCoverage';
}

/** Whether something went unchecked that asking again could mend. */
export function canRetry(outlook: Outlook): boolean {
  if (outlook.state !== 'judged') return outlook.state === 'noForecast' && !isOutsideCoverage(outlook);
  const { today, saved } = outlook;
  const lacksWind = today.missing.some((measure) => RULES[measure].ifMissing === 'gray');
  return lacksWind || saved?.because === 'sourceDown' || today.gaps.some((gap) => !NO_RETRY_GAPS.includes(gap));
}

const spokenCaution = ({ text, note }: CautionLine): string => (note === null ? text : `${text}. ${note}`);

/** The band and what leads the card, as a screen reader hears them. */
export function spoken(summary: Summary): string {
  const { word, reason, timing } = summary;
  const leading = leadingCautions(summary);
  const band = leading.length === 0 ? word : `${word}, ${t('badge.cautions', { count: leading.length })}`;
  return `${band}: ${[...leading.map(spokenCaution), reason, timing].filter(Boolean).join('; ')}.`;
}

/** The same with every line under them, for a day that is one button. */
export function spokenInFull(summary: Summary): string {
  const { window, measured, gaps } = summary;
  const lines = [window?.text, window?.ashore, measured, ...gaps, ...trailingCautions(summary).map(spokenCaution)];
  return [spoken(summary), ...lines.filter(Boolean).map((line) => `${line}.`)].join(' ');
}
