import { type Session, sessionSchema } from '@paddling/contract';

import { secrets } from './secrets';
import { storedJson, type StoredValue } from './storedValue';

/** A keychain that cannot be read costs only a new sign-in. */
export const storedSession: StoredValue<Session> = storedJson(secrets, 'session.v1', sessionSchema);
