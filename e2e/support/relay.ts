import { buffer } from 'node:stream/consumers';

import { listen } from '../../scripts/lib/listen';

const PASSED_ON = ['authorization', 'content-type', 'origin'];

/** Stands between the browser and a server, to keep what was sent (Playwright omits files) and to spoil a connection. */
export async function startRelay(serverUrl) {
  const calls = [];
  const faults = new Map();
  const { url, close } = await listen(async (request, response) => {
    const { method, url: path } = request;
    const call = { method, path, headers: request.headers, body: await buffer(request) };
    const fault = faults.get(path);
    calls.push(call);
    if (fault === 'hang') return;
    if (fault === 'drop') return void response.destroy();

    const headers = Object.entries(request.headers).filter(([name]) => PASSED_ON.includes(name));
    const reply = await fetch(serverUrl + path, { method, headers, body: call.body.length ? call.body : undefined });
    call.reply = Buffer.from(await reply.arrayBuffer());
    if (fault === 'lose-reply') return void response.destroy();
    response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(call.reply);
  });
  return {
    url,
    close,
    /** Each `{ method, path, headers, body, reply }` so far, to one of the contract's routes or to any. */
    calls: (route) => calls.filter(({ method, path }) => !route || (method === route.method && path === route.path)),
    /** `drop` and `hang` never reach the server; `lose-reply` does. No fault mends the route. */
    spoil: (route, fault) => void faults.set(route.path, fault),
  };
}
