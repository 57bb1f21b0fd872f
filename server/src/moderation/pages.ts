import { OSM_CREDIT, pathTo, type FlagReason, type Route } from '@paddling/contract';

import { html, type Html } from '../http/html';
import type { Post } from '../posts/kinds';
import type { Ban } from './bans';
import { isUnreadRestore } from './decisions';
import { MODERATION, type Decision } from './paths';
import { QUEUE_PAGE_SIZE, type QueueEntry } from './queue';

/** What every signed-in page needs. `notice` says what the moderator's last action did. */
export type PageState = { formToken: string; notice?: string };

const REASONS: Record<FlagReason, string> = {
  inaccurate: 'Wrong details',
  gone: 'No longer there',
  spam: 'Spam or abuse',
  other: 'Something else',
};

const dateFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeStyle: 'short', timeZone: 'UTC' });
const dateText = (date: Date): string => `${dateFormat.format(date)} UTC`;
const counted = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;
const titleOf = (post: Post): string => ('type' in post ? `Hazard: ${post.type}` : `Launch: ${post.name}`);
const bannedName = ({ email }: Ban): string => email ?? 'a deleted account';

const link = (route: Route, label: string): Html => html`<a href="${route.path}">${label}</a>`;
const hiddenField = (name: string, value: string): Html =>
  html`<input type="hidden" name="${name}" value="${value}" />`;
const problemLine = (problem?: string): Html | string =>
  problem ? html`<p class="danger" role="alert">${problem}</p>` : '';
const noticeBox = ({ notice }: PageState): Html | string =>
  notice ? html`<section role="status"><strong>${notice}</strong></section>` : '';

function signedForm(route: Route, { formToken }: PageState, fields: Record<string, string>, buttons: Html): Html {
  return html`<form method="post" action="${route.path}">
    ${Object.entries({ formToken, ...fields }).map(([name, value]) => hiddenField(name, value))} ${buttons}
  </form>`;
}

export function emailPage(): Html {
  return html`<section>
    <h2>Sign in</h2>
    <form method="post" action="${MODERATION.requestCode.path}">
      <label for="email">Moderator's email</label>
      <input id="email" name="email" type="email" autocomplete="email" required />
      <button>Email me a code</button>
    </form>
  </section>`;
}

export function codePage(email: string, problem?: string): Html {
  return html`<section>
    <h2>Check your email</h2>
    <p>If ${email} is a moderator, a code is on its way. Any unused code from the last hour works too.</p>
    ${problemLine(problem)}
    <form method="post" action="${MODERATION.signIn.path}">
      ${hiddenField('email', email)}
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      <button>Sign in</button>
    </form>
    <p>${link(MODERATION.queue, 'Ask for a new code')}</p>
  </section>`;
}

export function problemPage(problem: string): Html {
  return html`<section>
    ${problemLine(problem)}
    <p>${link(MODERATION.queue, 'Back to the queue')}</p>
  </section>`;
}

function photo(id: string, index: number): Html {
  const path = pathTo(MODERATION.photo, id);
  return html`<a href="${path}"><img src="${path}" alt="Photo ${index + 1}" loading="lazy" /></a>`;
}

function confirmationsLine(post: Post): Html | string {
  if (!('confirmations' in post)) return '';
  const { confirmations, countedAt, confirmedAt } = post;
  const latest = confirmations > 0 && countedAt ? `, last ${dateText(countedAt)}` : '';
  const isRenewed = confirmedAt && confirmedAt.getTime() !== countedAt?.getTime();
  const renewal = isRenewed ? ` · Renewed by its author ${dateText(confirmedAt)}` : '';
  return html`<p>${counted(confirmations, 'confirmation')}${latest}${renewal}</p>`;
}

function flagLine({ reason, repeated, createdAt }: QueueEntry['flags'][number]): Html {
  const note = repeated ? ' · Reported again after a review' : '';
  return html`<li>${REASONS[reason]} · ${dateText(createdAt)}${note}</li>`;
}

function postCard({ post, ownerEmail, photoIds, flags }: QueueEntry, actions: Html | string = ''): Html {
  const edited = post.updatedAt > post.createdAt ? ` · Edited ${dateText(post.updatedAt)}` : '';
  return html`<section>
    <h2>${titleOf(post)}</h2>
    <p class="written">${'description' in post ? post.description : post.notes}</p>
    ${photoIds.map(photo)}
    <p class="muted">
      ${post.lat.toFixed(5)}, ${post.lon.toFixed(5)} · ${ownerEmail ?? OSM_CREDIT.text}<br />
      Posted ${dateText(post.createdAt)}${edited}
    </p>
    ${confirmationsLine(post)}
    <p><strong>${post.hidden ? 'Hidden' : 'Still visible'}</strong> · ${counted(flags.length, 'flag')}</p>
    <ul>
      ${flags.map(flagLine)}
    </ul>
    ${actions}
  </section>`;
}

