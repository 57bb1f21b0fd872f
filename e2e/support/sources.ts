import { answer } from '../../fixtures/answer';
import { SCENARIOS } from '../../fixtures/scenarios';

export const SOURCE_HOSTS = ['api.weather.gov', 'api.tidesandcurrents.noaa.gov', 'api.waterdata.usgs.gov'];

/**
 * Answers the release build's requests to the official sources. A test changes what it returns:
 * `scene` is the made-up world, `now` its time, and `override(url)` may give another reply, late or at once, or 'abort'.
 */
export async function interceptSources(context) {
  const sources = { scene: SCENARIOS.inland, now: undefined, override: undefined, requests: [] };
  await context.route(
    (url) => SOURCE_HOSTS.includes(url.hostname),
    async (route) => {
      const url = new URL(route.request().url());
      sources.requests.push(url);
      const usual = answer(sources.scene, url, sources.now ?? Date.now());
      const reply = (await sources.override?.(url)) ?? usual;
      if (reply === 'abort') return route.abort('connectionrefused');
      if (reply.delayMs) await new Promise((resolve) => setTimeout(resolve, reply.delayMs).unref());
      const { status, contentType, body } = reply;
      await route.fulfill({ status, contentType, body, headers: { 'Access-Control-Allow-Origin': '*' } });
    },
  );
  return sources;
}

/** A promise that a test resolves by hand, to hold a reply back. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = () => resolve(undefined)));
  return { opened, open };
}
