import {
  type CodeRequest,
  type Contributions,
  contributionsSchema,
  ROUTES,
  type Session,
  sessionSchema,
  type SignInRequest,
} from '@paddling/contract';

import { askBackend, NO_REPLY } from './request';

export function requestCode(json: CodeRequest): Promise<null> {
  return askBackend(ROUTES.requestCode, NO_REPLY, { json });
}

export function openSession(json: SignInRequest): Promise<Session> {
  return askBackend(ROUTES.signIn, sessionSchema, { json });
}

export function closeSession(token: string): Promise<null> {
  return askBackend(ROUTES.signOut, NO_REPLY, { token });
}

export function deleteAccount(token: string): Promise<null> {
  return askBackend(ROUTES.deleteAccount, NO_REPLY, { token });
}

export function loadContributions(token: string): Promise<Contributions> {
  return askBackend(ROUTES.contributions, contributionsSchema, { token });
}
