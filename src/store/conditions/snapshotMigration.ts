import * as v from 'valibot';

import { pointSchema } from '../../lib/geo/point';
import { noFacts } from '../../lib/weather/site';
import { type Snapshot, snapshotSchema } from './snapshots';

function slotSchema<T>(
  value: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, { value: T | null; loadedAt: number | null }> {
  return v.object({ value: v.nullable(value), loadedAt: v.nullable(v.number()) });
}

const feedSchema = v.object({
  water: v.nullable(v.string()),
  seen: v.array(v.object({ advisory: v.unknown(), wasAbsent: v.boolean() })),
});

// Only what changes shape is spelled out. The rest is checked as version 2.
const version1Schema = v.object({
  version: v.literal(1),
  name: v.unknown(),
  anchor: pointSchema,
  savedAt: v.number(),
  site: v.looseObject({ isMarine: v.boolean() }),
  facts: v.object({ shore: v.nullable(v.object({ zones: v.array(v.unknown()) })) }),
  advisories: slotSchema(v.object({ feeds: v.record(v.string(), feedSchema), lacksMarineZone: v.boolean() })),
  ...v.entriesFromList(['forecast', 'station', 'tides', 'water'], slotSchema(v.unknown())),
});

function fromVersion1({
  name,
  anchor,
  savedAt,
  site,
  facts,
  advisories,
  ...rest
}: v.InferOutput<typeof version1Schema>): unknown {
  const { forecast, station, tides, water } = rest;
  const listedAt = advisories.loadedAt ?? savedAt;
  const listings = Object.entries(advisories.value?.feeds ?? {}).flatMap(([feed, { water: waterName, seen }]) =>
    seen.map((each) => ({ ...each, feed, water: waterName, listedAt, listedNear: anchor })),
  );
  const lacksMarineZone = advisories.value?.lacksMarineZone ?? false;
  // Version 1 has no forecast for the other side of a shoreline, so beside marine water that stays unchecked.
  const hasNoShore = facts.shore?.zones.length === 0 && !site.isMarine;
  const loaded = Object.entries({ forecast, station, tides, water }).filter(([, slot]) => slot.loadedAt !== null);
  return {
    version: 2,
    name,
    anchor,
    firstSavedAt: savedAt,
    savedAt,
    site,
    facts: noFacts(savedAt),
    sources: {
      ...Object.fromEntries(loaded),
      advisories: { ...advisories, value: { listings, lacksMarineZone, hasUnreadable: false, isSeaUnchecked: false } },
      ...(hasNoShore && { otherSide: { value: null, loadedAt: savedAt } }),
    },
  };
}

/** A snapshot file of any version, as the current one. */
export const snapshotFileSchema: v.GenericSchema<unknown, Snapshot> = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([snapshotSchema, v.pipe(version1Schema, v.transform(fromVersion1), snapshotSchema)]),
);
