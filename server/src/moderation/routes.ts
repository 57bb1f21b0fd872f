import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import { codeRequestSchema, ERROR_STATUS, signInRequestSchema } from '@paddling/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { mailCode } from '../account/codes';
import { signIn, signOut } from '../account/sessions';
import type { Context } from '../context';
import { Refusal } from '../failures';
import { toRefusal } from '../http/errors';
import { sendPage, type Html } from '../http/html';
import { idInPath, parseInput } from '../http/input';
import { routerFor } from '../http/router';
import { readPhoto } from '../photos/store';
import { findModerator, isModerator, refuseCrossSitePosts, requireModerator, SESSION_COOKIE } from './access';
import { decide, decisionSchema } from './decisions';
import { codePage, emailPage, problemPage, queuePage } from './pages';
import { MODERATION, MODERATION_ROOT } from './paths';
import { readQueue } from './queue';

const show = (reply: FastifyReply, content: Html): FastifyReply => sendPage(reply, 'Moderation', content);
const toQueue = (reply: FastifyReply): FastifyReply => reply.redirect(MODERATION.queue.path, 303);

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
    return show(reply.code(ERROR_STATUS[code]), problemPage(message));
  });
  const route = routerFor(scope, context);

  route(MODERATION.queue, 'other', async ({ request }, reply) => {
    const moderator = await findModerator(context, request);
    return show(reply, moderator ? queuePage(await readQueue(db), moderator.formToken) : emailPage());
  });

  route(MODERATION.requestCode, 'signIn', async ({ request }, reply) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    if (isModerator(context, email)) await mailCode(context, email);
    return show(reply, codePage(email));
  });

  route(MODERATION.signIn, 'signIn', async ({ request }, reply) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    try {
      const token = await signIn(context, parseInput(signInRequestSchema, request.body), 'moderation');
      return toQueue(reply.setCookie(SESSION_COOKIE, token));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return show(reply.code(ERROR_STATUS[error.code]), codePage(email, error.message));
    }
  });

  route(MODERATION.signOut, 'write', async ({ request }, reply) => {
    await signOut(context, (await requireModerator(context, request)).token);
    return toQueue(reply.clearCookie(SESSION_COOKIE));
  });

  route(MODERATION.decide, 'other', async ({ request }, reply) => {
    await requireModerator(context, request);
    await decide(context, parseInput(decisionSchema, request.body));
    return toQueue(reply);
  });

  route(MODERATION.photo, 'other', async ({ request }, reply) => {
    await requireModerator(context, request);
    const jpeg = await readPhoto(context, idInPath(request), 'moderator');
    return reply.type('image/jpeg').send(jpeg);
  });
}
