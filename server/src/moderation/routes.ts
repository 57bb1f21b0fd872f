import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import { ERROR_STATUS, type Route } from '@paddling/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { signOut } from '../account/sessions';
import type { Context } from '../context';
import { Refusal } from '../failures';
import { toRefusal } from '../http/errors';
import { sendPage, type Html } from '../http/html';
import { idInPath } from '../http/input';
import { routerFor } from '../http/router';
import { readPhoto } from '../photos/store';
import {
  findModerator,
  mailModeratorCode,
  refuseCrossSitePosts,
  requireModerator,
  SESSION_COOKIE,
  signInModerator,
} from './access';
import { liftBan, readBans } from './bans';
import { decide, KINDS } from './decisions';
import * as pages from './pages';
import { MODERATION, MODERATION_ROOT } from './paths';
import { readEntry, readQueue } from './queue';

// Carries "what was done" across the redirect that follows an action.
const NOTICE_COOKIE = 'notice';

const show = (reply: FastifyReply, content: Html): FastifyReply => sendPage(reply, 'Moderation', content);

function redirect(reply: FastifyReply, to: Route, notice?: string): FastifyReply {
  if (notice) reply.setCookie(NOTICE_COOKIE, notice);
  return reply.redirect(to.path, 303);
}

function takeNotice(request: FastifyRequest, reply: FastifyReply): string | undefined {
  const notice = request.cookies[NOTICE_COOKIE];
  if (notice) reply.clearCookie(NOTICE_COOKIE);
  return notice;
}

/** Give this a scope of its own, so that cookies and form bodies mean nothing to the API. */
export async function moderationRoutes(scope: FastifyInstance, context: Context): Promise<void> {
  const { settings, db } = context;
  await scope.register(formbody);
  await scope.register(cookie, {
    parseOptions: { path: MODERATION_ROOT, httpOnly: true, sameSite: 'strict', secure: settings.production },
  });
  scope.addHook('onRequest', refuseCrossSitePosts);
  scope.setErrorHandler((error, request, reply) => {
    const { code, message } = toRefusal(error, request);
    return show(reply.code(ERROR_STATUS[code]), pages.problemPage(message));
  });
  const route = routerFor(scope, context);

  route(MODERATION.queue, 'other', async ({ request }, reply) => {
    const moderator = await findModerator(context, request);
    if (!moderator) return show(reply, pages.emailPage());
    return show(reply, pages.queuePage(await readQueue(db), { ...moderator, notice: takeNotice(request, reply) }));
  });

  // These two skip the app's tight limit on sign-ins, which strangers at the moderator's IP address could use up.
  route(MODERATION.requestCode, 'other', async ({ body: { email } }, reply) => {
    await mailModeratorCode(context, email);
    return show(reply, pages.codePage(email));
  });

  route(MODERATION.signIn, 'other', async ({ body: { email, code } }, reply) => {
    try {
      return redirect(reply.setCookie(SESSION_COOKIE, await signInModerator(context, email, code)), MODERATION.queue);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return show(reply.code(ERROR_STATUS[error.code]), pages.codePage(email, error.message));
    }
  });

  route(MODERATION.signOut, 'write', async ({ request }, reply) => {
    await signOut(context, (await requireModerator(context, request)).token);
    return redirect(reply.clearCookie(SESSION_COOKIE), MODERATION.queue);
  });

  route(MODERATION.decide, 'other', async ({ request, body: decision }, reply) => {
    const moderator = await requireModerator(context, request);
    const mustAsk = decision.verdict !== 'restore' && !decision.confirmed;
    const entry = await (mustAsk ? readEntry(db, KINDS[decision.kind], decision.id) : decide(context, decision));
    if (mustAsk && entry) return show(reply, pages.confirmRemovalPage(entry, decision, moderator));
    return redirect(reply, MODERATION.queue, pages.decisionNotice(entry, decision));
  });

  route(MODERATION.bans, 'other', async ({ request }, reply) => {
    const moderator = await requireModerator(context, request);
    return show(reply, pages.bansPage(await readBans(db), { ...moderator, notice: takeNotice(request, reply) }));
  });

  route(MODERATION.liftBan, 'other', async ({ request, body }, reply) => {
    const moderator = await requireModerator(context, request);
    const ban = (await readBans(db)).find(({ id }) => id === body.id);
    if (ban && !body.confirmed) return show(reply, pages.confirmLiftPage(ban, moderator));
    if (ban) await liftBan(db, ban.id);
    return redirect(reply, MODERATION.bans, pages.liftNotice(ban));
  });

  route(MODERATION.photo, 'other', async ({ request }, reply) => {
    await requireModerator(context, request);
    const jpeg = await readPhoto(context, idInPath(request), 'moderator');
    return reply.type('image/jpeg').send(jpeg);
  });
}
