import { randomInt } from 'node:crypto';

import { CODE_DIGITS, CODE_LIFE_MINUTES, type SignInRequest } from '@paddling/contract';
import { and, eq, gt, isNotNull, lt, lte, or, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { signInCodes } from '../db/schema';
import { Refusal } from '../failures';
import { after, before, HOUR_MS, MINUTE_MS } from '../time';
import { sendCodeMail } from './mail';

const GUESSES_PER_CODE = 5;
const MAILS_PER_HOUR = 5;

/** Counts a mail against the hourly limit, in one statement so that parallel requests cannot pass the limit. */
async function reserveMail({ db, now }: Context, emailHash: string): Promise<void> {
  const time = now();
  const hourIsOver = lte(signInCodes.firstMailAt, before(time, HOUR_MS));
  const stored = await db
    .insert(signInCodes)
    .values({ emailHash, guesses: 0, expiresAt: time, mails: 1, firstMailAt: time })
    .onConflictDoUpdate({
      target: signInCodes.emailHash,
      set: {
        mails: sql`case when ${hourIsOver} then 1 else ${signInCodes.mails} + 1 end`,
        firstMailAt: sql`case when ${hourIsOver} then excluded.first_mail_at else ${signInCodes.firstMailAt} end`,
      },
      setWhere: or(hourIsOver, lt(signInCodes.mails, MAILS_PER_HOUR)),
    })
    .returning();
  if (stored.length > 0) return;

  const [row] = await db.select().from(signInCodes).where(eq(signInCodes.emailHash, emailHash));
  const retryAfterMs = after(row?.firstMailAt ?? time, HOUR_MS).getTime() - time.getTime();
  const minutes = Math.ceil(retryAfterMs / MINUTE_MS);
  const message = `Too many codes were sent to this address. Enter the last one, or ask again in ${minutes} min.`;
  throw new Refusal('rate_limited', message, { retryAfterMs });
}

/** A mail that fails is not counted, and the last code still works. */
export async function mailCode(context: Context, email: string): Promise<void> {
  const { db, hash, now } = context;
  const emailHash = hash('email', email);
  const ownRow = eq(signInCodes.emailHash, emailHash);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await reserveMail(context, emailHash);
  try {
    await sendCodeMail(context, { to: email, purpose: 'sign-in', code, lifeMinutes: CODE_LIFE_MINUTES });
  } catch (error) {
    await db
      .update(signInCodes)
      .set({ mails: sql`${signInCodes.mails} - 1` })
      .where(ownRow);
    throw error;
  }
  const expiresAt = after(now(), CODE_LIFE_MINUTES * MINUTE_MS);
  await db
    .update(signInCodes)
    .set({ codeHash: hash('code', `${email} ${code}`), guesses: 0, expiresAt })
    .where(ownRow);
}

export function badCode(): Refusal {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return new Refusal('bad_code', message, { fields: { code: message } });
}

/**
 * Counts a wrong guess or uses up a right code in one statement, so parallel guesses gain nothing. A used code still
 * works with the idempotency key that used it, in case the reply was lost.
 */
export async function redeemCode({ db, hash, now }: Context, request: SignInRequest): Promise<void> {
  const { email, code, idempotencyKey } = request;
  const unused = hash('code', `${email} ${code}`);
  const used = idempotencyKey === undefined ? null : hash('code', `${email} ${code} ${idempotencyKey}`);
  const isRight = sql`${signInCodes.codeHash} in (${unused}, ${used})`;
  const [row] = await db
    .update(signInCodes)
    .set({
      guesses: sql`${signInCodes.guesses} + case when ${isRight} then 0 else 1 end`,
      codeHash: sql`case when ${isRight} then ${used} else ${signInCodes.codeHash} end`,
    })
    .where(
      and(
        eq(signInCodes.emailHash, hash('email', email)),
        isNotNull(signInCodes.codeHash),
        gt(signInCodes.expiresAt, now()),
        lt(signInCodes.guesses, GUESSES_PER_CODE),
      ),
    )
    .returning();
  if (row?.codeHash !== used) throw badCode();
}

export async function deleteOldCodes({ db, now }: Context): Promise<void> {
  await db
    .delete(signInCodes)
    .where(and(lte(signInCodes.expiresAt, now()), lte(signInCodes.firstMailAt, before(now(), HOUR_MS))));
}
