import { codeRequestSchema, ROUTES, signInRequestSchema, type Contributions, type Session } from '@paddling/contract';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { hazards, launches } from '../db/schema';
import { readHazards } from '../hazards/read';
import { parseInput } from '../http/input';
import type { Router } from '../http/router';
import { readLaunches } from '../launches/read';
import { mailCode } from './codes';
import { deleteAccount } from './deletion';
import { bearerToken, requireUser, signIn, signOut } from './sessions';

export function accountRoutes(route: Router, context: Context): void {
  route(ROUTES.requestCode, 'signIn', async (request, reply) => {
    await mailCode(context, parseInput(codeRequestSchema, request.body).email);
    return reply.code(204).send();
  });

  route(ROUTES.signIn, 'signIn', async (request): Promise<Session> => {
    const input = parseInput(signInRequestSchema, request.body);
    return { token: await signIn(context, input, 'app'), email: input.email };
  });

  route(ROUTES.signOut, 'write', async (request, reply) => {
    await requireUser(context, request);
    await signOut(context, bearerToken(request));
    return reply.code(204).send();
  });

  route(ROUTES.deleteAccount, 'write', async (request, reply) => {
    await deleteAccount(context, await requireUser(context, request));
    return reply.code(204).send();
  });

  route(ROUTES.contributions, 'other', async (request): Promise<Contributions> => {
    const { id } = await requireUser(context, request);
    return {
      launches: await readLaunches(context.db, eq(launches.ownerId, id)),
      hazards: await readHazards(context.db, eq(hazards.ownerId, id), context.now()),
    };
  });
}
