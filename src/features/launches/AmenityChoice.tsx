import { AMENITIES, type Amenity } from '@paddling/contract';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { AnyOf } from '../forms/Choices';

type Props = { value: Amenity[]; onChange: (value: Amenity[]) => void };

const nameOf = (amenity: Amenity): string => t(`launches.amenity.${amenity}`);

export function amenityText(amenities: Amenity[]): string {
  return amenities.map(nameOf).join(', ');
}

export function AmenityChoice(props: Props): ReactElement {
  return <AnyOf {...props} label={t('launches.amenities')} options={AMENITIES} nameOf={nameOf} />;
}
