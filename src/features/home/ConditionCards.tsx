import { memo, type ReactElement, useDeferredValue, useMemo } from 'react';

import { useOutlook } from '../../hooks/useOutlook';
import { useConditions } from '../../store/conditions';
import type { Place } from '../../store/place';
import { BadgeCard } from '../badge/BadgeCard';
import { NoConnection } from '../badge/NoConnection';
import { StaleBanner } from '../saved/StaleBanner';
import { DetailCards, type Details } from './DetailCards';

type Props = { place: Place };

export const ConditionCards = memo(function ConditionCards({ place }: Props): ReactElement {
  const outlook = useOutlook(place);
  const advisories = useConditions((state) => state.advisories);
  // The cards under the badge follow it a moment later, so that drawing them delays neither it nor the next reply.
  const latest = useMemo(() => ({ place, outlook, advisories }), [place, outlook, advisories]);
  const details = useDeferredValue<Details | null>(latest, null);
  if (outlook.state === 'offline') return <NoConnection testID="badge.card" />;
  return (
    <>
      <StaleBanner source="forecast" />
      <BadgeCard outlook={outlook} placeName={place.name} />
      {details !== null && details.outlook.state !== 'offline' && <DetailCards {...details} />}
    </>
  );
});
