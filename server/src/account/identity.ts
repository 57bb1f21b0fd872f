// Limits and bans follow a person, who is known by their mailbox and their device, rather than an account.
import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../context';
import { bans, flags, recentActions, recentConfirmations, users } from '../db/schema';
import type { Hash } from '../hashing';

export type Person = { mailboxHash: string | null; deviceHash: string | null };

/** The person behind a request. */
export type Actor = { userId: string; mailboxHash: string; deviceHash: string };

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** One spelling for all the addresses that reach a mailbox: without a `+tag`, and at Gmail without dots. */
function mailboxOf(email: string): string {
  const [name = '', domain = ''] = email.replace(/\+[^@]*@/, '@').split('@');
  return GMAIL_DOMAINS.includes(domain) ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}

export function hashMailbox(hash: Hash, email: string): string {
  return hash('mailbox', mailboxOf(email));
}

export function actorOf(hash: Hash, user: { id: string; email: string }, deviceId: string): Actor {
  return { userId: user.id, mailboxHash: hashMailbox(hash, user.email), deviceHash: hash('device', deviceId) };
}

export function isSamePerson(one: Person, other: Person): boolean {
  return (['mailboxHash', 'deviceHash'] as const).some((key) => one[key] !== null && one[key] === other[key]);
}

/** Completes the rows that were stored before mailboxes were. Run it before serving requests. */
export async function fillMailboxHashes({ db, hash }: Context): Promise<void> {
  for (const table of [bans, flags, recentActions, recentConfirmations]) {
    const accounts = await db
      .selectDistinct({ id: users.id, email: users.email })
      .from(table)
      .innerJoin(users, eq(users.id, table.userId))
      .where(isNull(table.mailboxHash));
    for (const { id, email } of accounts) {
      await db
        .update(table)
        .set({ mailboxHash: hashMailbox(hash, email) })
        .where(and(eq(table.userId, id), isNull(table.mailboxHash)));
    }
  }
}
