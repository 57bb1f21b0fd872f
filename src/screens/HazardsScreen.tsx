import type { ReactElement } from 'react';

import { HazardSearch } from '../features/hazards/HazardSearch';
import { NearbyPage } from '../features/nearby/NearbyPage';
import { useSignInGate } from '../hooks/useSignInGate';

export function HazardsScreen(): ReactElement {
  const { open } = useSignInGate();
  const add = (): void => open('HazardForm');
  return (
    <NearbyPage name="hazards" onAdd={add}>
      {(place) => <HazardSearch place={place} onAdd={add} />}
    </NearbyPage>
  );
}
