import { startTestServer } from '../../server/test/support/server';
import { BACKEND_URL } from '../../src/services/addresses';
import { test as base, expect } from './app';
import { startRelay } from './relay';

/** Sends the release build's requests for its backend to `url` instead. */
export function redirectBackend(context, url) {
  return context.route(`${BACKEND_URL}/**`, (route) =>
    route.continue({ url: route.request().url().replace(BACKEND_URL, url) }),
  );
}

/** The app with a real, empty server behind it. `backend` is the test server, with the relay's `calls` and `spoil`. */
export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],

  backend: [
    async ({ context, server }, provide) => {
      await server.reset();
      const { url, close, calls, spoil } = await startRelay(server.url);
      await redirectBackend(context, url);
      await provide({ ...server, calls, spoil });
      await close();
    },
    { auto: true },
  ],
});

export { expect };
