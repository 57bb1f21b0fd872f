import { type Session, sessionSchema } from '@paddling/contract';
import * as v from 'valibot';

import { secrets } from './secrets';
import type { StoredValue } from './storedValue';

const KEY = 'session.v1';
const Stored = v.pipe(v.string(), v.parseJson(), sessionSchema);

export const storedSession: StoredValue<Session> = {
  read: async () => {
    // A keychain that cannot be read costs only a new sign-in.
    const parsed = v.safeParse(Stored, await secrets.getItem(KEY).catch(() => null));
    return parsed.success ? parsed.output : null;
  },
  write: (session) => secrets.setItem(KEY, JSON.stringify(session)),
  remove: () => secrets.removeItem(KEY),
};
