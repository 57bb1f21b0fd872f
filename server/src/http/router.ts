import { noContentSchema, type OutputOf, type Route } from '@paddling/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { requireUser, type User } from '../account/sessions';
import type { Context } from '../context';
import { parseInput } from './input';
import { rateLimitFor, type RateLimitGroup } from './rateLimits';

/** A request that has passed the checks that its route declares. */
type Checked<R extends Route> = {
  request: FastifyRequest;
  user: R extends { auth: true } ? User : undefined;
  body: R extends { body: unknown } ? OutputOf<R, 'body'> : undefined;
};

/** Returns the route's reply. On a route that declares none, it sends a page or an image itself. */
type Handler<R extends Route> = (
  checked: Checked<R>,
  reply: FastifyReply,
) => Promise<R extends { reply: unknown } ? OutputOf<R, 'reply'> : unknown>;

/** Adds a route. None can be added without choosing its rate limit. */
export type Router = <R extends Route>(route: R, group: RateLimitGroup, handler: Handler<R>) => void;

export function routerFor(app: FastifyInstance, context: Context): Router {
  return (route, group, handler) => {
    app.route({
      method: route.method,
      url: route.path,
      config: { rateLimit: rateLimitFor(group, context.settings) },
      handler: async (request, reply) => {
        const user = route.auth && (await requireUser(context, request));
        const body = route.body && parseInput(route.body, request.body);
        const result = await handler({ request, user, body } as Checked<typeof route>, reply);
        return route.reply === noContentSchema ? reply.code(204).send() : result;
      },
    });
  };
}
