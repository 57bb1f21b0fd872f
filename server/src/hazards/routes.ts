import { hazardCreateSchema, hazardEditSchema, hazardSearchRequestSchema, ROUTES } from '@paddling/contract';

import { requireUser } from '../account/sessions';
import type { Context } from '../context';
import { inTurn } from '../db/locks';
import { idInPath, parseInput } from '../http/input';
import type { Router } from '../http/router';
import { HAZARD } from '../items/kinds';
import { itemRoutes } from '../items/routes';
import { confirmHazard } from './confirm';
import { readHazard, searchHazards } from './read';

export function hazardRoutes(route: Router, context: Context): void {
  const { db, now } = context;

  route(ROUTES.searchHazards, 'search', async (request) =>
    searchHazards(db, parseInput(hazardSearchRequestSchema, request.body), now()),
  );

  route(ROUTES.confirmHazard, 'write', async (request) => {
    const user = await requireUser(context, request);
    const id = idInPath(request);
    return inTurn(db, (tx) => confirmHazard(tx, user, id, now()));
  });

  itemRoutes(route, context, {
    kind: HAZARD,
    routes: {
      create: ROUTES.createHazard,
      edit: ROUTES.editHazard,
      delete: ROUTES.deleteHazard,
      flag: ROUTES.flagHazard,
    },
    createSchema: hazardCreateSchema,
    editSchema: hazardEditSchema,
    read: (tx, id) => readHazard(tx, id, now()),
  });
}
