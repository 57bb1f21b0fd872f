// Aims the questions that find the other side of the shoreline. NWS decides what is marine; the map only picks points.
import { movedBy } from '../geo/flatMap';
import type { Point } from '../geo/point';
import { milesToNearEdge, milesToNearest, type Spot, spotsOf, takeSpread } from './aim';
import { APART, JOINED, SEA } from './format';
import { patchAround, roughMilesToSea, toFourDecimals } from './waterMap';

export type Probe = {
  /** To ask /points about; it has four decimals. */
  point: Point;
  /** From the place to the near edge of the water, or the land, that holds the point. It errs on the small side. */
  shoreMi: number;
};

export type SurveyPlan = {
  /** At most three, to send at once. Empty where no marine zone can be near. */
  first: Probe[];
  /** To send at once, if the place is land and no first probe was marine. */
  wider: () => Probe[];
  /** Land, nearest first, to try in turn if the place is marine and no first probe was land. */
  ashore: () => Probe[];
  /** To the sea or a Great Lake; Infinity beyond 65 mi. */
  seaMi: number;
  /** Whether finding no zone is worth telling the paddler. */
  expectsZone: boolean;
};

const REACH_MI = 3;
const MARGIN_MI = 0.45;
const COASTAL_MI = 65;
const FIRST = 3;
const WIDER = 5;
const ASHORE = 5;
const BLIND_RINGS = [
  { miles: 0.5, count: 6 },
  { miles: 1.25, count: 6 },
  { miles: 2.5, count: 6 },
];

function blindProbes(place: Point): Probe[] {
  return BLIND_RINGS.flatMap(({ miles, count }, ring) =>
    Array.from({ length: count }, (_, step) => {
      const angle = (2 * Math.PI * (step + ring / 2)) / count;
      const { lat, lon } = movedBy(place, { eastMi: miles * Math.sin(angle), northMi: miles * Math.cos(angle) });
      return {
        point: { lat: toFourDecimals(lat), lon: toFourDecimals(lon) },
        shoreMi: BLIND_RINGS[ring - 1]?.miles ?? 0,
      };
    }),
  );
}

export function surveyPlan(place: Point): SurveyPlan {
  const patch = patchAround(place, REACH_MI + MARGIN_MI);
  if (patch === null) return { first: [], wider: () => [], ashore: () => [], seaMi: Infinity, expectsZone: false };
  const probeAt = (spot: Spot): Probe => ({ point: patch.centerOf(spot.index), shoreMi: milesToNearEdge(patch, spot) });
  const land = (count: number): Probe[] => takeSpread(spotsOf(patch, 'land', REACH_MI), count).map(probeAt);
  const ashore = (): Probe[] => land(ASHORE).sort((a, b) => a.shoreMi - b.shoreMi);

  const nearSeaMi = milesToNearest(patch, (cell) => cell === SEA);
  const seaMi = nearSeaMi <= REACH_MI ? nearSeaMi : Math.max(REACH_MI, roughMilesToSea(place, COASTAL_MI));
  if (seaMi === Infinity && !patch.cells.includes(JOINED)) {
    return { first: [], wider: () => [], ashore, seaMi, expectsZone: false };
  }
  const waterMi = milesToNearest(patch, (cell) => cell >= APART);
  const water = spotsOf(patch, 'water', REACH_MI);
  const across = waterMi === 0 ? land(1) : [];
  return {
    first: [...takeSpread(water, FIRST - across.length).map(probeAt), ...across],
    wider: () => [
      ...(waterMi <= 1
        ? takeSpread(
            water.map((spot) => ({ ...spot })),
            WIDER,
          ).map(probeAt)
        : []),
      ...(seaMi <= 5 ? blindProbes(place) : []),
    ],
    ashore,
    seaMi,
    expectsZone: seaMi <= 5 || (waterMi <= 1 && seaMi <= 15),
  };
}
