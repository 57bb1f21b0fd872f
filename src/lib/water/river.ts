import * as v from 'valibot';

import { instrumentFields } from '../loading/measurements';

/** A stream gauge's newest height, compared with its own past week. */
export const riverSchema = v.object({
  ...instrumentFields,
  name: v.string(),
  time: v.number(),
  /** How far the river is up, or null unless that is enough for a caution. */
  upFt: v.nullable(v.number()),
  /** Null without a reading from an hour before. */
  trend: v.nullable(v.picklist(['rising', 'falling', 'steady'])),
});
export type River = v.InferOutput<typeof riverSchema>;
