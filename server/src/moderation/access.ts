import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { findUser } from '../account/sessions';
import type { Context } from '../context';
import { Refusal, signedOut } from '../failures';

export const SESSION_COOKIE = 'moderation';

type Moderator = { token: string; formToken: string };

const crossSite = (): Refusal => new Refusal('forbidden', 'That request did not come from this page.');

export function isModerator({ settings }: Context, email: string): boolean {
  return settings.moderatorEmails.includes(email);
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
