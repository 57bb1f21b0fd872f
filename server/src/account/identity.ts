// Limits and bans follow a person, who is known by their mailbox and their device, rather than an account.
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { withWriteLock } from '../db/locks';
import { bans, flags, recentActions, recentConfirmations, users } from '../db/schema';
import type { Hash } from '../hashing';

export type Person = { mailboxHash: string | null; deviceHash: string | null };

/** The person behind a request. */
export type Actor = { userId: string; mailboxHash: string; deviceHash: string };

const PERSON_TABLES = [bans, flags, recentActions, recentConfirmations];

/** Providers that deliver one name at several domains to one mailbox, and the characters that they ignore in it. */
const PROVIDERS: { domains: string[]; ignored?: RegExp }[] = [
  { domains: ['gmail.com', 'googlemail.com'], ignored: /\./g },
  { domains: ['icloud.com', 'me.com', 'mac.com'] },
  { domains: ['proton.me', 'protonmail.com', 'protonmail.ch', 'pm.me'], ignored: /[._-]/g },
  { domains: ['yandex.com', 'yandex.ru', 'ya.ru', 'yandex.by', 'yandex.kz'] },
];
// Fastmail delivers anything@pat.fastmail.com to pat@fastmail.com.
const FASTMAIL_SUBDOMAIN = /^.*@([^.]+)\.(fastmail\.(?:com|fm))$/;

const withoutTag = (email: string): string => email.replace(/\+[^@]*@/, '@');

/** Every spelling of an address that is known to reach its mailbox, without any `+tag`. The standard one is first. */
function spellingsOf(email: string): string[] {
  const [name = '', domain = ''] = withoutTag(email).replace(FASTMAIL_SUBDOMAIN, '$1@$2').split('@');
  const { domains = [domain], ignored } = PROVIDERS.find((provider) => provider.domains.includes(domain)) ?? {};
  const names = [ignored ? name.replace(ignored, '') : name, name];
  return [...new Set([...names.flatMap((each) => domains.map((at) => `${each}@${at}`)), withoutTag(email)])];
}

export function hashMailbox(hash: Hash, email: string): string {
  return hash('mailbox', spellingsOf(email)[0] ?? email);
}

export function actorOf(hash: Hash, user: { id: string; email: string }, deviceId: string): Actor {
  return { userId: user.id, mailboxHash: hashMailbox(hash, user.email), deviceHash: hash('device', deviceId) };
}

export function isSamePerson(one: Person, other: Person): boolean {
  return (['mailboxHash', 'deviceHash'] as const).some((key) => one[key] !== null && one[key] === other[key]);
}

/**
 * An earlier version may have stored a ban or a flag under another spelling of a mailbox. A hash cannot be reversed, so
 * such rows are brought up to date when the address is known: at start, or for a deleted account at its next sign-in.
 */
export async function mergeMailboxAliases({ db, hash }: Context, emails: string[]): Promise<void> {
  const renames = emails.flatMap((email) =>
    spellingsOf(email)
      .slice(1)
      .map((alias) => [hash('mailbox', alias), hashMailbox(hash, email)]),
  );
  if (renames.length === 0) return;
  const json = JSON.stringify(Object.fromEntries(renames));
  await withWriteLock(db, async (tx) => {
    for (const table of PERSON_TABLES) {
      await tx.execute(sql`update ${table} set mailbox_hash = renamed.value
        from json_each_text(${json}::text::json) renamed where mailbox_hash = renamed.key`);
    }
  });
}

/** Gives a mailbox hash to the rows of version 0.1.0, which stored none. */
async function fillMailboxHashes({ db, hash }: Context): Promise<void> {
  for (const table of PERSON_TABLES) {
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

/** Run before serving requests. A migration cannot do this, because hashing needs the secret. */
export async function upgradeMailboxHashes(context: Context): Promise<void> {
  await withWriteLock(context.db, (tx) => fillMailboxHashes({ ...context, db: tx }));
  const accounts = await context.db.select({ email: users.email }).from(users);
  await mergeMailboxAliases(
    context,
    accounts.map(({ email }) => email),
  );
}
