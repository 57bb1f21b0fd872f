import { randomUUID } from 'node:crypto';

import { DATA_PART, pathTo, PHOTO_PART, roundToCell, ROUTES } from '@paddling/contract';

export const SEATTLE = { lat: 47.6062, lon: -122.3321 };
export const LAUNCH = { ...SEATTLE, name: 'Cedar Street ramp', waterType: 'lake', amenities: ['ramp'], notes: '' };
export const HAZARD = { ...SEATTLE, type: 'strainer', description: 'Tree down across the channel' };

export function multipart(data, photos = []) {
  const form = new FormData();
  form.append(DATA_PART, JSON.stringify(data));
  for (const bytes of photos) form.append(PHOTO_PART, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** The API as a phone calls it. Every call resolves to `{ status, headers, body }`. */
export function clientFor(url, { token, email, deviceId = randomUUID() } = {}) {
  async function send(route, { id = '', json, body, headers } = {}) {
    const response = await fetch(url + pathTo(route, id), {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json === undefined ? body : JSON.stringify(json),
      redirect: 'manual',
      duplex: 'half',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(String(bytes)) : bytes };
  }

  const posts = (name, defaults, searchRoute) => ({
    create: (fields = {}, photos = []) =>
      send(ROUTES[`create${name}`], {
        body: multipart({ ...defaults, idempotencyKey: randomUUID(), deviceId, ...fields }, photos),
      }),
    edit: (id, fields = {}, photos = []) =>
      send(ROUTES[`edit${name}`], {
        id,
        body: multipart({ ...defaults, keepPhotoUrls: [], deviceId, ...fields }, photos),
      }),
    delete: (id) => send(ROUTES[`delete${name}`], { id }),
    flag: (id, fields = {}) => send(ROUTES[`flag${name}`], { id, json: { deviceId, ...fields } }),
    search: (point = SEATTLE, radiusMi = 10) => send(searchRoute, { json: { ...roundToCell(point), radiusMi } }),
  });

  return {
    token,
    email,
    deviceId,
    send,
    get: (path, headers) => send({ method: 'GET', path }, { headers }),
    launches: { ...posts('Launch', LAUNCH, ROUTES.searchLaunches), get: (id) => send(ROUTES.getLaunch, { id }) },
    hazards: {
      ...posts('Hazard', HAZARD, ROUTES.searchHazards),
      get: (id) => send(ROUTES.getHazard, { id }),
      confirm: (id) => send(ROUTES.confirmHazard, { id, json: { deviceId } }),
    },
    contributions: () => send(ROUTES.contributions),
    /** The same user, on another instance or another device. */
    on: (server, otherDeviceId = deviceId) => clientFor(server.url, { token, email, deviceId: otherDeviceId }),
  };
}

export async function signIn(url, mailbox, email, deviceId = randomUUID()) {
  const guest = clientFor(url);
  await guest.send(ROUTES.requestCode, { json: { email } });
  const { body } = await guest.send(ROUTES.signIn, { json: { email, code: mailbox.codeFor(email) } });
  if (!body.token) throw new Error(`Sign-in failed: ${JSON.stringify(body)}`);
  return clientFor(url, { ...body, deviceId });
}
