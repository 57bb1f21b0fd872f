import * as v from 'valibot';

import { codeSchema, emailSchema, idSchema } from './fields';
import { hazardSchema } from './hazards';
import { launchSchema } from './launches';

/** The email step of the Sign-in form. */
export const codeRequestSchema = v.object({ email: emailSchema });
export type CodeRequest = v.InferOutput<typeof codeRequestSchema>;

/** The code step of the Sign-in form. */
export const signInRequestSchema = v.object({
  email: emailSchema,
  code: codeSchema,
  /** A secret UUID. Sending it again lets a used code work again, in case the reply was lost. */
  idempotencyKey: v.optional(idSchema),
});
export type SignInRequest = v.InferOutput<typeof signInRequestSchema>;

export const sessionSchema = v.object({ token: v.string(), email: v.string() });
export type Session = v.InferOutput<typeof sessionSchema>;

/** All that the user owns, newest first, hidden and expired posts included. No other reply says who owns a post. */
export const contributionsSchema = v.object({ launches: v.array(launchSchema), hazards: v.array(hazardSchema) });
export type Contributions = v.InferOutput<typeof contributionsSchema>;
