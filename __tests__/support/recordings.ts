import { existsSync } from 'node:fs';

import { nwsPart, problem } from '../../fixtures/nws';
import { wireTime } from '../../fixtures/nws/grid';
import { json } from '../../fixtures/reply';
import { sharedPath, sharedText } from './shared';

const set = (time, lat, lon, timeZone, alerts) => ({ time: Date.parse(time), place: { lat, lon, timeZone }, alerts });
const NATIONAL_TIME = '2026-07-15T20:00:45Z';
export const NATIONAL = { file: 'national-2026-07-15/alerts.json', time: Date.parse(NATIONAL_TIME) };

/** The folders that hold a raw grid. Two have the alerts of the same moment, of which `areas` are the point's. */
export const RECORDED = {
  'tuscaloosa-2024-02-23': set('2024-02-23T19:28:40Z', 33.211, -87.566, 'America/Chicago'),
  'cedar-rapids-2024-05-21': set('2024-05-21T19:34:12Z', 41.978, -91.67, 'America/Chicago', {
    file: 'cedar-rapids-2024-05-21/alerts-area-IA.json',
    time: Date.parse('2024-05-21T19:34:12Z'),
    areas: ['IAZ052', 'IAC113'],
  }),
  'taunton-2026-07-15': set('2026-07-15T20:00:37Z', 41.967, -71.189, 'America/New_York', {
    ...NATIONAL,
    areas: ['MAZ017', 'MAC005'],
  }),
  'seattle-2026-03-04': set('2026-03-04T22:38:45Z', 47.603, -122.33, 'America/Los_Angeles'),
  'berkeley-2026-03-04': set('2026-03-04T21:32:27Z', 37.869, -122.27, 'America/Los_Angeles'),
  'minneapolis-2024-01-11': set('2024-01-11T17:12:50Z', 44.98, -93.27, 'America/Chicago'),
  'florida-gulf-2022-02-04': set('2022-02-04T03:15:41Z', 30, -85, 'America/New_York'),
};

/** A recorded reply. Some were stored with offsets from `time` in place of times; those get their times back. */
export function recording(file, time) {
  const restore = (_offset, seconds, slash) =>
    wireTime(Math.round((time + seconds * 1000) / 60_000) * 60_000) + (slash ? '/' : '');
  return JSON.parse(sharedText(`recordings/nws/${file}`).replace(/date:now ([+-]?\d+) seconds( \/ )?/g, restore));
}

export function alertsFor({ file, time, areas }) {
  const isHere = ({ properties }) => properties.geocode.UGC?.some((area) => areas.includes(area));
  return { features: recording(file, time).features.filter(isHere) };
}

/** A folder's replies by part. Minneapolis has no recorded `/points`, so its is made up, as are empty lists. */
export function repliesOf(folder) {
  const { time, place, alerts } = RECORDED[folder];
  const read = (file) =>
    existsSync(sharedPath(`recordings/nws/${folder}/${file}`)) && recording(`${folder}/${file}`, time);
  const none = { features: [] };
  const madeUp = { type: 'land', timeZone: place.timeZone, forecastGridData: '/gridpoints/MPX/108,72' };
  return {
    points: read('points.json') || { properties: madeUp },
    grid: read('gridpoint.json'),
    alerts: alerts ? alertsFor(alerts) : none,
    stations: read('stations.json') || none,
    observation: (id) => read(`observations-${id}.json`),
  };
}

/** Answers an NWS request from `replies`; undefined for another source's. */
export function replay(replies, url) {
  const [, station] = /^\/stations\/(\w+)\/observations/.exec(url.pathname) ?? [];
  if (station === undefined) return nwsPart(url) in replies ? json(replies[nwsPart(url)]) : undefined;
  const reading = replies.observation(station);
  return reading ? json(reading) : problem(404, 'NotFound');
}
