// A world with true weather of its own, an NWS that tells it badly, and a record of what the app was told.
// It shares no code with the app's loading or rules, so that it can be their oracle.
import { answer } from '../../fixtures/answer';
import { problem } from '../../fixtures/nws';
import { json } from '../../fixtures/reply';
import { RAMP } from '../../fixtures/scenarios';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** The shoreline is at -122.34. Spots of one `place` are under a mile apart, and all but the town under three. */
export const SPOTS = [
  { lat: 47.603, lon: -122.33, place: 'ramp' },
  { lat: 47.603, lon: -122.336, place: 'ramp' },
  { lat: 47.622, lon: -122.36, place: 'boat' },
  { lat: 47.585, lon: -122.336, place: 'south ramp' },
  { lat: 47.53, lon: -121.9, place: 'town' },
];
export const placeOf = (point) => SPOTS.find(({ lat, lon }) => lat === point.lat && lon === point.lon).place;

/** Each makes the true color Red, and `sentIn` tells the replies that carry it. */
export const DANGERS = {
  landWarning: { scene: { alerts: [{ event: 'Tornado Warning', on: 'land' }] }, sentIn: 'landAlerts' },
  waterAdvisory: { scene: { alerts: [{ event: 'Small Craft Advisory', on: 'water' }] }, sentIn: 'waterAlerts' },
  landGusts: { scene: { weather: () => ({ gustMph: 25 }), waterWeather: () => ({ gustMph: 9 }) }, sentIn: 'grid' },
  waterGusts: { scene: { waterWeather: () => ({ gustMph: 25 }) }, sentIn: 'waterGrid' },
  measuredGusts: { scene: { station: { windMph: 10, gustMph: 34, minutesOld: 5 } }, sentIn: 'observations' },
};

const GRIDS = ['grid', 'waterGrid'];
const ALERTS = ['landAlerts', 'waterAlerts'];
const ANY = ['points', 'probes', ...GRIDS, ...ALERTS, 'stations', 'observations'];
const windless = () => ({ windMph: null, gustMph: null });

/** The ways in which NWS goes wrong, and the replies that each can spoil. `tell` answers from another scene. */
export const FAULTS = {
  refuse: { spoils: ANY, reply: () => problem(403, 'Forbidden') },
  down: { spoils: ANY, reply: () => problem(500, 'Problem') },
  slow: { spoils: ANY, delayMs: 6_000 },
  hang: { spoils: ANY, delayMs: 60_000 },
  cut: { spoils: ANY, reply: () => 'abort' },
  endlessBody: { spoils: ANY, reply: () => ({ ...json({}), bodyDelayMs: 24 * HOUR, isDeaf: true }) },
  stale: {
    spoils: [...GRIDS, 'observations'],
    reply: (tell) => tell({ forecastAgeHours: 17, station: { windMph: 2, gustMph: null, minutesOld: 80 } }),
  },
  notFound: { spoils: [...GRIDS, 'observations'], reply: () => problem(404, 'NotFound') },
  invalidPoint: { spoils: ['points', 'probes'], reply: () => problem(404, 'InvalidPoint') },
  noWind: { spoils: GRIDS, reply: (tell) => tell({ weather: windless }) },
  noGusts: { spoils: GRIDS, reply: (tell) => tell({ weather: () => ({ gustMph: null }) }) },
  emptyList: { spoils: [...ALERTS, 'stations', 'observations'], reply: () => json({ features: [] }) },
};

function subjectOf({ part, url }) {
  const [lat, lon] = (url.searchParams.get('point') ?? url.pathname.slice('/points/'.length)).split(',').map(Number);
  if (part === 'points') return SPOTS.some((spot) => spot.lat === lat && spot.lon === lon) ? 'points' : 'probes';
  if (part === 'stations') return url.pathname.endsWith('/observations') ? 'observations' : 'stations';
  if (part === 'marineAlerts') return 'waterAlerts';
  if (part === 'alerts') return RAMP.waterAt({ lat, lon }) ? 'waterAlerts' : 'landAlerts';
  return part;
}

/** `now` is the true time, which the phone's clock may not show. */
export function trueWorld(now) {
  let changedAt = now() - 12 * MINUTE;
  /** The land's cell is renumbered each time that it moves. */
  let cell = 20;
  const world = {
    danger: null,
    fault: null,
    /** Each whole reply that the app has read. */
    told: [],
    asked: 0,
    change(danger) {
      // NWS's stamps are in whole seconds.
      changedAt = Math.max(now(), changedAt + 1000);
      world.danger = danger;
    },
    moveCell: () => void (cell += 1),
    isRedAt: (place) => world.danger !== null && (place !== 'town' || world.danger.startsWith('land')),
    reply(request, place) {
      const { url } = request;
      const [subject, order, sentAt] = [subjectOf(request), world.asked++, now()];
      const forecastAgeHours = Math.min(1, (now() - changedAt) / HOUR);
      const tell = (scene) => answer({ ...RAMP, forecastAgeHours, ...scene }, url, now());
      const fault = world.fault?.on.includes(subject) ? FAULTS[world.fault.name] : undefined;
      const isOldCell = subject === 'grid' && !url.pathname.endsWith(`,${cell}`);
      const truthful = () => {
        const reply = tell(isOldCell ? {} : DANGERS[world.danger]?.scene);
        return { ...reply, body: reply.body.replaceAll('/TST/10,20', `/TST/10,${cell}`) };
      };
      const reply = fault?.reply?.(tell) ?? truthful();
      if (reply === 'abort') return reply;
      const outline = JSON.stringify({ type: 'Polygon', coordinates: [Array(5).fill([-122.33, 47.4])] });
      const danger = !fault?.reply && !isOldCell && DANGERS[world.danger]?.sentIn === subject ? world.danger : null;
      const onRead = () => {
        const record = { subject, order, sentAt, place, danger };
        if (reply.status === 200) world.told.push(record);
        // The app gets its turn to read it before it is held to it.
        setTimeout(() => (record.isDigested = true));
      };
      return {
        ...reply,
        body: isOldCell && reply.status === 200 ? reply.body.replace('{', `{"geometry":${outline},`) : reply.body,
        delayMs: fault?.delayMs,
        onRead,
      };
    },
    /** Whether the app was told of the present danger, and that has not run out. `from` gives the first request that counts. */
    isDangerKnown(from) {
      const { sentIn } = DANGERS[world.danger] ?? {};
      const replies = world.told.filter(({ subject, order }) => subject === sentIn && order >= from(sentIn));
      const last = replies.findLastIndex(({ danger, isDigested }) => danger === world.danger && isDigested);
      if (last < 0) return false;
      const age = now() - replies[last].sentAt;
      if (GRIDS.includes(sentIn)) return age < 15 * HOUR;
      if (sentIn === 'observations') return age < 74 * MINUTE;
      const absences = replies.slice(last + 1).map(({ sentAt }) => sentAt);
      // A check is dated from its start, which can be 10 s before one of its requests.
      return Math.max(...absences) - Math.min(...absences) < 5 * MINUTE - 10_000;
    },
  };
  return world;
}
