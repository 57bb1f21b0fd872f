import { randomBytes } from 'node:crypto';

import { and, eq, getTableColumns, gt, lte } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { sessions, users } from '../db/schema';
import { signedOut } from '../failures';
import { after, DAY_MS, HOUR_MS } from '../time';

export type User = typeof users.$inferSelect;
type Scope = typeof sessions.$inferSelect.scope;

export const APP_SESSION_DAYS = 180;
const SESSION_LIFE_MS: Record<Scope, number> = { app: APP_SESSION_DAYS * DAY_MS, moderation: 12 * HOUR_MS };

/** Returns a session token for an address that has been proved with a code, making the account if it is new. */
export async function openSession({ db, hash, now }: Context, email: string, scope: Scope): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email, createdAt: now() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    if (!user) throw new Error('The upsert returned no user');
    const expiresAt = after(now(), SESSION_LIFE_MS[scope]);
    await tx.insert(sessions).values({ tokenHash: hash('session', token), userId: user.id, scope, expiresAt });
  });
  return token;
}

export async function signOut({ db, hash }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hash('session', token)));
}

export async function findUser({ db, hash, now }: Context, token: string, scope: Scope): Promise<User | undefined> {
  const [user] = await db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(eq(sessions.tokenHash, hash('session', token)), eq(sessions.scope, scope), gt(sessions.expiresAt, now())),
    );
  return user;
}

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signedOut();
  return token;
}

export async function requireUser(context: Context, request: FastifyRequest): Promise<User> {
  const user = await findUser(context, bearerToken(request), 'app');
  if (!user) throw signedOut();
  return user;
}

export async function deleteOldSessions({ db, now }: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now()));
}
