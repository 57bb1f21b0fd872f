import { useMemo } from 'react';

import type { Local } from '../i18n/format';
import { phoneTimeZone } from '../lib/time/timeZone';
import { useConditions, useNow } from '../store/conditions';
import { useUnits } from '../store/preferences';

/** The place's own time, or the phone's until NWS has named the place's zone. Say so when `isPhoneZone`. */
export function useLocalTime(): Local & { isPhoneTimeZone: boolean } {
  const timeZone = useConditions((state) => state.view?.site?.timeZone);
  const [now, units] = [useNow(), useUnits()];
  return useMemo(
    () => ({ now, timeZone: timeZone ?? phoneTimeZone(), isPhoneTimeZone: timeZone === undefined, units }),
    [now, timeZone, units],
  );
}
