// Tests what the app assumes of NWS, NOAA and USGS, through its own clients, and prints a line for each assumption.
import { setTimeout as pause } from 'node:timers/promises';

import { summarize } from '../src/features/badge/summary';
import { formatAge } from '../src/i18n/format';
import { milesToOutline } from '../src/lib/geo/lines';
import type { Point } from '../src/lib/geo/point';
import { US_UNITS } from '../src/lib/units/convert';
import type { Alert } from '../src/lib/weather/alerts';
import type { LayerName } from '../src/lib/weather/forecast';
import { IS_SAMPLE_DATA } from '../src/services/addresses';
import { SourceError, withSourceLimit } from '../src/services/http';
import { isRefusal, queuedAsker } from '../src/services/nws/ask';
import { parseAlerts } from '../src/services/nws/parse/alerts';
import { parseCellOutline } from '../src/services/nws/parse/grid';
import { parseSite } from '../src/services/nws/parse/site';
import { loadPredictions } from '../src/services/tides/predictions';
import type { ConditionsView } from '../src/store/conditions/view';
import { conditionsAt, NODE_ACCESS } from './lib/conditionsAt';

/** `holds` is null when nothing came back that could show it either way. */
type Result = { holds: boolean | null; got: string };
type Place = Point & { name: string; isAfloat?: boolean; hasWater?: boolean };

// NWS's rate limit is said to clear in five seconds. Each step sends no more than one load of the app does.
const PAUSE_MS = Number(process.env.CHECK_PAUSE_MS ?? 5000);
const WINDSOR = '42.29,-83.02';
// The Pacific coast, the north Atlantic coast and Lake Michigan.
const MARINE_AREAS = 'PZ,AN,LM';
const SUBORDINATE_STATION = '8533941';

const INLAND: Place = { name: 'Indianapolis', lat: 39.77, lon: -86.16 };
const RAMP: Place = { name: 'A Seattle ramp', lat: 47.603, lon: -122.33, hasWater: true };
const GREAT_LAKE: Place = { name: 'Milwaukee', lat: 43.062, lon: -87.875, hasWater: true };
const PLACES: Place[] = [
  INLAND,
  RAMP,
  { name: 'Afloat off Seattle', lat: 47.603, lon: -122.355, hasWater: true, isAfloat: true },
  GREAT_LAKE,
  { name: 'Detroit', lat: 42.331, lon: -83.046, hasWater: true },
  { name: 'Guam', lat: 13.475, lon: 144.75, hasWater: true },
];

const ask = queuedAsker(NODE_ACCESS);
const askNws = (path: string): Promise<unknown> => withSourceLimit((signal) => ask(path, signal));
const tally = { passed: 0, failed: 0, skipped: 0 };

function print(assumption: string, { holds, got }: Result): void {
  const outcome = holds ? 'passed' : 'failed';
  tally[holds === null ? 'skipped' : outcome] += 1;
  console.log(`${holds === null ? 'n/a ' : { passed: 'ok  ', failed: 'FAIL' }[outcome]}  ${assumption}: ${got}`);
}

function describe(error: unknown): string {
  return error instanceof SourceError
    ? `${error.failure} ${error.status || ''} ${error.body.slice(0, 120)}`.trim()
    : String(error);
}

async function check(assumption: string, test: () => Promise<Result>): Promise<void> {
  await pause(PAUSE_MS);
  print(assumption, await test().catch((error: unknown) => ({ holds: false, got: describe(error) })));
}

function checkWater({ name, isAfloat }: Place, { outlook }: ConditionsView): void {
  const evidence = outlook.state === 'judged' ? outlook.evidence : null;
  const water = [evidence?.own, evidence?.otherSide].find((cell) => cell?.side === 'water')?.forecast;
  const count = (layer: LayerName): number => water?.[layer].length ?? 0;
  print(`${name}: the aimed points find another cell across the shoreline`, {
    holds: !!evidence?.otherSide,
    got: evidence?.otherSide
      ? `the ${evidence.otherSide.side}'s grid`
      : `no grid for the ${isAfloat ? 'land' : 'water'}`,
  });
  print(`${name}: the marine cell has wind and gusts`, {
    holds: count('windMph') > 0 && count('gustMph') > 0,
    got: `${count('windMph')} wind, ${count('gustMph')} gust, ${count('tempF')} air and ${count('waveFt')} wave entries`,
  });
}

function checkReadings({ sources, station, gauge, now }: ConditionsView): void {
  print('A station lists recent readings with wind', {
    holds: station !== null,
    got: station ? `${station.name}, ${station.windMph} mph, ${formatAge(station.time, now)}` : 'none',
  });
  print("NWS's station list gives elevations", {
    holds: station && station.elevationKm !== null,
    got: `${station?.elevationKm ?? 'no'} km`,
  });
  const tides = 'value' in sources.tides ? sources.tides.value : null;
  print("NOAA's list gives a tide station with highs and lows", {
    holds: !!tides?.tides.length,
    got: tides?.station ? `${tides.station.name}, ${tides.tides.length} tides` : 'none',
  });
  print('USGS gives fresh readings, and the name and type of their site', {
    holds: !!gauge?.name,
    got: gauge ? `${gauge.name ?? 'unnamed'}: ${gauge.readings.map(({ parameter }) => parameter).join(', ')}` : 'none',
  });
}

function checkRiver({ sources: { river } }: ConditionsView): void {
  const [gauge] = 'value' in river ? river.value : [];
  print("USGS gives a stream gauge's past week in one page, with five days or more", {
    holds: gauge !== undefined,
    got: gauge ? `${gauge.name}, ${gauge.trend ?? 'no trend'}` : 'none',
  });
}

