import { idSchema } from '@paddling/contract';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { notFound, Refusal } from '../failures';

export function parseInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortPipeEarly: true, message: 'This is missing or of the wrong type.' });
  if (result.success) return result.output;

  const fields: Record<string, string> = {};
  for (const issue of result.issues) fields[String(issue.path?.[0].key ?? 'body')] ??= issue.message;
  throw new Refusal('invalid', result.issues[0].message, { fields });
}

const paramsSchema = v.object({ id: v.pipe(idSchema, v.toLowerCase()) });

export function idInPath(request: FastifyRequest): string {
  const result = v.safeParse(paramsSchema, request.params);
  if (!result.success) throw notFound();
  return result.output.id;
}
