import type { Instrument } from '../../lib/loading/measurements';
import { readingOf, type WaterReading } from '../../lib/water/report';
import { type Height, judgeRiver, type River, riverReachMi } from '../../lib/water/river';
import { SourceError } from '../http';
import type { UsgsSession } from './session';

type Candidate = Instrument & { height: WaterReading };

/** The sites in reach that have a fresh height which ice has not raised, nearest first. */
async function candidatesOf(usgs: UsgsSession, reachMi: number): Promise<Candidate[]> {
  return (await usgs.gauges()).flatMap(({ id, point, miles, readings }) => {
    const iceFree = readings.filter(({ isIceAffected }) => !isIceAffected);
    const height = readingOf(iceFree, 'gage', usgs.now);
    return height && miles <= reachMi ? [{ id, point, miles, height }] : [];
  });
}

async function heightsUpTo({ seriesId, time, value }: WaterReading, usgs: UsgsSession): Promise<Height[]> {
  if (seriesId === undefined) throw new SourceError('malformed');
  // The week can lag behind the latest reading.
  return [...(await usgs.week(seriesId)), { time, feet: value }];
}

/** The nearest stream gauge against its past week: none where there is no such gauge, or too little history. */
export async function loadRiver(usgs: UsgsSession, seaMi: number): Promise<River[]> {
  const candidates = await candidatesOf(usgs, riverReachMi(seaMi));
  const [nearest] = candidates;
  if (nearest === undefined) return [];
  // Asked beside the sites' types, since the nearest is usually a stream. Its failure matters only if it is.
  const nearestWeek = heightsUpTo(nearest.height, usgs);
  nearestWeek.catch(() => null);

  const sites = await usgs.sites();
  const stream = candidates.find(({ id }) => sites.get(id)?.isStream ?? true);
  if (stream === undefined) return [];
  const { height, ...gauge } = stream;
  const site = sites.get(gauge.id);
  // USGS left it out, so it may or may not be a stream.
  if (site === undefined) throw new SourceError('malformed');
  const verdict = judgeRiver(await (stream === nearest ? nearestWeek : heightsUpTo(height, usgs)));
  return verdict ? [{ ...gauge, name: site.name, ...verdict }] : [];
}
