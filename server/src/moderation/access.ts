import { randomInt } from 'node:crypto';

import { and, eq, gt, lte } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { badCode } from '../account/codes';
import { sendCodeMail } from '../account/mail';
import { findUser, openSession } from '../account/sessions';
import type { Context } from '../context';
import { withWriteLock } from '../db/locks';
import { moderatorCodes } from '../db/schema';
import { Refusal, signedOut } from '../failures';
import { after, MINUTE_MS } from '../time';

export const SESSION_COOKIE = 'moderation';

const CODE_DIGITS = 20;
const CODE_LIFE_MINUTES = 60;
const UNUSED_CODES_MAX = 5;

type Moderator = { token: string; formToken: string };

const crossSite = (): Refusal => new Refusal('forbidden', 'That request did not come from this page.');

function isModerator({ settings }: Context, email: string): boolean {
  return settings.moderatorEmails.includes(email);
}

/**
 * Anyone can ask for a moderator's code, so nothing that a stranger does may lock the moderator out. A code is too long
 * to guess, so wrong guesses are not counted. A new code does not replace the last, and mail stops only while several
 * that still work are in the mailbox.
 */
export async function mailModeratorCode(context: Context, email: string): Promise<void> {
  if (!isModerator(context, email)) return;
  const { db, hash, now } = context;
  const code = Array.from({ length: CODE_DIGITS }, () => randomInt(10)).join('');
  const [emailHash, codeHash] = [hash('email', email), hash('code', `${email} ${code}`)];
  const isStored = await withWriteLock(db, async (tx) => {
    const unused = and(eq(moderatorCodes.emailHash, emailHash), gt(moderatorCodes.expiresAt, now()));
    if ((await tx.$count(moderatorCodes, unused)) >= UNUSED_CODES_MAX) return false;
    await tx
      .insert(moderatorCodes)
      .values({ codeHash, emailHash, expiresAt: after(now(), CODE_LIFE_MINUTES * MINUTE_MS) });
    return true;
  });
  if (!isStored) return;
  try {
    await sendCodeMail(context, { to: email, purpose: 'moderation', code, lifeMinutes: CODE_LIFE_MINUTES });
  } catch (error) {
    await db.delete(moderatorCodes).where(eq(moderatorCodes.codeHash, codeHash));
    throw error;
  }
}

/** Uses up the code, and returns a session token. */
export async function signInModerator(context: Context, email: string, typedCode: string): Promise<string> {
  const { db, hash, now } = context;
  const codeHash = hash('code', `${email} ${typedCode.replace(/\D/g, '')}`);
  const used = await db
    .delete(moderatorCodes)
    .where(and(eq(moderatorCodes.codeHash, codeHash), gt(moderatorCodes.expiresAt, now())))
    .returning();
  if (used.length === 0) throw badCode();
  return openSession(context, email, 'moderation');
}

export async function deleteOldModeratorCodes({ db, now }: Context): Promise<void> {
  await db.delete(moderatorCodes).where(lte(moderatorCodes.expiresAt, now()));
}

/** The list is checked on every request, so taking an email out of the settings ends its access. */
export async function findModerator(context: Context, request: FastifyRequest): Promise<Moderator | undefined> {
  const token = request.cookies[SESSION_COOKIE];
  const user = token && (await findUser(context, token, 'moderation'));
  return user && isModerator(context, user.email) ? { token, formToken: context.hash('form', token) } : undefined;
}

/** A form that changes something must also carry the token that only our own page can know. */
export async function requireModerator(context: Context, request: FastifyRequest): Promise<Moderator> {
  const moderator = await findModerator(context, request);
  if (!moderator) throw signedOut();
  const signedForm = v.object({ formToken: v.literal(moderator.formToken) });
  if (request.method === 'POST' && !v.is(signedForm, request.body)) throw crossSite();
  return moderator;
}

/** Covers the sign-in forms too, which have no token yet. Browsers send Sec-Fetch-Site only over HTTPS or locally. */
export async function refuseCrossSitePosts(request: FastifyRequest): Promise<void> {
  if (request.method !== 'POST') return;
  const { origin, 'sec-fetch-site': site } = request.headers;
  const ours = site ? site === 'same-origin' : !origin || origin.replace(/^https?:\/\//, '') === request.host;
  if (!ours) throw crossSite();
}
