import {
  DATA_PART,
  type ErrorCode,
  errorReplySchema,
  type InputOf,
  type OutputOf,
  pathTo,
  PHOTO_PART,
  type Route,
} from '@paddling/contract';
import * as v from 'valibot';

import { t } from '../../i18n';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/span';
import { BACKEND_URL } from '../addresses';
import { withDeadline } from '../deadline';
import { deviceAccess } from '../deviceAccess';

const REQUEST_LIMIT_MS = 10 * SECOND_MS;
// Four photos over a weak signal. The server waits as long.
const UPLOAD_LIMIT_MS = 2 * MINUTE_MS;

const NO_ANSWERS = ['unreachable', 'timeout', 'malformed', 'canceled'] as const;
type NoAnswer = (typeof NO_ANSWERS)[number];

/** Its message is a sentence fit to show. */
export class BackendError extends Error {
  constructor(
    readonly code: ErrorCode | NoAnswer,
    message: string,
    /** The server's message for each field that it refused. */
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function failedWith(error: unknown, code: BackendError['code']): boolean {
  return error instanceof BackendError && error.code === code;
}

/** True when a change failed without a clear refusal, so the server may have made it all the same. */
export function mayHaveWorked(error: unknown): boolean {
  return [...NO_ANSWERS, 'server_error' as const].some((code) => failedWith(error, code));
}

/** What to tell the user. Any other error's own words could hold an address or a path. */
export function explain(error: unknown): string {
  return error instanceof BackendError ? error.message : t('backend.unknown');
}

const noAnswer = (code: NoAnswer): BackendError => new BackendError(code, t(`backend.${code}`));

const replyTextSchema = v.union([
  v.pipe(
    v.literal(''),
    v.transform(() => undefined),
  ),
  v.pipe(v.string(), v.parseJson()),
]);

function read<T>(schema: v.GenericSchema<unknown, T>, body: string): T {
  const parsed = v.safeParse(v.pipe(replyTextSchema, schema), body, { abortEarly: true });
  if (!parsed.success) throw noAnswer('malformed');
  return parsed.output;
}

type Upload<Data> = { data: Data; photos: Blob[] };

/** Exactly what the route takes. */
type Request<R extends Route> = (R['path'] extends `${string}:id${string}` ? { id: string } : unknown) &
  (R extends { auth: true } ? { token: string } : unknown) &
  (R extends { body: unknown } ? { body: InputOf<R, 'body'> } : unknown) &
  (R['upload'] extends v.GenericSchema ? { upload: Upload<InputOf<R, 'upload'>> } : unknown);

type AnyRequest = { id?: string; token?: string; body?: unknown; upload?: Upload<unknown> };
type JsonRoute = Route & { reply: v.GenericSchema };

function toFormData({ data, photos }: Upload<unknown>): FormData {
  const form = new FormData();
  form.append(DATA_PART, JSON.stringify(data));
  for (const photo of photos) form.append(PHOTO_PART, photo);
  return form;
}

/** Calls one of the contract's routes. Resolves to its validated reply, or rejects with a `BackendError`. */
export function askBackend<R extends JsonRoute>(
  route: R,
  request: Request<R>,
  cancel?: AbortSignal,
): Promise<OutputOf<R, 'reply'>> {
  const { id = '', token, body, upload } = request as AnyRequest;
  const init: RequestInit = {
    method: route.method,
    cache: 'no-store',
    credentials: 'omit',
    headers: {
      ...deviceAccess.headers,
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
    },
    body: upload ? toFormData(upload) : JSON.stringify(body),
  };
  const cutOff = (): never => {
    throw noAnswer('unreachable');
  };
  return withDeadline(
    upload?.photos.length ? UPLOAD_LIMIT_MS : REQUEST_LIMIT_MS,
    () => noAnswer(cancel?.aborted ? 'canceled' : 'timeout'),
    async (signal) => {
      const response = await fetch(BACKEND_URL + pathTo(route, id), { ...init, signal }).catch(cutOff);
      const text = await response.text().catch(cutOff);
      if (response.ok) return read(route.reply, text);
      const { error } = read(errorReplySchema, text);
      throw new BackendError(error.code, error.message, error.fields);
    },
    cancel,
  );
}
