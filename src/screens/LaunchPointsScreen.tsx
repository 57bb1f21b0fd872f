import type { ReactElement } from 'react';

import { useSignedIn } from '../features/account/useSignedIn';
import { AdBanner } from '../features/ads/AdBanner';
import { LaunchSearch } from '../features/launches/LaunchSearch';
import { NearbyPage } from '../features/nearby/NearbyPage';

export function LaunchPointsScreen(): ReactElement {
  const { open } = useSignedIn();
  const add = (): void => open('LaunchForm');
  return (
    <NearbyPage name="launches" onAdd={add} footer={<AdBanner />}>
      {(place) => <LaunchSearch place={place} onAdd={add} />}
    </NearbyPage>
  );
}
