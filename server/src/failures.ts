import type { ErrorCode } from '@paddling/contract';

type Details = { fields?: Record<string, string>; retryAfterMs?: number };

/** A request that the server declines. Its message goes to the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export function notFound(): Refusal {
  return new Refusal('not_found', 'This is no longer available.');
}

export function signedOut(): Refusal {
  return new Refusal('signed_out', 'Sign in to do this.');
}

/** A mistake in a setting, an argument or a file. Its message goes to the operator, with no stack trace. */
export class OperatorError extends Error {}

/** The `code` of a system, driver or Fastify error. */
export function codeOf(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
