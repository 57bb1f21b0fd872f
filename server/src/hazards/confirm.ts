import { HAZARD_MOVE_MAX_MI, type ConfirmReply, type HazardForm } from '@paddling/contract';
import { and, eq, lte, not } from 'drizzle-orm';

import { hashMailbox, isSamePerson } from '../account/identity';
import type { User } from '../account/sessions';
import type { Context } from '../context';
import { withWriteLock } from '../db/locks';
import { milesBetween } from '../db/nearby';
import type { Db } from '../db/open';
import { hazards, recentConfirmations, users } from '../db/schema';
import { notFound } from '../failures';
import { refuseIfBanned } from '../posts/allowance';
import { before, DAY_MS } from '../time';
import { readHazard } from './read';

type StoredHazard = typeof hazards.$inferSelect;

const olderThanADay = (now: Date) => lte(recentConfirmations.createdAt, before(now, DAY_MS));

/** Counts one more, and notes where the hazard lay if this is the first. */
function withOneMore({ confirmations, lat, lon }: StoredHazard, now: Date): Partial<StoredHazard> {
  const place = confirmations === 0 && { confirmedLat: lat, confirmedLon: lon };
  return { confirmations: confirmations + 1, countedAt: now, ...place };
}

/** "Still there" puts off expiry, once a day for each person. It adds to the count unless it is the owner's. */
export function confirmHazard(
  context: Context,
  user: User,
  hazardId: string,
  deviceId?: string,
): Promise<ConfirmReply> {
  const { db, hash } = context;
  // With no device ID in the request, use the account's last known device.
  const deviceHash = deviceId === undefined ? user.deviceHash : hash('device', deviceId);
  const actor = { userId: user.id, mailboxHash: hashMailbox(hash, user.email), deviceHash };

  return withWriteLock(db, async (tx) => {
    const now = context.now();
    await refuseIfBanned(tx, actor);
    const [found] = await tx
      .select({ hazard: hazards, ownerEmail: users.email })
      .from(hazards)
      .innerJoin(users, eq(users.id, hazards.ownerId))
      .where(and(eq(hazards.id, hazardId), not(hazards.hidden)));
    if (!found) throw notFound();
    const { hazard, ownerEmail } = found;

    const today = await tx
      .select()
      .from(recentConfirmations)
      .where(and(eq(recentConfirmations.hazardId, hazardId), not(olderThanADay(now))));
    const counted = !today.some((earlier) => isSamePerson(earlier, actor));
    if (counted) {
      const isOwner = isSamePerson(actor, {
        mailboxHash: hashMailbox(hash, ownerEmail),
        deviceHash: hazard.deviceHash,
      });
      await tx.insert(recentConfirmations).values({ hazardId, ...actor, createdAt: now });
      await tx
        .update(hazards)
        .set({ confirmedAt: now, ...(!isOwner && withOneMore(hazard, now)) })
        .where(eq(hazards.id, hazardId));
    }
    return { hazard: await readHazard(tx, hazardId, now), counted };
  });
}

/**
 * People confirmed one kind of hazard at one place, so an edit that changes either clears the count. A move is measured
 * from where the count began, so that several small ones add up.
 */
export async function clearOutdatedConfirmations(tx: Db, stored: StoredHazard, edited: HazardForm): Promise<void> {
  const confirmedPlace = { lat: stored.confirmedLat ?? stored.lat, lon: stored.confirmedLon ?? stored.lon };
  if (edited.type === stored.type && milesBetween(confirmedPlace, edited) <= HAZARD_MOVE_MAX_MI) return;
  await tx
    .update(hazards)
    .set({ confirmations: 0, confirmedLat: null, confirmedLon: null })
    .where(eq(hazards.id, stored.id));
  await tx.delete(recentConfirmations).where(eq(recentConfirmations.hazardId, stored.id));
}

export async function deleteOldConfirmations({ db, now }: Context): Promise<void> {
  await db.delete(recentConfirmations).where(olderThanADay(now()));
}
