import * as v from 'valibot';

/** Every error code, with its HTTP status. Installed apps cannot read a reply whose code is new to them. */
export const ERROR_STATUS = {
  /** The body breaks a schema. `fields` says where. */
  invalid: 400,
  /** The code is wrong, used, expired or has had too many guesses. Not 401, which always means "sign in again". */
  bad_code: 400,
  /** The token is missing, expired or revoked. Forget it. */
  signed_out: 401,
  forbidden: 403,
  /** The account or the device is banned. */
  banned: 403,
  /** There is no such post, or it is hidden. */
  not_found: 404,
  /** The post has changed since the version that the save was made from. */
  conflict: 409,
  too_large: 413,
  /** A photo is not a readable JPEG, PNG or WebP. */
  bad_photo: 415,
  /** POSTS_PER_DAY is used up, by this mailbox or on this device. */
  post_limit: 429,
  /** FLAGS_PER_DAY is used up. */
  flag_limit: 429,
  rate_limited: 429,
  server_error: 500,
  /** The mail server did not take the code. */
  mail_failed: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;
const ERROR_CODES = Object.keys(ERROR_STATUS) as ErrorCode[];

/** The body of every API reply that is not 2xx. */
export const errorReplySchema = v.object({
  error: v.object({
    code: v.picklist(ERROR_CODES),
    /** A sentence fit to show to the user. */
    message: v.string(),
    /** The first message for each bad field, by its name in the request. Photos are under `photos`. */
    fields: v.optional(v.record(v.string(), v.string())),
    /** Set on every 429. */
    retryAfterSeconds: v.optional(v.number()),
  }),
});
export type ErrorReply = v.InferOutput<typeof errorReplySchema>;
