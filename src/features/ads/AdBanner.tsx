import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTier } from '../../store/tier';
import type { AdRequest, AdSlot } from './adSlot';
import { PlaceholderAd } from './PlaceholderAd';

const Slot: AdSlot = PlaceholderAd;
const REQUEST: AdRequest = { personalized: false };

/** Only for someone known not to subscribe, and only while its screen is the one on show. */
export function AdBanner(): ReactElement | null {
  const isFree = useTier(({ standing }) => standing === 'free' || standing === 'locked');
  const isFocused = useIsFocused();
  return isFree && isFocused ? <Slot request={REQUEST} /> : null;
}
