// Picks the probes: points to ask NWS about, to find the other side of the shoreline. NWS decides what is marine.
import { movedBy } from '../geo/flatMap';
import type { Point } from '../geo/point';
import { type Aim, choose, MARGIN_MI, type Spot, spotsOf } from './aim';
import { milesToNearEdge, milesToNearest } from './distances';
import { APART, JOINED, LAND, SEA } from './format';
import { type Patch, patchAround, roughMilesToSea, toFourDecimals } from './waterMap';

export type Probe = {
  /** Rounded to four decimals, for `/points`. */
  point: Point;
  /** From the place to the near edge of the water, or the land, that holds the point. It errs on the small side. */
  shoreMi: number;
};

export type SurveyPlan = {
  /** At most three, to send at once. Empty where no marine zone can be near. */
  first: Probe[];
  /** One more within a mile, if the place is land and a first probe was marine: a nearer water can be another zone. */
  nearer: () => Probe[];
  /** To send at once, if the place is land and no first probe was marine. */
  wider: () => Probe[];
  /** Land, nearest first, to try in turn if the place is marine and no first probe was land. */
  ashore: () => Probe[];
  /** To the sea or a Great Lake; Infinity beyond 65 mi. */
  seaMi: number;
  /** The sea is within 3 mi, or water joined to it within 1, so finding no zone is worth a line on the card. */
  expectsZone: boolean;
};

const REACH_MI = 3;
const COASTAL_MI = 65;
// This near the sea, water at hand may be a tidal creek that the map shows as a pond.
const SEASIDE_MI = 5;
const AT_HAND_MI = 1;
// Near the sea, land within this distance is probed too, since NWS counts some tidal flats as water.
const FLATS_MI = 1.6;
// This near mapped water, NWS may call the place itself marine.
const EDGE_MI = 0.05;
// The typical error of the map's shoreline.
const MAP_ERROR_MI = 0.25;

// The weights are fitted to NWS's zone outlines; see docs/water-map.md.
const FIRST: Aim[] = [
  // The nearest sure water, then broad water away from that, then another direction.
  { narrow: 7.6, cramped: 0.9, apart: 0.2, dry: 2.6, far: 0.3, close: 4.9, crowded: 0, crowdMi: 1.2, sameWay: 0 },
  { narrow: 0.1, cramped: 5.4, apart: 2.4, dry: 2.6, far: 0.4, close: 4, crowded: 4.7, crowdMi: 1.2, sameWay: 1.2 },
  { narrow: 1.7, cramped: 2.5, apart: 1.7, dry: 2.9, far: 0.1, close: 0, crowded: 4.2, crowdMi: 1.2, sameWay: 3.2 },
];
const CREEK: Aim = {
  narrow: 3,
  cramped: 0.3,
  apart: 0,
  dry: 1,
  far: 0,
  close: 0,
  crowded: 1,
  crowdMi: 0.2,
  sameWay: 0,
};
// Away from the first probes, as to the lagoon behind a barrier island.
const BEHIND: Aim = { ...CREEK, narrow: 5, cramped: 0, far: 1, close: 0.5, sameWay: 4 };
const LANDFALL: Aim = {
  narrow: 2,
  cramped: 3,
  apart: 0,
  dry: 0,
  far: 0,
  close: 0.5,
  crowded: 1,
  crowdMi: 0.5,
  sameWay: 0,
};
const WIDER = Array<Aim>(8).fill(CREEK);
const ASHORE = Array<Aim>(5).fill(LANDFALL);
const RING_MILES = [0.5, 1.25, 2.5];
const RING_PROBES = 6;

/** A probe where the map shows no water. The shore could be anywhere on the way, so it is taken as halfway. */
const blindProbe = (point: Point, miles: number): Probe => ({ point, shoreMi: miles / 2 });

function blindRings(place: Point): Probe[] {
  return RING_MILES.flatMap((miles, ring) =>
    Array.from({ length: RING_PROBES }, (_, step) => {
      const angle = (2 * Math.PI * (step + ring / 2)) / RING_PROBES;
      const { lat, lon } = movedBy(place, { eastMi: miles * Math.sin(angle), northMi: miles * Math.cos(angle) });
      return blindProbe({ lat: toFourDecimals(lat), lon: toFourDecimals(lon) }, miles);
    }),
  );
}

function aimedProbe(patch: Patch, { index }: Spot): Probe {
  return { point: patch.centerOf(index), shoreMi: Math.max(0, milesToNearEdge(patch, index) - MAP_ERROR_MI) };
}

/** A probe on land. It looks among `spots` first, to save a second pass over the patch. */
function landfall(spots: Spot[], allLand: () => Spot[]): Spot[] {
  const near = spots.filter(({ cell }) => cell === LAND);
  return choose(near.length > 0 ? near : allLand(), 'land', [LANDFALL]);
}

export function surveyPlan(place: Point): SurveyPlan {
  const patch = patchAround(place, REACH_MI + MARGIN_MI);
  if (patch === null)
    return { first: [], nearer: () => [], wider: () => [], ashore: () => [], seaMi: Infinity, expectsZone: false };
  const forLand = (spot: Spot): Probe => aimedProbe(patch, spot);
  const forWater = (spot: Spot): Probe =>
    spot.cell === LAND ? blindProbe(patch.centerOf(spot.index), spot.miles) : aimedProbe(patch, spot);

  const nearSeaMi = milesToNearest(patch, SEA);
  const seaMi = nearSeaMi <= REACH_MI ? nearSeaMi : Math.max(REACH_MI, roughMilesToSea(place, COASTAL_MI));
  const joinedMi = milesToNearest(patch, JOINED);
  const waterMi = Math.min(nearSeaMi, joinedMi, milesToNearest(patch, APART));
  const isCoastal = seaMi <= COASTAL_MI;
  const isSeaside = seaMi <= SEASIDE_MI;
  const hasWaterAtHand = waterMi <= AT_HAND_MI;

  const land = (): Spot[] => spotsOf(patch, 0, REACH_MI);
  const spots = isCoastal && waterMi <= REACH_MI ? spotsOf(patch, REACH_MI, nearSeaMi <= REACH_MI ? FLATS_MI : 0) : [];
  // On the water, or at its edge, a probe on land replaces the first probe on water.
  const onLand = isCoastal && waterMi <= EDGE_MI ? landfall(spots, land) : [];
  const unasked = spots.filter(({ index }) => index !== onLand[0]?.index);
  const onWater = choose(unasked, 'water', FIRST.slice(onLand.length));

  return {
    first: [...onWater.map(forWater), ...onLand.map(forLand)],
    nearer: () =>
      choose(
        unasked.filter(({ miles }) => miles <= AT_HAND_MI),
        'water',
        [BEHIND],
        onWater,
      ).map(forWater),
    wider: () => [
      ...(hasWaterAtHand ? choose(unasked, 'water', WIDER, onWater).map(forWater) : []),
      // Rings of probes can find a tidal creek that the map lacks, so they are sent only near the sea.
      ...(nearSeaMi <= REACH_MI || (isSeaside && hasWaterAtHand) ? blindRings(place) : []),
    ],
    ashore: () =>
      choose(land(), 'land', ASHORE, onLand)
        .sort((a, b) => a.miles - b.miles)
        .map(forLand),
    seaMi,
    expectsZone: nearSeaMi <= REACH_MI || joinedMi <= AT_HAND_MI,
  };
}
