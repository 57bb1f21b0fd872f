import { type ErrorCode, errorReplySchema, pathTo, type Route } from '@paddling/contract';
import * as v from 'valibot';

import { t } from '../../i18n';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/span';
import { BACKEND_URL } from '../addresses';
import { withDeadline } from '../deadline';
import { deviceAccess } from '../deviceAccess';

const REQUEST_LIMIT_MS = 10 * SECOND_MS;
// Four photos over a weak signal. The server waits as long.
const UPLOAD_LIMIT_MS = 2 * MINUTE_MS;

type NoAnswer = 'unreachable' | 'timeout' | 'malformed';

/** Its message is a sentence fit to show. */
export class BackendError extends Error {
  constructor(
    readonly code: ErrorCode | NoAnswer,
    message: string,
  ) {
    super(message);
  }
}

export function failedWith(error: unknown, code: BackendError['code']): boolean {
  return error instanceof BackendError && error.code === code;
}

/** What to tell the user. Any other error's own words could hold an address or a path. */
export function explain(error: unknown): string {
  return error instanceof BackendError ? error.message : t('backend.unknown');
}

const noAnswer = (code: NoAnswer): BackendError => new BackendError(code, t(`backend.${code}`));

/** The reply of a route that answers 204. */
export const NO_REPLY = v.null();

const Body = v.union([
  v.pipe(
    v.literal(''),
    v.transform(() => null),
  ),
  v.pipe(v.string(), v.parseJson()),
]);

function read<T>(schema: v.GenericSchema<unknown, T>, body: string): T {
  const parsed = v.safeParse(v.pipe(Body, schema), body, { abortEarly: true });
  if (!parsed.success) throw noAnswer('malformed');
  return parsed.output;
}

type Request = { id?: string; token?: string; json?: object; form?: FormData };

/** Calls one of the contract's routes, and resolves to the reply as `schema` reads it or rejects with a `BackendError`. */
export function askBackend<T>(route: Route, schema: v.GenericSchema<unknown, T>, request: Request = {}): Promise<T> {
  const { id = '', token, json, form } = request;
  const init: RequestInit = {
    method: route.method,
    cache: 'no-store',
    credentials: 'omit',
    headers: {
      ...deviceAccess.headers,
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...(json && { 'Content-Type': 'application/json' }),
    },
    body: json ? JSON.stringify(json) : form,
  };
  const unreachable = (): never => {
    throw noAnswer('unreachable');
  };
  return withDeadline(
    form ? UPLOAD_LIMIT_MS : REQUEST_LIMIT_MS,
    () => noAnswer('timeout'),
    async (signal) => {
      const response = await fetch(BACKEND_URL + pathTo(route, id), { ...init, signal }).catch(unreachable);
      const body = await response.text().catch(unreachable);
      if (response.ok) return read(schema, body);
      const { error } = read(errorReplySchema, body);
      throw new BackendError(error.code, error.message);
    },
  );
}
