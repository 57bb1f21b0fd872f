import { emailSchema, idSchema } from '@paddling/contract';
import * as v from 'valibot';

export const MODERATION_ROOT = '/moderation';

/** The page that asks "are you sure?" posts the same form again, with this field added. */
const confirmed = v.optional(v.literal('yes'));

const decisionSchema = v.object({
  kind: v.picklist(['launch', 'hazard']),
  id: idSchema,
  verdict: v.picklist(['restore', 'remove', 'ban']),
  /** The version of the post that the moderator was shown. */
  version: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number))),
  confirmed,
});
export type Decision = v.InferOutput<typeof decisionSchema>;

const liftBanSchema = v.object({ id: idSchema, confirmed });

export const MODERATION = {
  queue: { method: 'GET', path: MODERATION_ROOT },
  photo: { method: 'GET', path: `${MODERATION_ROOT}/photos/:id.jpg` },
  requestCode: { method: 'POST', path: `${MODERATION_ROOT}/code`, body: v.object({ email: emailSchema }) },
  signIn: {
    method: 'POST',
    path: `${MODERATION_ROOT}/sign-in`,
    body: v.object({ email: emailSchema, code: v.string() }),
  },
  signOut: { method: 'POST', path: `${MODERATION_ROOT}/sign-out` },
  decide: { method: 'POST', path: `${MODERATION_ROOT}/decisions`, body: decisionSchema },
  bans: { method: 'GET', path: `${MODERATION_ROOT}/bans` },
  liftBan: { method: 'POST', path: `${MODERATION_ROOT}/bans/lift`, body: liftBanSchema },
} as const;