function verdictForm({ kind, post, ownerEmail }: QueueEntry, state: PageState): Html {
  const buttons = html`<button name="verdict" value="restore">${post.hidden ? 'Restore' : 'Keep'}</button>
    <button name="verdict" value="remove" class="danger">Remove</button>
    ${ownerEmail ? html`<button name="verdict" value="ban" class="danger">Remove and ban</button>` : ''}`;
  return signedForm(MODERATION.decide, state, { kind, id: post.id, version: String(post.version) }, buttons);
}

export function queuePage({ entries, more }: { entries: QueueEntry[]; more: boolean }, state: PageState): Html {
  return html`${noticeBox(state)}
    <p class="muted">${entries.length === 0 ? 'Nothing is flagged.' : 'Flagged posts, hazards first.'}</p>
    ${entries.map((entry) => postCard(entry, verdictForm(entry, state)))}
    ${more ? html`<p>More are waiting behind these ${QUEUE_PAGE_SIZE}.</p>` : ''}
    <p>${link(MODERATION.bans, 'See bans')}</p>
    ${signedForm(MODERATION.signOut, state, {}, html`<button>Sign out</button>`)}`;
}

export function confirmRemovalPage(entry: QueueEntry, { kind, id, verdict }: Decision, state: PageState): Html {
  const author = verdict === 'ban' ? entry.ownerEmail : null;
  const button = html`<button class="danger">${author ? 'Yes, remove and ban' : 'Yes, remove'}</button>`;
  return html`<section>
      <h2>${author ? `Remove this ${kind} and ban ${author}?` : `Remove this ${kind}?`}</h2>
      <p>
        It is deleted with its photos. This cannot be undone.
        ${author ? 'The ban covers the author’s mailbox and devices, and can be lifted.' : ''}
      </p>
      ${signedForm(MODERATION.decide, state, { kind, id, verdict, confirmed: 'yes' }, button)}
      <p>${link(MODERATION.queue, 'Cancel')}</p>
    </section>
    ${postCard(entry)}`;
}

/** `entry` is the post as it stood before the decision, or undefined if it was already gone. */
export function decisionNotice(entry: QueueEntry | undefined, decision: Decision): string {
  const { verdict } = decision;
  if (!entry) return 'That post has already been removed, so nothing more was done.';
  const title = `“${titleOf(entry.post)}”`;
  if (isUnreadRestore(entry, decision))
    return `Nothing was done: ${title} has been edited since you loaded it. Read it again.`;
  if (verdict === 'restore') return `${entry.post.hidden ? 'Restored' : 'Kept'} ${title} and cleared its flags.`;
  return verdict === 'ban' && entry.ownerEmail
    ? `Removed ${title} and banned ${entry.ownerEmail}.`
    : `Removed ${title}.`;
}

const banLine = ({ createdAt, deviceHashes }: Ban): Html =>
  html`<p>Banned ${dateText(createdAt)} · ${counted(deviceHashes.length, 'device')}</p>`;

export function bansPage(bans: Ban[], state: PageState): Html {
  const card = (ban: Ban): Html =>
    html`<section>
      <h2>Ban on ${bannedName(ban)}</h2>
      ${banLine(ban)} ${signedForm(MODERATION.liftBan, state, { id: ban.id }, html`<button>Lift ban</button>`)}
    </section>`;
  return html`${noticeBox(state)}
    <p class="muted">${bans.length === 0 ? 'Nobody is banned.' : 'Bans, newest first.'}</p>
    ${bans.map(card)}
    <p>${link(MODERATION.queue, 'Back to the queue')}</p>`;
}

export function confirmLiftPage(ban: Ban, state: PageState): Html {
  return html`<section>
    <h2>Lift the ban on ${bannedName(ban)}?</h2>
    ${banLine(ban)}
    <p>They can post, flag and confirm again. Removed posts do not come back.</p>
    ${signedForm(MODERATION.liftBan, state, { id: ban.id, confirmed: 'yes' }, html`<button>Yes, lift the ban</button>`)}
    <p>${link(MODERATION.bans, 'Cancel')}</p>
  </section>`;
}

/** `ban` is undefined if it was already lifted. */
export function liftNotice(ban: Ban | undefined): string {
  return ban ? `Lifted the ban on ${bannedName(ban)}.` : 'That ban has already been lifted.';
}
