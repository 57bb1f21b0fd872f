import * as v from 'valibot';

const stationSchema = v.object({ id: v.string(), name: v.string(), lat: v.number(), lon: v.number() });

/** Every station that NOAA lists, so that the stored copy says nothing of where its owner is. */
export const stationListSchema = v.object({
  loadedAt: v.number(),
  stations: v.pipe(v.array(stationSchema), v.nonEmpty()),
});

export type ListedStation = v.InferOutput<typeof stationSchema>;
export type StationList = v.InferOutput<typeof stationListSchema>;
