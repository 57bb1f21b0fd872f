import { HAZARD_ROUTES, ROUTES } from '@paddling/contract';

import type { Context } from '../context';
import { notFound } from '../failures';
import { idInPath } from '../http/input';
import type { Router } from '../http/router';
import { HAZARD } from '../posts/kinds';
import { postRoutes } from '../posts/routes';
import { confirmHazard } from './confirm';
import { readHazard, searchHazards } from './read';

export function hazardRoutes(route: Router, context: Context): void {
  const { db, now } = context;

  route(ROUTES.searchHazards, 'search', ({ body }) => searchHazards(db, body, now()));

  route(ROUTES.getHazard, 'other', async ({ request }) => {
    const hazard = await readHazard(db, idInPath(request), now());
    if (hazard.status !== 'active') throw notFound();
    return hazard;
  });

  route(ROUTES.confirmHazard, 'write', ({ request, user, body }) =>
    confirmHazard(context, user, idInPath(request), body.deviceId),
  );

  postRoutes(route, context, { kind: HAZARD, routes: HAZARD_ROUTES, read: (tx, id) => readHazard(tx, id, now()) });
}
