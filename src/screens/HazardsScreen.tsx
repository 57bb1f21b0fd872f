import type { ReactElement } from 'react';

import { useSignedIn } from '../features/account/useSignedIn';
import { HazardSearch } from '../features/hazards/HazardSearch';
import { NearbyPage } from '../features/nearby/NearbyPage';

export function HazardsScreen(): ReactElement {
  const { open } = useSignedIn();
  const add = (): void => open('HazardForm');
  return (
    <NearbyPage name="hazards" onAdd={add}>
      {(place) => <HazardSearch place={place} onAdd={add} />}
    </NearbyPage>
  );
}
