import { type Session, sessionSchema } from '@paddling/contract';
import { useEffect } from 'react';
import { create } from 'zustand';

import { t } from '../i18n';
import { provesAccountDeleted } from '../services/backend/account';
import { BackendError, failedWith } from '../services/backend/request';
import { secrets } from '../services/secrets';
import { storedJson } from '../services/storedValue';
import { reportFailure, reportReadFailure } from './failures';

const storedSession = storedJson(secrets, 'session.v1', sessionSchema);

/** Undefined until the keychain has been read. */
export const useSessionStore = create<{ session: Session | null | undefined }>(() => ({ session: undefined }));

async function readSession(): Promise<void> {
  if (useSessionStore.getState().session !== undefined) return;
  const stored = await storedSession.read();
  useSessionStore.setState((state) => (state.session === undefined ? { session: stored } : state));
}

/**
 * Reads the keychain on first need, so that the badge never waits for it. If that fails, the user is told and may sign
 * in again, and the next call reads again.
 */
export async function currentSession(): Promise<Session | null> {
  await readSession().catch(reportReadFailure);
  return useSessionStore.getState().session ?? null;
}

export function useSession(): Session | null | undefined {
  // A failure is reported when the user does something that needs the session.
  useEffect(() => void readSession().catch(() => null), []);
  return useSessionStore((state) => state.session);
}

export async function keepSession(session: Session): Promise<void> {
  useSessionStore.setState({ session });
  await storedSession.write(session).catch(() => reportFailure(t('account.notKept')));
}

export async function forgetSession(): Promise<void> {
  useSessionStore.setState({ session: null });
  await storedSession.remove().catch(() => reportFailure(t('account.notForgotten')));
}

/** Runs a request with the token, and forgets a token that the server no longer accepts. */
export async function asUser<T>(request: (token: string) => Promise<T>): Promise<T> {
  const session = await currentSession();
  const signedOut = new BackendError('signed_out', t('backend.signedOut'));
  if (session === null) throw signedOut;
  try {
    return await request(session.token);
  } catch (error) {
    if (!failedWith(error, 'signed_out')) throw error;
    if (useSessionStore.getState().session === session) {
      reportFailure(provesAccountDeleted(session.token, error) ? t('account.deleted') : signedOut.message);
      await forgetSession();
    }
    throw signedOut;
  }
}
