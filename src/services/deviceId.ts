import { deviceIdSchema } from '@paddling/contract';
import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { storedValue } from './storedValue';

const storedRandomId = storedValue('deviceId', 1, deviceIdSchema);

async function systemId(): Promise<string | null> {
  if (Platform.OS === 'android') return getAndroidId();
  return Platform.OS === 'ios' ? getIosIdForVendorAsync() : null;
}

/** Sent only with a post, a flag or a confirmation. The system's own ID never leaves the phone. */
export async function deviceId(): Promise<string> {
  const given = await systemId();
  if (given) return digestStringAsync(CryptoDigestAlgorithm.SHA256, `paddling-conditions:${given}`);
  const kept = await storedRandomId.read();
  if (kept !== null) return kept;
  const id = randomUUID();
  await storedRandomId.write(id);
  return id;
}
