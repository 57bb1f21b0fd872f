import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import { useTier } from '../../store/tier';
import { PlaceholderAd } from './PlaceholderAd';

/** The type leaves no way to ask for a personalized ad, or to pass a location. */
type AdRequest = { personalized: false };

/** An ad network's banner goes behind this. */
export type AdSlot = ComponentType<{ request: AdRequest }>;

const Slot: AdSlot = PlaceholderAd;
const REQUEST: AdRequest = { personalized: false };

/** Only for someone known not to subscribe, and only while its screen is the one on show. */
export function AdBanner(): ReactElement | null {
  const isFree = useTier(({ standing }) => standing === 'free' || standing === 'locked');
  const isFocused = useIsFocused();
  return isFree && isFocused ? <Slot request={REQUEST} /> : null;
}
