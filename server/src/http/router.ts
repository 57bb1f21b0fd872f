import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Settings } from '../settings';
import { rateLimitFor, type Pace } from './rateLimits';

type Handler = (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;

/** Adds a route. None can be added without choosing its rate limit. */
export type Router = (route: { method: string; path: string }, pace: Pace, handler: Handler) => void;

export function routerFor(app: FastifyInstance, settings: Settings): Router {
  return ({ method, path }, pace, handler) => {
    app.route({ method, url: path, config: { rateLimit: rateLimitFor(pace, settings) }, handler });
  };
}
