// Opens a snapshot file of any earlier version.
import * as v from 'valibot';

import { pointSchema } from '../lib/geo/point';
import { noFacts } from '../lib/weather/site';
import { type Snapshot, snapshotSchema } from './conditions/snapshots';

function slotSchema<T>(
  value: v.GenericSchema<unknown, T>,
): v.GenericSchema<unknown, { value: T | null; loadedAt: number | null }> {
  return v.object({ value: v.nullable(value), loadedAt: v.nullable(v.number()) });
}

const feedSchema = v.object({
  water: v.nullable(v.string()),
  seen: v.array(v.object({ advisory: v.unknown(), wasAbsent: v.boolean() })),
});

// Only what changes shape is spelled out. The rest is checked by the current schema.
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

function fromVersion1(file: v.InferOutput<typeof version1Schema>): unknown {
  const { name, anchor, savedAt, site, facts, advisories, forecast, station, tides, water } = file;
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

/** A saved source whose value is changed in shape by `value`. */
function sourceSchema(value: v.GenericSchema): v.GenericSchema {
  return v.optional(v.looseObject({ value: v.optional(value) }));
}

// Version 2 kept one station and one thermometer, where there are now lists.
const listOfOneSchema = v.pipe(
  v.nullable(v.looseObject({ name: v.string(), measuredAt: v.optional(v.number()) })),
  v.transform((reading) => (reading === null ? [] : [{ id: reading.name, time: reading.measuredAt, ...reading }])),
);

const alertReportSchema = v.pipe(
  v.looseObject({
    listings: v.array(v.looseObject({ advisory: v.unknown(), wasAbsent: v.boolean(), listedAt: v.number() })),
  }),
  v.transform((report) => ({
    ...report,
    heldAlerts: report.listings.map((each) => ({
      ...each,
      alert: each.advisory,
      absentSince: each.wasAbsent ? each.listedAt : null,
    })),
  })),
);

const siteSchema = v.pipe(
  v.looseObject({ zone: v.string(), gridPath: v.nullable(v.string()) }),
  v.transform((site) => ({ ...site, timeZone: site.zone })),
);

const otherSideSchema = v.pipe(
  v.looseObject({ point: pointSchema }),
  v.transform((otherSide) => ({ ...otherSide, cellPoint: otherSide.point })),
);

const fromVersion2Schema = v.pipe(
  v.looseObject({
    version: v.literal(2),
    site: siteSchema,
    facts: v.looseObject({ sites: v.record(v.string(), v.nullable(siteSchema)) }),
    sources: v.looseObject({
      station: sourceSchema(listOfOneSchema),
      thermometer: sourceSchema(listOfOneSchema),
      otherSide: sourceSchema(v.nullable(otherSideSchema)),
      advisories: sourceSchema(alertReportSchema),
    }),
  }),
  v.transform(({ facts, ...snapshot }): unknown => {
    // Points with no grid are no longer remembered, and the stations are listed again with their elevations.
    const sites = Object.fromEntries(Object.entries(facts.sites).filter(([, site]) => site?.gridPath));
    return { ...snapshot, version: 3, facts: { ...facts, sites, stations: null } };
  }),
  snapshotSchema,
);

/** A snapshot file of any version, as the current one. */
export const snapshotFileSchema: v.GenericSchema<unknown, Snapshot> = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([snapshotSchema, fromVersion2Schema, v.pipe(version1Schema, v.transform(fromVersion1), fromVersion2Schema)]),
);
