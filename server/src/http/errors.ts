import { ERROR_STATUS, type ErrorReply } from '@paddling/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from '../failures';
import { SECOND_MS } from '../time';

/** Turns whatever was thrown into words that are safe to send. */
export function toRefusal(error: unknown, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new Refusal('too_large', 'This is too large to send.');
  if (status < 500) return new Refusal('invalid', 'The request could not be read. Check its body and Content-Type.');
  request.log.error({ err: error }, 'request failed');
  return new Refusal('server_error', 'Something went wrong on the server. Try again.');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { code, message, details } = toRefusal(error, request);
  const retryAfterSeconds = details.retryAfterMs && Math.ceil(details.retryAfterMs / SECOND_MS);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  // A browser reads no reply until its upload has gone, so discard the rest of one that was cut short.
  request.raw.unpipe().resume();
  const body: ErrorReply = { error: { code, message, fields: details.fields, retryAfterSeconds } };
  return reply.code(ERROR_STATUS[code]).send(body);
}
