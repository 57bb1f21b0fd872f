import { normalizeBodyInitAsync } from 'expo/src/winter/fetch/RequestUtils';

const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const PhoneFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

/**
 * Canned replies in place of the presets' empty `fetch`; the browser tests use the real server. Bodies go through Expo's
 * own encoder, so a form part that a phone would refuse fails here too.
 */
export function phoneBackend() {
  const backend = {
    replies: new Map(),
    calls: [],
    answer: (route, body, status = 200) => void backend.replies.set(route, { body, status }),
    sent: (route) => backend.calls.filter((call) => call.route === route),
  };
  beforeEach(() => {
    backend.replies.clear();
    backend.calls = [];
    globalThis.FormData = installFormDataPatch(PhoneFormData);
    globalThis.fetch = async (url, { method, headers, body }) => {
      const matches = (route) =>
        route.method === method && new RegExp(`${route.path.replace(':id', '[^/]+')}$`).test(url);
      const route = [...backend.replies.keys()].find(matches);
      const encoded = await normalizeBodyInitAsync(body);
      backend.calls.push({ route, url, headers, body: Buffer.from(encoded.body ?? []).toString() });
      if (route === undefined) throw new TypeError(`No route to ${url}`);
      const { status, body: reply = '' } = backend.replies.get(route);
      return { ok: status < 300, text: async () => (typeof reply === 'string' ? reply : JSON.stringify(reply)) };
    };
  });
  return backend;
}
