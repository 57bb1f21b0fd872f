import { DEFAULT_RADIUS_MI, type Hazard } from '@paddling/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useNearby } from '../../hooks/useNearby';
import { t } from '../../i18n';
import { formatAge } from '../../i18n/format';
import { searchHazards } from '../../services/backend/browse';
import { type Place, useNow } from '../../store/conditions';
import { useUnits } from '../../store/preferences';
import { RowList } from '../../ui/Rows';
import { NearbyResults } from '../nearby/NearbyResults';
import { Pending } from '../nearby/loading';
import { SearchOptions } from '../nearby/SearchOptions';
import { factLine, withinText } from '../nearby/wording';
import { HazardCaveat, hazardName, hazardStanding } from './hazardFacts';
import { HazardRow } from './HazardRow';

type Props = { place: Place; onAdd: () => void };

const renderRow = ({ item }: { item: Hazard }): ReactElement => (
  <RowList>
    <HazardRow hazard={item} />
  </RowList>
);

export function HazardSearch({ place, onAdd }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [radiusMi, setRadiusMi] = useState(DEFAULT_RADIUS_MI);
  const { query, found } = useNearby('hazards', searchHazards, place.point, radiusMi);
  const within = withinText(radiusMi, useUnits(), place.name);
  return (
    <NearbyResults<Hazard>
      center={place.point}
      radiusMi={radiusMi}
      onRadius={setRadiusMi}
      found={found}
      summary={t('hazards.count', { count: found?.items.length ?? 0, within })}
      advisory={<HazardCaveat />}
      options={<SearchOptions radiusMi={radiusMi} onRadius={setRadiusMi} />}
      pending={<Pending query={query} loading={t('hazards.loading')} failed={t('hazards.failed')} />}
      empty={{
        icon: 'map-marker-question-outline',
        title: t('hazards.emptyTitle', { within }),
        body: t('hazards.emptyBody'),
        action: t('hazards.add'),
        onAction: onAdd,
      }}
      pinFor={(hazard) => ({
        id: hazard.id,
        point: hazard,
        label: factLine(hazardName(hazard), hazardStanding(hazard, now)),
        icon: 'map-marker-alert',
        tag: { title: t(`hazards.pinType.${hazard.type}`), detail: formatAge(Date.parse(hazard.createdAt), now) },
        onPress: () => navigation.navigate('HazardDetail', { hazard }),
      })}
      renderRow={renderRow}
    />
  );
}
