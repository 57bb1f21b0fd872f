import { listen } from '../../scripts/lib/listen';

/** A source on loopback for the length of a test file. `answer` takes the URL and gives `{status, body}`, or null to hang. */
export function loopbackSource() {
  const source = { answer: (_url) => null, asked: [], access: null };
  let server;
  beforeAll(async () => {
    server = await listen((request, response) => {
      const url = new URL(request.url, server.url);
      source.asked.push(url);
      const reply = source.answer(url);
      if (reply === null) return;
      const { status = 200, body } = reply;
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
    });
    const urls = { nws: server.url, tides: server.url, water: server.url };
    source.access = { urls, fetch, headers: {}, perHost: Infinity };
  });
  beforeEach(() => void (source.asked = []));
  afterAll(() => server.close());
  return source;
}
