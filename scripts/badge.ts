// Prints the badge for a point, through the app's own clients and rules.
import { noticeDetail } from '../src/features/advisories/wording';
import { ruleTexts, uncheckedTexts } from '../src/features/badge/explanation';
import { summarize } from '../src/features/badge/summary';
import { comingTideText, stationText, tideHeightText } from '../src/features/tides/wording';
import { gaugeText, readingWords } from '../src/features/water/wording';
import { t } from '../src/i18n';
import type { Local } from '../src/i18n/format';
import { outlookFor } from '../src/lib/badge/outlook';
import { readCoordinates } from '../src/lib/geo/coordinateText';
import type { Point } from '../src/lib/geo/point';
import { nextTides } from '../src/lib/tides/report';
import { phoneZone } from '../src/lib/time/zone';
import { US_UNITS } from '../src/lib/units/convert';
import { nearestGauge } from '../src/lib/water/report';
import { IS_SAMPLE_DATA, SOURCE_URLS, USER_AGENT } from '../src/services/addresses';
import { createLoader } from '../src/store/conditions/loader';
import { type Conditions, SOURCES } from '../src/store/conditions/state';

const USAGE = 'Usage: npm run badge -- <lat> <lon>, in decimal degrees with west negative, such as 47.603 -122.33';

function badgeLines(state: Conditions, point: Point, local: Local): string[] {
  const viewer = { now: local.now, point, accuracyMi: null, isPointInDoubt: false, isOnline: true, keepsSaved: false };
  const outlook = outlookFor(state, viewer);
  if (outlook.state === 'offline' || outlook.state === 'checking') return [t('badge.offline')];
  const lacksMarineZone = state.advisories.value?.lacksMarineZone === true;
  const { word, reason, timing, warnings, gaps, cautions } = summarize(outlook, lacksMarineZone, local);
  const lines = [`${word}: ${reason}`, ...(timing === null ? [] : [timing]), ...warnings, ...gaps, ...cautions];
  if (state.site !== null) lines.push(`${t('badge.near', { name: state.site.name ?? '?' })} (${state.site.zone})`);
  lines.push(...outlook.notices.map((notice) => `Advisory: ${notice.event} · ${noticeDetail(notice, local)}`));
  if (outlook.state === 'noForecast') return lines;
  return [
    ...lines,
    '\nRules',
    ...ruleTexts(outlook, local).map(
      ({ level, title, when }) => `  ${(level ?? '-').padEnd(7)}${title}${when ? ` (${when})` : ''}`,
    ),
    ...uncheckedTexts(outlook, lacksMarineZone, local).map((line) => `  -      ${line}`),
  ];
}

function tideLines({ tides, site }: Conditions, local: Local): string[] {
  if (tides.value === null) return ['Unavailable'];
  const coming = nextTides(tides.value, local.now);
  return [
    stationText(tides.value, local.units),
    ...coming.map((tide) => `${comingTideText(tide, local)}, ${tideHeightText(tide, local.units)}`),
    ...(site === null && coming.length > 0 ? [`Times are in ${local.zone}.`] : []),
  ];
}

function waterLines({ water }: Conditions, local: Local): string[] {
  if (water.value === null) return ['Unavailable'];
  const gauge = nearestGauge(water.value, local.now);
  if (gauge === null) return ['No gauge reports nearby'];
  const readings = gauge.readings.map((reading) => readingWords(reading, local.units));
  return [
    gaugeText(gauge, local),
    ...readings.map(({ label, value, unit = '' }) => `${label} ${value} ${unit}`.trim()),
  ];
}

async function main(): Promise<void> {
  const point = readCoordinates(process.argv.slice(2).join(' '));
  if (point === null) {
    console.error(USAGE);
    process.exit(2);
  }
  const access = { urls: SOURCE_URLS, fetch, headers: { 'User-Agent': USER_AGENT }, perHost: Infinity };
  const loader = createLoader(access, Date.now);
  await loader.load(point);

  const state = loader.store.getState();
  const local = { now: Date.now(), zone: state.site?.zone ?? phoneZone(), units: US_UNITS };
  if (IS_SAMPLE_DATA) console.log(t('common.sampleData'));
  console.log(badgeLines(state, point, local).join('\n'));
  console.log(['\nTides', ...tideLines(state, local)].join('\n  '));
  console.log(['\nWater', ...waterLines(state, local)].join('\n  '));
  console.log('\nSources');
  for (const source of SOURCES) console.log(`  ${source.padEnd(12)}${state[source].failure ?? 'ok'}`);
  console.log(`  ${'feeds'.padEnd(12)}${Object.keys(state.advisories.value?.feeds ?? {}).join(', ') || 'none'}`);
  if (SOURCES.some((source) => state[source].failure !== null)) process.exitCode = 1;
}

void main();
