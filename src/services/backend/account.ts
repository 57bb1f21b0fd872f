import { type CodeRequest, type Contributions, ROUTES, type Session, type SignInRequest } from '@paddling/contract';

import { askBackend } from './request';

export function requestCode(body: CodeRequest): Promise<void> {
  return askBackend(ROUTES.requestCode, { body });
}

export function openSession(body: SignInRequest): Promise<Session> {
  return askBackend(ROUTES.signIn, { body });
}

export function closeSession(token: string): Promise<void> {
  return askBackend(ROUTES.signOut, { token });
}

export function deleteAccount(token: string): Promise<void> {
  return askBackend(ROUTES.deleteAccount, { token });
}

export function loadContributions(token: string): Promise<Contributions> {
  return askBackend(ROUTES.contributions, { token });
}
