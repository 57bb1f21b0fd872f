import type { ReactElement } from 'react';

import { usePlace } from '../../store/place';
import { IconLine } from '../../ui/IconLine';

/** Names the chosen place, to make clear that the screen is not about where the phone is. */
export function PlaceName(): ReactElement | null {
  const name = usePlace((state) => state.chosen?.name);
  return name === undefined ? null : (
    <IconLine icon="map-marker-outline" kind="strong" text={name} testID="place.name" />
  );
}
