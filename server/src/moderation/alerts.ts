import { inArray, lte } from 'drizzle-orm';

import type { Context } from '../context';
import { hazards } from '../db/schema';
import { after, MINUTE_MS } from '../time';
import { MODERATION_ROOT } from './paths';

const RETRY_MS = 2 * MINUTE_MS;

async function sendAlerts({ db, now, sendMail, settings }: Context): Promise<void> {
  // Postponing the due time first keeps other instances from sending the same mail, and leaves it due if this fails.
  const due = await db
    .update(hazards)
    .set({ alertDueAt: after(now(), RETRY_MS) })
    .where(lte(hazards.alertDueAt, now()))
    .returning({ id: hazards.id, type: hazards.type, hidden: hazards.hidden });
  if (due.length === 0) return;

  const types = due.filter(({ hidden }) => hidden).map(({ type }) => type);
  if (types.length > 0 && settings.moderatorEmails.length > 0) {
    const subject = `Paddling Conditions: ${types.length === 1 ? 'a hazard was' : `${types.length} hazards were`} hidden`;
    const text = [
      `Hidden by flags: ${types.join(', ')}.`,
      'Paddlers get no warning until a moderator reviews this.',
      `Sign in at ${MODERATION_ROOT} on the server.`,
    ].join('\n');
    const mails = settings.moderatorEmails.map((to) => sendMail({ to, subject, text }));
    await Promise.allSettled(mails);
    // Reaching one moderator is enough. Otherwise one dead address would make the mail to the others repeat forever.
    await Promise.any(mails);
  }
  await db
    .update(hazards)
    .set({ alertDueAt: null })
    .where(
      inArray(
        hazards.id,
        due.map(({ id }) => id),
      ),
    );
}

/** Mails the moderators about hazards that flags have hidden. Never rejects: housekeeping tries again. */
export async function alertModerators(context: Context): Promise<void> {
  await sendAlerts(context).catch((error: unknown) => context.log.error({ err: error }, 'moderator alert failed'));
}
