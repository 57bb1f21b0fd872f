import { randomInt } from 'node:crypto';

import { CODE_DIGITS, CODE_LIFE_MINUTES, type SignInRequest } from '@paddling/contract';
import { and, eq, gt, isNotNull, lt, lte, or, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { signInCodes } from '../db/schema';
import { Refusal } from '../failures';
import { after, before, HOUR_MS, MINUTE_MS } from '../time';

const GUESSES_PER_CODE = 5;
const MAILS_PER_HOUR = 5;

/** Stores the code, in one statement so that parallel requests cannot pass the hour's limit. */
async function storeCode({ db, hash, now }: Context, email: string, code: string): Promise<void> {
  const time = now();
  const emailHash = hash('email', email);
  const fresh = {
    codeHash: hash('code', `${email} ${code}`),
    guesses: 0,
    expiresAt: after(time, CODE_LIFE_MINUTES * MINUTE_MS),
  };
  const hourIsOver = lte(signInCodes.firstMailAt, before(time, HOUR_MS));
  const stored = await db
    .insert(signInCodes)
    .values({ ...fresh, emailHash, mails: 1, firstMailAt: time })
    .onConflictDoUpdate({
      target: signInCodes.emailHash,
      set: {
        ...fresh,
        mails: sql`case when ${hourIsOver} then 1 else ${signInCodes.mails} + 1 end`,
        firstMailAt: sql`case when ${hourIsOver} then excluded.first_mail_at else ${signInCodes.firstMailAt} end`,
      },
      setWhere: or(hourIsOver, lt(signInCodes.mails, MAILS_PER_HOUR)),
    })
    .returning();
  if (stored.length > 0) return;

  const [row] = await db.select().from(signInCodes).where(eq(signInCodes.emailHash, emailHash));
  const retryAfterMs = after(row?.firstMailAt ?? time, HOUR_MS).getTime() - time.getTime();
  const message = `Too many codes were sent to this address. Try again in ${Math.ceil(retryAfterMs / MINUTE_MS)} min.`;
  throw new Refusal('rate_limited', message, { retryAfterMs });
}

export async function mailCode(context: Context, email: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await storeCode(context, email, code);
  try {
    await context.sendMail({
      to: email,
      subject: 'Your Paddling Conditions sign-in code',
      text: `Your code is ${code}\n\nIt works once, for ${CODE_LIFE_MINUTES} minutes.\nIf you did not ask for it, ignore this email.\n`,
    });
  } catch (error) {
    context.log.error({ err: error }, 'mail failed');
    throw new Refusal('mail_failed', 'The code could not be sent. Check the address and try again.');
  }
}

/** Counts the guess and uses up a right code in one statement, so parallel guesses gain nothing. */
export async function redeemCode({ db, hash, now }: Context, { email, code }: SignInRequest): Promise<void> {
  const [row] = await db
    .update(signInCodes)
    .set({
      guesses: sql`${signInCodes.guesses} + 1`,
      codeHash: sql`nullif(${signInCodes.codeHash}, ${hash('code', `${email} ${code}`)})`,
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
  if (row?.codeHash === null) return;

  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  throw new Refusal('bad_code', message, { fields: { code: message } });
}

export async function deleteOldCodes({ db, now }: Context): Promise<void> {
  await db
    .delete(signInCodes)
    .where(and(lte(signInCodes.expiresAt, now()), lte(signInCodes.firstMailAt, before(now(), HOUR_MS))));
}
