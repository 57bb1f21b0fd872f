import * as v from 'valibot';

import { SourceError } from './http';

/** A number sent as text. `Number` alone would read an empty one as zero. */
export const decimalText = v.pipe(v.string(), v.trim(), v.regex(/^[+-]?(\d+(\.\d*)?|\.\d+)$/), v.transform(Number));

/** The rows that `schema` can read. */
export function readable<T>(schema: v.GenericSchema<unknown, T>, rows: unknown[]): T[] {
  return rows.flatMap((row) => {
    const parsed = v.safeParse(schema, row, { abortEarly: true });
    return parsed.success ? [parsed.output] : [];
  });
}

/** As `readable`, but a reply of mostly bad rows is malformed. */
export function readRows<T>(schema: v.GenericSchema<unknown, T>, rows: unknown[]): T[] {
  const read = readable(schema, rows);
  if (read.length < rows.length / 2) throw new SourceError('malformed');
  return read;
}
