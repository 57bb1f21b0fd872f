import { t } from '../../i18n';
import type { Local } from '../../i18n/format';
import { cautionsFor } from '../../lib/badge/cautions';
import type { Level } from '../../lib/badge/level';
import type { Judged, NoForecast, Outlook } from '../../lib/badge/outlook';
import { causeText, cautionText, gapTexts, levelWord, reasonText, timingText } from './phrases';

/** All that the card says. */
export type Summary = {
  level: Level | null;
  word: string;
  reason: string;
  timing: string | null;
  /** Red advisories, which a grey card must still name. */
  warnings: string[];
  gaps: string[];
  cautions: string[];
};

export function summarize(outlook: Outlook & (Judged | NoForecast), lacksMarineZone: boolean, local: Local): Summary {
  const warnings = [...new Set(outlook.notices.filter(({ level }) => level === 'red').map(({ event }) => event))];
  const grey = { level: null, word: levelWord(null), timing: null, warnings, gaps: [], cautions: [] };
  if (outlook.state === 'noForecast') return { ...grey, reason: causeText(outlook, local.now) };

  const { today, evidence, isEarly } = outlook;
  const reason = reasonText(today, local.units);
  const cautions = cautionsFor(evidence, today).map((caution) => cautionText(caution, local));
  if (today.level === null || today.reason === undefined) return { ...grey, reason, cautions };

  const gaps = [...gapTexts(today), ...(lacksMarineZone ? [t('badge.noMarineZone')] : [])];
  return {
    level: today.level,
    word: levelWord(today.level),
    reason,
    timing: timingText(today.reason, today, local),
    warnings: [],
    gaps: isEarly ? [t('badge.stillChecking')] : gaps,
    cautions,
  };
}

/** No retry can help there. */
export function isOutsideCoverage(outlook: Outlook): boolean {
  return outlook.state === 'noForecast' && outlook.cause === 'outsideCoverage';
}

/** The card as a screen reader hears it, in one breath. */
export function spoken({ word, reason, timing, warnings, gaps, cautions }: Summary, footer?: string): string {
  return `${word}: ${[reason, timing, ...warnings, ...gaps, ...cautions, footer].filter(Boolean).join('; ')}.`;
}
