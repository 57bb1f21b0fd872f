// Spells and windows in words. Free of React Native, so that the command line says the same.
import { t } from '../../i18n';
import { formatClockInWords, formatRange, type Local } from '../../i18n/format';
import { causesOf, type Day, isSameRule } from '../../lib/badge/day';
import { type Evidence, type Finding, type Hour, isSpeed, type MeasureFinding } from '../../lib/badge/hour';
import type { Spell } from '../../lib/badge/spells';
import { colorSpells, type GoWindow, isMeasured, ruleSpells } from '../../lib/badge/timing';
import type { Units } from '../../lib/units/convert';
import { levelWord, stationWindText } from './phrases';

/** `isAtTimes` marks several spells that are named as one. */
type Named = Spell & { isAtTimes?: boolean };

/** Two spells are both named. Of more, the first is, and then when the rest begin. */
function toName(spells: Spell[]): Named[] {
  const [first, second, third] = spells;
  if (!first || !second || !third) return spells;
  return [first, { ...second, hours: spells.slice(1).flatMap(({ hours }) => hours), isAtTimes: true }];
}

/** The long form is for a spell that has a line to itself: "from 2 pm until 6 pm", where the short is "2 to 6 pm". */
function spellText(spell: Named, day: Day, timeZone: string, form: 'long' | 'short'): string {
  const [from, end] = [formatClockInWords(spell.start, timeZone), formatClockInWords(spell.end, timeZone)];
  const until = spell.hasEnd ? end : t('timing.atLeast', { time: end });
  const isLast = spell.end === day.span.end;
  if (spell.isAtTimes) return t('timing.atTimes', { from });
  if (spell.start > day.span.start) {
    if (isLast && !spell.hasEnd) return t('timing.from', { from });
    return spell.hasEnd && form === 'short' ? formatRange(spell, timeZone) : t('timing.between', { from, until });
  }
  if (day.daysAhead > 0) return isLast ? t('timing.allDay') : t('timing.until', { until });
  return isLast && !spell.hasEnd && !day.isNight ? t(`timing.rest.${form}`) : t('timing.nowUntil', { until });
}

/** "now until 9 am, and 5 to 7 pm". */
export function spellsText(spells: Spell[], day: Day, timeZone: string): string {
  return toName(spells)
    .map((spell) => spellText(spell, day, timeZone, 'short'))
    .join(t('timing.and'));
}

const isOnWater = (cause: Finding | undefined): boolean => !!cause && isSpeed(cause) && cause.origin === 'water';

function causeWord(cause: Finding, reason: Finding): string {
  if (cause.kind === 'measure') return t(`measure.${cause.measure}.spell`);
  const isOther = cause.kind === 'advisory' && reason.kind === 'advisory' && !isSameRule(cause, reason);
  return t(`timing.cause.${isOther ? 'otherAdvisory' : cause.kind}`);
}

/** Whether a station gives the hour the color in question. It can color only this hour and the next. */
const isMeasuredIn = (findings: Finding[], { level }: Finding): boolean =>
  findings.some((each) => each.level === level && isMeasured(each));

/** As `spellsText`, and says where a spell comes from, if not from `reason` in the land's forecast. */
function spellsWithCauses(
  spells: Spell[],
  reason: Finding,
  findingsOf: (hour: Hour) => Finding[],
  day: Day,
  { timeZone, station }: Evidence,
): string {
  const named = toName(spells).map((spell) => {
    const causes = spell.hours.map((hour) => causesOf(reason.level, findingsOf(hour)));
    const [atStart = []] = causes;
    const cause = atStart.find((each) => isSameRule(each, reason)) ?? atStart[0] ?? reason;
    return { spell, causes, cause };
  });
  const needsCauses = named.some(({ cause }) => !isSameRule(cause, reason));
  const isAlone = named.length === 1;
  const parts = named.map(({ spell, causes, cause }) => {
    const measured = spell.hours.filter((hour) => isMeasuredIn(findingsOf(hour), reason));
    // Nothing says when a measured wind will drop, so its spell is given no end.
    const when =
      measured.length === spell.hours.length
        ? t('timing.measured', { station: station?.name ?? '' })
        : spellText(
            { ...spell, hasEnd: spell.hasEnd && measured.length === 0 },
            day,
            timeZone,
            isAlone ? 'long' : 'short',
          );
    const where = causes.every(([first]) => isOnWater(first)) ? t('timing.onWater') : '';
    if (!needsCauses && (isAlone || where === '')) return [when, where].filter(Boolean).join(', ');
    const lasts = causes.every((inHour) => inHour.some((each) => isSameRule(each, cause)));
    const word = causeWord(cause, reason);
    const what = needsCauses && (lasts ? word : t('timing.atFirst', { cause: word }));
    return `${when} (${[what, where].filter(Boolean).join(' ')})`;
  });
  return parts.join(t('timing.and'));
}

function calmText({ daysAhead, isNight, span }: Day, timeZone: string): string {
  if (daysAhead > 0) return t('timing.calmAllDay');
  return isNight ? t('timing.calmUntil', { until: formatClockInWords(span.end, timeZone) }) : t('timing.calmRest');
}

/** "Red now until 7 am (cold), and from noon (gusts)". `reason` is what is printed above it. */
export function timingText(reason: Finding, day: Day, evidence: Evidence): string {
  const { level } = reason;
  if (level === 'green') {
    return [calmText(day, evidence.timeZone), isOnWater(reason) && t('timing.onWater')].filter(Boolean).join(', ');
  }
  const when = spellsWithCauses(colorSpells(day, level), reason, ({ findings }) => findings, day, evidence);
  return t('timing.line', { level: levelWord(level), when });
}

/** "Past the Yellow limit now until 11 am". It names a limit and not a color, since another rule may make those hours worse. */
export function ruleTimingText(worst: MeasureFinding, day: Day, evidence: Evidence): string {
  const findingsOf = ({ findings }: Hour): Finding[] => findings.filter((each) => isSameRule(each, worst));
  const when = spellsWithCauses(ruleSpells(day, worst), worst, findingsOf, day, evidence);
  return t('why.past', { level: levelWord(worst.level), when });
}

/** The reading of a station that colors an hour. Null if there is none, or if the reason and timing already give it. */
export function measuredText({ hours, reason, level }: Day, { station }: Evidence, units: Units): string | null {
  const colored = hours.filter((hour) => hour.findings.some((each) => each.level === hour.level && isMeasured(each)));
  if (station === null || colored.length === 0) return null;
  const isSaid = reason !== undefined && isMeasured(reason) && hours[colored.length]?.level !== level;
  return isSaid ? null : t('badge.measured', { station: station.name, readings: stationWindText(station, units) });
}

export type WindowText = { kind: GoWindow['kind']; text: string; ashore: string | null };

/** "Green now until 11 am, and from 5 pm", and "Be ashore by 11 am". */
export function windowText({ kind, spans, ashoreBy }: GoWindow, { now, timeZone }: Local): WindowText {
  const parts = spans.map((span) => {
    const until = span.endsAtSunset ? t('window.sunset') : formatClockInWords(span.end, timeZone);
    if (span.start === now) return t('timing.nowUntil', { until });
    return span.endsAtSunset
      ? t('timing.from', { from: formatClockInWords(span.start, timeZone) })
      : formatRange(span, timeZone);
  });
  return {
    kind,
    text: t('timing.line', { level: t(`window.${kind}`), when: parts.join(t('timing.and')) }),
    ashore: ashoreBy === null ? null : t('window.ashore', { time: formatClockInWords(ashoreBy, timeZone) }),
  };
}
