import { MODERATION } from '../../src/moderation/paths';
import { MODERATOR } from './server';

/** Posts a form as a browser on the moderation page would. */
export function postForm(server, route, fields, headers = {}) {
  return server.guest.send(route, {
    body: new URLSearchParams(fields),
    headers: { origin: server.url, 'sec-fetch-site': 'same-origin', ...headers },
  });
}

export async function signInAsModerator(server, email = MODERATOR) {
  await postForm(server, MODERATION.requestCode, { email });
  const { headers } = await postForm(server, MODERATION.signIn, { email, code: server.codeFor(email) });
  const setCookie = headers.get('set-cookie');
  const [cookie] = setCookie.split(';');
  const page = async () => String((await server.guest.get(MODERATION.queue.path, { cookie })).body);
  const formToken = /name="formToken" value="([^"]+)"/.exec(await page())?.[1];
  const decide = (verdict, kind, id) =>
    postForm(server, MODERATION.decide, { verdict, kind, id, formToken }, { cookie });
  return { setCookie, cookie, formToken, page, decide };
}
