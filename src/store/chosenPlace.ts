// Keeps a subscriber's chosen place from one start to the next.
import * as v from 'valibot';

import { pointSchema } from '../lib/geo/point';
import { storedValue } from '../services/storedValue';
import { conditions, type NamedPlace } from './conditions';
import { reportReadFailure, reportWriteFailure } from './failures';

const stored = storedValue('chosenPlace', 1, v.object({ name: v.string(), point: pointSchema }));

export async function restoreChosenPlace(): Promise<void> {
  const chosen = await stored.read().catch(reportReadFailure);
  if (chosen) conditions.choose(chosen);
}

export function choosePlace({ name, point: { lat, lon } }: NamedPlace): void {
  const place = { name, point: { lat, lon } };
  conditions.choose(place);
  stored.write(place).catch(reportWriteFailure);
}

/** Only the user's own choice may raise the permission dialog; an expiry does not. */
export function resetToGps(isByUser: boolean): void {
  conditions.choose(null, isByUser);
  stored.remove().catch(reportWriteFailure);
}
