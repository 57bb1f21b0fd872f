import type { Local } from '../i18n/format';
import { phoneZone } from '../lib/time/zone';
import { useNow } from '../store/clock';
import { useConditions } from '../store/conditions';
import { useUnits } from '../store/preferences';

const PHONE_ZONE = phoneZone();

/** The place's own time, or the phone's until NWS has named the place's zone. Say so when `isPhoneZone`. */
export function useLocalTime(): Local & { isPhoneZone: boolean } {
  const zone = useConditions((state) => state.site?.zone);
  return { now: useNow(), zone: zone ?? PHONE_ZONE, isPhoneZone: zone === undefined, units: useUnits() };
}
