import type { ReactElement } from 'react';

import { LocationPrompt } from '../features/location/LocationPrompt';
import { TideTable } from '../features/tides/TideTable';
import { useActivePlace } from '../store/place';
import { Page } from '../ui/Page';

export function TidesScreen(): ReactElement {
  const place = useActivePlace();
  return <Page testID="tides.screen">{place === null ? <LocationPrompt /> : <TideTable place={place} />}</Page>;
}
