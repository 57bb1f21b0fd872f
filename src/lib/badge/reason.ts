import { type AdvisoryFinding, type Finding, GAPS, type MeasureFinding } from './hour';
import type { Level } from './level';
import { harshness, LIMITS, type Measure } from './limits';
import { byPriority } from './notices';

export function worstOf(findings: Finding[], measure: Measure): MeasureFinding | undefined {
  return findings
    .filter((finding): finding is MeasureFinding => finding.factor === measure)
    .sort((a, b) => harshness(measure, b.value) - harshness(measure, a.value))[0];
}

export function leadingAdvisory(findings: Finding[]): AdvisoryFinding | undefined {
  return findings.filter((finding) => finding.factor === 'advisory').sort((a, b) => byPriority(a.notice, b.notice))[0];
}

/** Whichever is the larger fraction of its Red limit; a tie goes to the gust. */
function windOrGust(findings: Finding[]): Finding | undefined {
  const [wind, gust] = [worstOf(findings, 'wind'), worstOf(findings, 'gust')];
  if (wind === undefined || gust === undefined) return wind ?? gust;
  return wind.value * LIMITS.gust.red > gust.value * LIMITS.wind.red ? wind : gust;
}

/** The first factor that has the day's colour, at its worst. Green is explained by its strongest wind. */
export function reasonFor(level: Level, findings: Finding[]): Finding | undefined {
  if (level === 'green') return worstOf(findings, 'wind');
  const causes = findings.filter((finding) => finding.level === level);
  return (
    leadingAdvisory(causes) ??
    windOrGust(causes) ??
    worstOf(causes, 'air') ??
    worstOf(causes, 'precipitation') ??
    worstOf(causes, 'uv') ??
    GAPS.flatMap((gap) => causes.filter(({ factor }) => factor === gap))[0]
  );
}
