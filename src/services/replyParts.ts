import * as v from 'valibot';

import { SourceError } from './http';

/** A number sent as text. `Number` alone would read an empty one as zero. */
export const decimalText = v.pipe(v.string(), v.trim(), v.regex(/^[+-]?(\d+(\.\d*)?|\.\d+)$/), v.transform(Number));

export const latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

/** The rows that `schema` can read. A stray bad one is dropped, but a reply of mostly bad ones is malformed. */
export function readRows<T>(schema: v.GenericSchema<unknown, T>, rows: unknown[]): T[] {
  const readable = rows.flatMap((row) => {
    const parsed = v.safeParse(schema, row, { abortEarly: true });
    return parsed.success ? [parsed.output] : [];
  });
  if (readable.length < rows.length / 2) throw new SourceError('malformed');
  return readable;
}
