import type { ReactElement } from 'react';

import { AdBanner } from '../features/ads/AdBanner';
import { LaunchSearch } from '../features/launches/LaunchSearch';
import { NearbyPage } from '../features/nearby/NearbyPage';
import { useSignInGate } from '../hooks/useSignInGate';

export function LaunchPointsScreen(): ReactElement {
  const { open } = useSignInGate();
  const add = (): void => open('LaunchForm');
  return (
    <NearbyPage name="launches" onAdd={add} footer={<AdBanner />}>
      {(place) => <LaunchSearch place={place} onAdd={add} />}
    </NearbyPage>
  );
}
