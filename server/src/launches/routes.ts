import { launchCreateSchema, launchEditSchema, launchSearchRequestSchema, ROUTES } from '@paddling/contract';

import type { Context } from '../context';
import { notFound } from '../failures';
import { idInPath, parseInput } from '../http/input';
import type { Router } from '../http/router';
import { LAUNCH } from '../items/kinds';
import { itemRoutes } from '../items/routes';
import { readLaunch } from './read';
import { searchLaunches } from './search';

export function launchRoutes(route: Router, context: Context): void {
  route(ROUTES.searchLaunches, 'search', async (request) =>
    searchLaunches(context, parseInput(launchSearchRequestSchema, request.body)),
  );

  route(ROUTES.getLaunch, 'other', async (request) => {
    const launch = await readLaunch(context.db, idInPath(request));
    if (launch.status === 'hidden') throw notFound();
    return launch;
  });

  itemRoutes(route, context, {
    kind: LAUNCH,
    routes: {
      create: ROUTES.createLaunch,
      edit: ROUTES.editLaunch,
      delete: ROUTES.deleteLaunch,
      flag: ROUTES.flagLaunch,
    },
    createSchema: launchCreateSchema,
    editSchema: launchEditSchema,
    read: readLaunch,
  });
}
