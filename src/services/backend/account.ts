import { type CodeRequest, type Contributions, ROUTES, type Session, type SignInRequest } from '@paddling/contract';
import { randomUUID } from 'expo-crypto';

import { t } from '../../i18n';
import { askBackend, BackendError, explain, failedWith, mayHaveWorked } from './request';

export function requestCode(body: CodeRequest): Promise<void> {
  return askBackend(ROUTES.requestCode, { body });
}

/** Kept until a sign-in succeeds, so that the same code works again after a lost reply. */
let signInKey: string | undefined;

export async function openSession({ email, code }: SignInRequest): Promise<Session> {
  signInKey ??= randomUUID();
  const session = await askBackend(ROUTES.signIn, { body: { email, code, idempotencyKey: signInKey } });
  signInKey = undefined;
  return session;
}

export function closeSession(token: string): Promise<void> {
  return askBackend(ROUTES.signOut, { token });
}

export function loadContributions(token: string): Promise<Contributions> {
  return askBackend(ROUTES.contributions, { token });
}

/** The token of a deletion that was sent and not answered. */
let unansweredDeletion: string | undefined;

/** After an unanswered deletion, the server's refusal of that token shows that the deletion went through. */
export function provesAccountDeleted(token: string, error: unknown): boolean {
  return token === unansweredDeletion && failedWith(error, 'signed_out');
}

export async function deleteAccount(token: string): Promise<void> {
  // Checks that the token still works. Otherwise a session that had merely ended could pass for a deleted account.
  if (token !== unansweredDeletion) await loadContributions(token);
  try {
    await askBackend(ROUTES.deleteAccount, { token });
  } catch (error) {
    if (provesAccountDeleted(token, error)) return;
    if (!mayHaveWorked(error)) throw error;
    unansweredDeletion = token;
    const probe = await loadContributions(token).catch((refusal: unknown) => refusal);
    if (provesAccountDeleted(token, probe)) return;
    throw new BackendError('unreachable', t('account.maybeDeleted', { reason: explain(error) }));
  }
}
