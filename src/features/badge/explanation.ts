// The words of Why. Free of React Native, so that the command line says the same.
import { t } from '../../i18n';
import { formatAge, formatDistance, type Local } from '../../i18n/format';
import { type MeasureFinding, worstOf } from '../../lib/badge/hour';
import type { Judged } from '../../lib/badge/outlook';
import { isBetter, type Level, type Measure, MEASURES, RULES } from '../../lib/badge/rules';
import { overlaps } from '../../lib/time/span';
import type { ConditionsView } from '../../store/conditions/view';
import { measureText, advisoryHours, advisoryKey } from './phrases';
import { ruleTimingText } from './timingText';
import { judgedRiver, uncheckedInWhy } from './unchecked';

export type FiredRule = { id: string; level: Level; title: string; when: string; limit: string };

export type Explanation = { fired: FiredRule[]; passed: string[]; sources: string[]; unchecked: string[] };

function limitText(measure: Measure, { units }: Local): string {
  const { worse, yellow, red } = RULES[measure];
  const limits = { yellow: measureText(measure, yellow, units), red: measureText(measure, red ?? yellow, units) };
  return t(`why.${worse}.${red === null ? 'yellowOnly' : 'both'}`, limits);
}

function valueText({ measure, value }: MeasureFinding, { units }: Local): string {
  return t(`measure.${measure}.reason`, { value: measureText(measure, value, units) });
}

function firedRules({ today, evidence }: Judged, worst: MeasureFinding[], local: Local): FiredRule[] {
  const advisories = evidence.advisories
    .filter((advisory) => overlaps(advisory, today.span))
    .map((advisory) => ({
      id: advisoryKey(advisory),
      level: advisory.level,
      title: advisory.event,
      when: advisoryHours(advisory, local),
      limit: t(`why.advisoryLimit.${advisory.isElsewhere ? 'elsewhere' : advisory.level}`),
    }));
  const measures = worst
    .filter(({ level }) => level !== 'green')
    .map((finding) => {
      const { measure, level, origin } = finding;
      const timing = ruleTimingText(finding, today, evidence);
      const when = origin === 'advisory' ? t('why.announced', { timing }) : timing;
      return { id: measure, level, title: valueText(finding, local), when, limit: limitText(measure, local) };
    });
  return [...advisories, ...measures].sort(
    (a, b) => Number(isBetter(a.level, b.level)) - Number(isBetter(b.level, a.level)),
  );
}

function sourceTexts({ evidence, advisoriesCheckedAt }: Judged, view: ConditionsView, { now, units }: Local): string[] {
  const { own, otherSide, station } = evidence;
  const { waterTemp } = view;
  const river = judgedRiver(view);
  const reading = (each: { name: string | null; miles: number; time: number }): Record<string, string> => ({
    name: each.name ?? '',
    distance: formatDistance(each.miles, units),
    age: formatAge(each.time, now),
  });
  return [
    ...[own, ...(otherSide ? [otherSide] : [])].map(({ side, forecast }) =>
      t(`why.source.${side}`, { age: formatAge(forecast.issuedAt, now) }),
    ),
    advisoriesCheckedAt !== null && t('why.source.advisories', { age: formatAge(advisoriesCheckedAt, now) }),
    station !== null && t('why.source.station', reading(station)),
    waterTemp !== null && t(`why.source.${waterTemp.source}`, reading(waterTemp)),
    river !== null && t('why.source.river', reading(river)),
    t('why.source.uv'),
  ].filter((line) => line !== false);
}

export function explain(judged: Judged, view: ConditionsView, local: Local): Explanation {
  const { findings, missing, gaps } = judged.today;
  const worst = MEASURES.flatMap((measure) => worstOf(findings, measure) ?? []);
  const hasNoAdvisories =
    !gaps.includes('advisories') && !gaps.includes('checking') && findings.every(({ kind }) => kind !== 'advisory');
  return {
    fired: firedRules(judged, worst, local),
    passed: [
      ...(hasNoAdvisories ? [t('why.noAdvisories')] : []),
      ...worst
        .filter(({ level, measure }) => level === 'green' && !missing.includes(measure))
        .map((each) => valueText(each, local)),
    ],
    sources: sourceTexts(judged, view, local),
    unchecked: uncheckedInWhy(judged, view, local.units),
  };
}
