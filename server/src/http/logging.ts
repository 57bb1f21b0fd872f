import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';

import { codeOf } from '../failures';

export type Output = { write: (text: string) => unknown };

type LoggedError = { type: string; message: string; stack: string; cause?: LoggedError };

/** Keeps where an error came from and drops its message, which may quote a query's parameters or an address. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: codeOf(error) ?? '',
    stack: frames.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

class RouteLog extends LogController {
  // Logs the route's pattern instead of the URL, because even a launch's ID says where someone is.
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
  }
}

export function loggingOptions(level: string, stream: Output): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { level, stream, serializers: { err: describeError, req: ({ method }) => ({ method }) } },
    logController: new RouteLog({ disableRequestLogging: true }),
  };
}
