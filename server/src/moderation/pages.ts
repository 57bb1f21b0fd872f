import { CODE_DIGITS } from '@paddling/contract';

import { html, type Html } from '../http/html';
import { MODERATION } from './paths';
import { QUEUE_PAGE_SIZE, type FlaggedPost } from './queue';

const hiddenField = (name: string, value: string): Html =>
  html`<input type="hidden" name="${name}" value="${value}" />`;
const problemLine = (problem?: string): Html | string =>
  problem ? html`<p class="danger" role="alert">${problem}</p>` : '';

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
    <p>If ${email} is a moderator, a code is on its way.</p>
    ${problemLine(problem)}
    <form method="post" action="${MODERATION.signIn.path}">
      ${hiddenField('email', email)}
      <label for="code">${CODE_DIGITS}-digit code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
      <button>Sign in</button>
    </form>
    <p><a href="${MODERATION.queue.path}">Ask for a new code</a></p>
  </section>`;
}

export function problemPage(problem: string): Html {
  return html`<section>
    ${problemLine(problem)}
    <p><a href="${MODERATION.queue.path}">Back to the queue</a></p>
  </section>`;
}

function photo(id: string, index: number): Html {
  const path = MODERATION.photo.path.replace(':id', id);
  return html`<a href="${path}"><img src="${path}" alt="Photo ${index + 1}" loading="lazy" /></a>`;
}

function card(entry: FlaggedPost, formToken: string): Html {
  const { kind, ownerEmail, reasons } = entry;
  return html`<section>
    <h2>${kind === 'hazard' ? 'Hazard' : 'Launch'}: ${entry.title}</h2>
    <p><strong>${entry.hidden ? 'Hidden' : 'Still visible'}</strong> · Flags: ${reasons.join(', ') || 'withdrawn'}</p>
    <p class="written">${entry.text}</p>
    ${entry.photoIds.map(photo)}
    <p class="muted">
      ${entry.lat.toFixed(5)}, ${entry.lon.toFixed(5)} · ${ownerEmail ?? '© OpenStreetMap contributors'}
    </p>
    <form method="post" action="${MODERATION.decide.path}">
      ${hiddenField('formToken', formToken)} ${hiddenField('kind', kind)} ${hiddenField('id', entry.id)}
      <button name="verdict" value="restore">${entry.hidden ? 'Restore' : 'Keep'}</button>
      <button name="verdict" value="remove" class="danger">Remove</button>
      ${ownerEmail ? html`<button name="verdict" value="ban" class="danger">Remove and ban</button>` : ''}
    </form>
  </section>`;
}

export function queuePage(queue: { entries: FlaggedPost[]; more: boolean }, formToken: string): Html {
  const summary =
    queue.entries.length === 0
      ? 'Nothing is flagged.'
      : 'Flagged posts, hazards first. Removing deletes a post and its photos for good.';
  return html`<p class="muted">${summary}</p>
    ${queue.entries.map((entry) => card(entry, formToken))}
    ${queue.more ? html`<p>More are waiting behind these ${QUEUE_PAGE_SIZE}.</p>` : ''}
    <form method="post" action="${MODERATION.signOut.path}">
      ${hiddenField('formToken', formToken)}
      <button>Sign out</button>
    </form>`;
}
