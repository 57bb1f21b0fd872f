import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { ROUTES } from '@paddling/contract';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { accountRoutes } from './account/routes';
import type { Context } from './context';
import { Refusal } from './failures';
import { hazardRoutes } from './hazards/routes';
import { sendError } from './http/errors';
import { sendPage } from './http/html';
import { limitRates } from './http/rateLimits';
import { routerFor } from './http/router';
import { launchRoutes } from './launches/routes';
import { moderationRoutes } from './moderation/routes';
import { photoRoutes } from './photos/routes';
import type { Gazetteer } from './places/gazetteer';
import { placeRoutes } from './places/routes';
import { privacyPolicy } from './privacy/policy';

const CROSS_ORIGIN_PATHS = /^\/(v1\/|photos\/|health$)/;
const PREFLIGHT_LIFE_SECONDS = 7200;

async function setHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        imgSrc: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        baseUri: ["'none'"],
      },
    },
    // Under helmet's default, browsers would send our own forms with `Origin: null`.
    referrerPolicy: { policy: 'same-origin' },
  });
  // Any origin may call the API, since it trusts only a bearer token and never a cookie.
  await app.register(cors, {
    delegator: (request, done) =>
      done(null, {
        origin: CROSS_ORIGIN_PATHS.test(request.url) && '*',
        methods: ['GET', 'POST', 'PUT', 'DELETE'],
        maxAge: PREFLIGHT_LIFE_SECONDS,
      }),
  });
  // A cached reply or photo would be a record of where someone looked, and would outlive hiding.
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
}

export async function addRoutes(app: FastifyInstance, context: Context, gazetteer: Gazetteer): Promise<void> {
  const { settings, db } = context;
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new Refusal('not_found', 'There is no such route.'), request, reply),
  );
  await setHeaders(app);
  await limitRates(app, settings);
  await app.register(multipart);

  const route = routerFor(app, context);
  route(ROUTES.health, 'other', async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' } as const;
  });
  route(ROUTES.privacy, 'other', async (_request, reply) =>
    sendPage(reply, 'Privacy policy', privacyPolicy(settings.operatorContact)),
  );
  accountRoutes(route, context);
  launchRoutes(route, context);
  hazardRoutes(route, context);
  photoRoutes(route, context);
  placeRoutes(route, gazetteer);
  await app.register((scope) => moderationRoutes(scope, context));
}
