import { absorbReply } from '../../lib/badge/feed';
import type { Point } from '../../lib/geo/point';
import type { Advisories, Feed } from '../../lib/weather/model';
import { failureOf, SourceError } from '../http';
import { isOutOfBounds, pointText } from './ask';
import { parseAlerts } from './parse/alerts';
import { type NwsPlace, siteOf } from './place';
import { surveyShore } from './shore';

type Request = {
  place: NwsPlace;
  /** Where the user is now, which may be a little way from the place's anchor. */
  point: Point;
  now: number;
  known: Advisories | null;
  /** Hears each reply as it comes, so that one slow feed cannot hide another's warning. */
  onProgress: (advisories: Advisories, isWhole: boolean) => void;
};

const HERE = 'here';
const ASHORE = 'ashore';
const ANCHOR = 'anchor';

/** Both sides of the shoreline: a point on land gets no marine alerts, and one on water none for land. */
export async function loadAdvisories(request: Request, signal: AbortSignal): Promise<Advisories> {
  const { place, point, now, known, onProgress } = request;
  let advisories = known ?? { feeds: {}, lacksMarineZone: false };
  const errors: unknown[] = [];
  const asked = new Map<string, Promise<unknown>>();

  const read = async (key: string, { query, water }: Omit<Feed, 'seen'>): Promise<void> => {
    const reply = parseAlerts(await place.ask(`/alerts/active?${query}`, signal));
    const seen = absorbReply(advisories.feeds[key]?.seen ?? [], reply, now);
    advisories = { ...advisories, feeds: { ...advisories.feeds, [key]: { query, water, seen } } };
    onProgress(advisories, reply.isWhole);
    if (!reply.isWhole) throw new SourceError('malformed');
  };
  const once = (key: string, work: () => Promise<void>): void => {
    if (!asked.has(key))
      asked.set(
        key,
        work().catch((error: unknown) => errors.push(error)),
      );
  };
  const readAshore = async ([nearest, ...others]: Point[]): Promise<void> => {
    if (nearest === undefined) return;
    await read(ASHORE, { query: `point=${pointText(nearest)}`, water: null }).catch((error: unknown) => {
      if (!isOutOfBounds(error)) throw error;
      return readAshore(others);
    });
  };

  once(HERE, () => read(HERE, { query: `point=${pointText(point)}`, water: null }));
  // A feed that holds something is asked until it clears, or nothing could ever take its advisory down.
  for (const [key, feed] of Object.entries(advisories.feeds))
    if (feed.seen.length > 0) once(key, () => read(key, feed));

  // Without `/points` we cannot tell land from water, so ask as if afloat.
  const afloat = siteOf(place).then(
    ({ isMarine }) => isMarine,
    () => true,
  );
  const survey = await surveyShore(
    place,
    // One request a zone: a list of zones is in NWS's schema, but has not been seen to work.
    ({ id, name }) => once(id, () => read(id, { query: `zone=${id}`, water: name })),
    signal,
  );
  const { zones, land, isClose } = survey.shore;
  // All that is known of land and water is known of the anchor, and the user may have launched or landed since.
  const anchor = pointText(place.anchor);
  const mayHaveCrossed = anchor !== pointText(point) && zones.length + land.length > 0;
  if (mayHaveCrossed) once(ANCHOR, () => read(ANCHOR, { query: `point=${anchor}`, water: null }));
  const isAfloat = land.length > 0 && (await afloat);
  if (isAfloat) once(ASHORE, () => readAshore(land));

  await Promise.all(asked.values());
  const [error] = [...errors, ...survey.errors];
  if (error !== undefined) throw new SourceError(failureOf(error));
  return { ...advisories, lacksMarineZone: isClose && zones.length === 0 && !isAfloat };
}
