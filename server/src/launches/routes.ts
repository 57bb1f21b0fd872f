import { LAUNCH_ROUTES, ROUTES } from '@paddling/contract';

import type { Context } from '../context';
import { notFound } from '../failures';
import { idInPath } from '../http/input';
import type { Router } from '../http/router';
import { LAUNCH } from '../posts/kinds';
import { postRoutes } from '../posts/routes';
import { readLaunch } from './read';
import { searchLaunches } from './search';

export function launchRoutes(route: Router, context: Context): void {
  route(ROUTES.searchLaunches, 'search', ({ body }) => searchLaunches(context, body));

  route(ROUTES.getLaunch, 'other', async ({ request }) => {
    const launch = await readLaunch(context.db, idInPath(request));
    if (launch.status === 'hidden') throw notFound();
    return launch;
  });

  postRoutes(route, context, { kind: LAUNCH, routes: LAUNCH_ROUTES, read: readLaunch });
}