async function checkGridReply({ lat, lon }: Place): Promise<Result> {
  const { gridPath } = parseSite(await askNws(`/points/${lat},${lon}`));
  const outline = parseCellOutline(await askNws(String(gridPath)));
  const miles = outline && milesToOutline({ lat, lon }, outline);
  return {
    holds: miles === null ? null : miles < 1,
    got: miles === null ? 'no outline' : `${miles.toFixed(1)} mi off`,
  };
}

async function checkPlace(place: Place): Promise<void> {
  await pause(PAUSE_MS);
  const view = await conditionsAt({ lat: place.lat, lon: place.lon });
  const { site, sources, outlook, now } = view;
  const failures = Object.entries(sources).flatMap(([source, status]) =>
    'failure' in status ? `${source} ${status.failure.cause}` : [],
  );
  print(`${place.name}: every source answers a load, with a phone's headers`, {
    holds: failures.length === 0,
    got: failures.join(', ') || 'all passed',
  });
  print(`${place.name}: /points calls it ${place.isAfloat ? 'marine' : 'land'}, and names its zone`, {
    holds: site?.isMarine === !!place.isAfloat && site.areaIds.length > 0,
    got: site ? `${site.isMarine ? 'marine' : 'land'}, ${site.areaIds.join(' ')}, ${site.timeZone}` : 'no reply',
  });
  const summary = summarize(outlook, { now, timeZone: site?.timeZone ?? 'UTC', units: US_UNITS });
  print(`${place.name}: the grid is under 18 hours old, with wind, gusts and air`, {
    holds:
      outlook.state === 'judged' &&
      outlook.today.level !== null &&
      !outlook.today.gaps.some((gap) => gap === 'gust' || gap === 'air'),
    got: summary ? [`${summary.word}, ${summary.reason}`, ...summary.gaps].join('; ') : outlook.state,
  });
  if (place.hasWater) checkWater(place, view);
  if (place === RAMP) checkReadings(view);
  if (place === INLAND) checkRiver(view);
  if (place !== RAMP && place !== GREAT_LAKE) return;
  const readings = 'value' in sources.thermometer ? sources.thermometer.value : null;
  print(`${place.name}: NOAA gives its last hours of water temperature, in °F`, {
    holds: readings?.length === 0 ? null : !!readings?.every(({ tempF }) => tempF > 27 && tempF < 95),
    got: readings?.map(({ name, tempF }) => `${name}, ${tempF}`).join('; ') || 'no thermometer within 15 mi reports',
  });
}

const named = (alerts: Alert[], name: string): Alert[] => alerts.filter(({ event }) => event === name);

function printForEach(assumption: string, alerts: Alert[], test: (alert: Alert) => boolean): void {
  const passed = alerts.filter(test).length;
  print(assumption, {
    holds: alerts.length === 0 ? null : passed === alerts.length,
    got: `${passed} of ${alerts.length}`,
  });
}

async function checkAlerts(): Promise<void> {
  let marine: Alert[] = [];
  await check('Marine alerts are readable, and their areas line up with their zones', async () => {
    const { live, isWhole } = parseAlerts(await askNws(`/alerts/active?area=${MARINE_AREAS}`));
    marine = live;
    const named = live.filter(({ areaNames }) => areaNames.length > 0).length;
    return {
      holds: isWhole && (live.length === 0 ? null : named === live.length),
      got: `${named} of ${live.length} line up`,
    };
  });
  await check('A point on land is given no marine alert', async () => {
    const { live } = parseAlerts(await askNws(`/alerts/active?point=${RAMP.lat},${RAMP.lon}`));
    const both = live.filter(({ id }) => marine.some((each) => each.id === id)).length;
    return { holds: marine.length === 0 ? null : both === 0, got: `${both} of its ${live.length} are marine` };
  });
  printForEach('A Small Craft Advisory has the VTEC code SC.Y', named(marine, 'Small Craft Advisory'), ({ codes }) =>
    codes.includes('SC.Y'),
  );
  printForEach(
    'A Special Marine Warning has an outline',
    named(marine, 'Special Marine Warning'),
    ({ outline }) => outline !== null,
  );
  await pause(PAUSE_MS);
  const floods = await askNws('/alerts/active?event=Flood%20Warning').then(parseAlerts, () => null);
  printForEach(
    'A Flood Warning says when it was sent',
    named(floods?.live ?? [], 'Flood Warning'),
    ({ sentAt }) => sentAt !== null,
  );
}

async function main(): Promise<void> {
  if (IS_SAMPLE_DATA) console.log('These are not the official addresses, so this says nothing of the real services.');
  for (const place of PLACES) await checkPlace(place);
  await check('A point abroad is a 404 InvalidPoint', () =>
    askNws(`/points/${WINDSOR}`).then(
      () => ({ holds: false, got: 'a forecast' }),
      (error: unknown) => ({ holds: isRefusal(error, 404, 'InvalidPoint'), got: describe(error) }),
    ),
  );
  await check("A grid's outline lies at the point that it was looked up for", () => checkGridReply(INLAND));
  await checkAlerts();
  await check('A subordinate tide station gives highs and lows', async () => {
    const tides = await withSourceLimit((signal) =>
      loadPredictions(NODE_ACCESS, SUBORDINATE_STATION, Date.now(), signal),
    );
    return { holds: new Set(tides.map(({ type }) => type)).size === 2, got: `${tides.length} tides` };
  });
  console.log(`\n${tally.passed} held, ${tally.failed} did not, ${tally.skipped} could not be told today`);
  if (tally.failed > 0) process.exitCode = 1;
}

void main();
