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
  const page = async (route = MODERATION.queue) => String((await server.guest.get(route.path, { cookie })).body);
  const formToken = /name="formToken" value="([^"]+)"/.exec(await page())?.[1];
  const submit = (route, fields) => postForm(server, route, { ...fields, formToken }, { cookie });
  const decide = (verdict, kind, id) => submit(MODERATION.decide, { verdict, kind, id, confirmed: 'yes' });
  /** Follows an action's redirect, and returns what the page says was done. */
  async function noticeAfter({ headers }) {
    const cookies = `${cookie}; ${headers.get('set-cookie').split(';')[0]}`;
    const { body } = await server.guest.get(headers.get('location'), { cookie: cookies });
    return /role="status"><strong>(.*?)</.exec(String(body))[1];
  }
  /** The IDs of the bans, newest first. */
  const bans = async () =>
    [...(await page(MODERATION.bans)).matchAll(/name="id" value="([^"]+)"/g)].map(([, id]) => id);
  const liftBan = (id) => submit(MODERATION.liftBan, { id, confirmed: 'yes' });
  return { setCookie, cookie, formToken, page, submit, decide, noticeAfter, bans, liftBan };
}
