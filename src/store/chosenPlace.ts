import * as v from 'valibot';

import { t } from '../i18n';
import type { Point } from '../lib/geo/point';
import { PointSchema } from '../lib/weather/model';
import { storedValue } from '../services/storedValue';
import { reportFailure } from './failures';
import { locate, usePlace } from './place';

export type NamedPoint = { name: string; point: Point };

const stored = storedValue('chosenPlace', 1, v.object({ name: v.string(), point: PointSchema }));

const sayNotSaved = (): void => reportFailure(t('common.saveFailed'));

export async function restoreChosenPlace(): Promise<void> {
  const chosen = await stored.read();
  if (chosen !== null) usePlace.setState({ chosen: { ...chosen, accuracyMi: null } });
}

export function choosePlace({ name, point }: NamedPoint): void {
  usePlace.setState({ chosen: { name, point, accuracyMi: null } });
  stored.write({ name, point }).catch(sayNotSaved);
}

/** `mayAsk` is for the user's own choice to go back to GPS; an expiry raises no dialog. */
export function resetToGps(mayAsk: boolean): void {
  stored.remove().catch(sayNotSaved);
  if (usePlace.getState().chosen === null) return;
  // The phone was not followed while a place was chosen, so its last fix is dropped.
  usePlace.setState({ chosen: null, fix: null });
  void locate(mayAsk);
}
