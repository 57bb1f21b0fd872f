import { useMemo } from 'react';

import type { Local } from '../i18n/format';
import { phoneZone } from '../lib/time/zone';
import { useConditions, useNow } from '../store/conditions';
import { useUnits } from '../store/preferences';

/** The place's own time, or the phone's until NWS has named the place's zone. Say so when `isPhoneZone`. */
export function useLocalTime(): Local & { isPhoneZone: boolean } {
  const zone = useConditions((state) => state.view?.site?.zone);
  const [now, units] = [useNow(), useUnits()];
  return useMemo(
    () => ({ now, zone: zone ?? phoneZone(), isPhoneZone: zone === undefined, units }),
    [now, zone, units],
  );
}
