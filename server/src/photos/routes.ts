import { ROUTES } from '@paddling/contract';

import type { Context } from '../context';
import { idInPath } from '../http/input';
import type { Router } from '../http/router';
import { readPhoto } from './store';

export function photoRoutes(route: Router, context: Context): void {
  route(ROUTES.photo, 'other', async ({ request }, reply) => {
    const jpeg = await readPhoto(context, idInPath(request), 'public');
    // The web build shows photos from another origin.
    return reply.type('image/jpeg').header('cross-origin-resource-policy', 'cross-origin').send(jpeg);
  });
}
