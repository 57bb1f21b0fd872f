import { ROUTES } from '@paddling/contract';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { hazards, launches } from '../db/schema';
import { readHazards } from '../hazards/read';
import type { Router } from '../http/router';
import { readLaunches } from '../launches/read';
import { mailCode, redeemCode } from './codes';
import { deleteAccount } from './deletion';
import { mergeMailboxAliases } from './identity';
import { bearerToken, openSession, signOut } from './sessions';

export function accountRoutes(route: Router, context: Context): void {
  route(ROUTES.requestCode, 'signIn', ({ body }) => mailCode(context, body.email));

  route(ROUTES.signIn, 'signIn', async ({ body }) => {
    await redeemCode(context, body);
    await mergeMailboxAliases(context, [body.email]);
    return { token: await openSession(context, body.email, 'app'), email: body.email };
  });

  route(ROUTES.signOut, 'write', ({ request }) => signOut(context, bearerToken(request)));

  route(ROUTES.deleteAccount, 'write', ({ user }) => deleteAccount(context, user));

  route(ROUTES.contributions, 'other', async ({ user }) => ({
    launches: await readLaunches(context.db, eq(launches.ownerId, user.id)),
    hazards: await readHazards(context.db, eq(hazards.ownerId, user.id), context.now()),
  }));
}
