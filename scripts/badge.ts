// Prints the badge for a point, through the app's own controller and rules.
import { summarizeCard } from '../src/features/badge/cardSummary';
import { explain } from '../src/features/badge/explanation';
import { heightText, advisoryHours, placeLabel } from '../src/features/badge/phrases';
import { judgedRiver } from '../src/features/badge/unchecked';
import { comingTideText, stationText, tideHeightText } from '../src/features/tides/wording';
import { gaugeText, readingTexts } from '../src/features/water/wording';
import { t } from '../src/i18n';
import { formatDistance, formatTemperature, type Local } from '../src/i18n/format';
import { readCoordinates } from '../src/lib/geo/coordinateText';
import { nextTides } from '../src/lib/tides/report';
import { phoneTimeZone } from '../src/lib/time/timeZone';
import { US_UNITS } from '../src/lib/units/convert';
import { IS_SAMPLE_DATA } from '../src/services/addresses';
import type { ConditionsView } from '../src/store/conditions/view';
import { conditionsAt } from './lib/conditionsAt';

const USAGE =
  'Usage: npm run badge -- <lat> <lon>, or paddling-conditions <lat> <lon>, in decimal degrees with west negative, such as 47.603 -122.33';

function section(title: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [`\n${title}`, ...lines.map((line) => `  ${line}`)];
}

function badgeLines(view: ConditionsView, local: Local): string[] {
  const { outlook, site } = view;
  const summary = summarizeCard(view, local);
  if (summary === null) return [t('badge.offline')];
  const { word, reason, timing, window, measured, gaps, cautions } = summary;
  const card = [
    `${word}: ${reason}`,
    timing,
    window?.text,
    window?.ashore,
    measured,
    ...outlook.advisories.map((advisory) => `Advisory: ${advisory.event} · ${advisoryHours(advisory, local)}`),
    ...gaps,
    ...cautions.flatMap(({ text, note }) => [text, note && `  ${note}`]),
    site && `${placeLabel(null, site) ?? '?'} (${site.timeZone})`,
  ].filter((line) => typeof line === 'string');
  if (outlook.state !== 'judged') return card;
  const { fired, passed, sources, unchecked } = explain(outlook, view, local);
  return [
    ...card,
    ...section(
      t('why.fired'),
      fired.map(({ title, when }) => `${title} (${when})`),
    ),
    ...section(t('why.passed'), passed),
    ...section(t('why.sources'), sources),
    ...section(t('why.notChecked'), unchecked),
  ];
}

function tideLines({ sources: { tides }, site }: ConditionsView, local: Local): string[] {
  if (!('value' in tides)) return ['Unavailable'];
  const coming = nextTides(tides.value, local.now);
  return [
    stationText(tides.value, local.units),
    ...coming.map((tide) => `${comingTideText(tide, local)}, ${tideHeightText(tide, local.units)}`),
    ...(site === null && coming.length > 0 ? [`Times are in ${local.timeZone}.`] : []),
  ];
}

function riverLine(view: ConditionsView, { units }: Local): string {
  const river = judgedRiver(view);
  if (river === null) return view.sources.river.state === 'live' ? 'River not judged here' : 'River not checked';
  const rise = river.upFt === null ? 'not up on its past week' : `up ${heightText(river.upFt, units)}`;
  return `River ${rise}, at ${river.name}`;
}

function waterLines(view: ConditionsView, local: Local): string[] {
  const { outlook, gauge, waterTemp } = view;
  const { units } = local;
  const waveFt = (outlook.state === 'judged' ? outlook.today.hours[0]?.waveFt : null) ?? null;
  const temp =
    waterTemp && `${formatTemperature(waterTemp.tempF, units)}, ${formatDistance(waterTemp.miles, units)} away`;
  return [
    `Temperature ${temp ?? 'unknown'}`,
    `Waves ${waveFt === null ? 'unknown' : heightText(waveFt, units)}`,
    riverLine(view, local),
    ...(gauge ? [gaugeText(gauge, local), ...readingTexts(gauge, units)] : []),
  ];
}

async function main(): Promise<void> {
  const point = readCoordinates(process.argv.slice(2).join(' '));
  if (point === null) {
    console.error(USAGE);
    process.exit(2);
  }
  const view = await conditionsAt(point);
  const local = { now: view.now, timeZone: view.site?.timeZone ?? phoneTimeZone(), units: US_UNITS };
  const statuses = Object.entries(view.sources);
  const outcomes = statuses.map(
    ([name, status]) => name.padEnd(13) + ('failure' in status ? status.failure.cause : 'ok'),
  );
  const lines = [
    ...(IS_SAMPLE_DATA ? [t('common.sampleData')] : []),
    ...badgeLines(view, local),
    ...section('Tides', tideLines(view, local)),
    ...section('Water', waterLines(view, local)),
    ...section('Requests', outcomes),
  ];
  console.log(lines.join('\n'));
  if (statuses.some(([, { state }]) => state === 'failed')) process.exitCode = 1;
}

void main();
