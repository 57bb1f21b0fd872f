import { type Amenity, DEFAULT_RADIUS_MI, type LaunchSummary, OSM_CREDIT } from '@paddling/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useNearby } from '../../hooks/useNearby';
import { t } from '../../i18n';
import { searchLaunches } from '../../services/backend/browse';
import type { Place } from '../../store/conditions';
import { useUnits } from '../../store/preferences';
import { RowList } from '../../ui/Rows';
import { NearbyResults } from '../nearby/NearbyResults';
import { Pending } from '../nearby/loading';
import { SearchOptions } from '../nearby/SearchOptions';
import { factLine, withinText } from '../nearby/wording';
import { AmenityChoice } from './AmenityChoice';
import { LaunchRow } from './LaunchRow';

type Props = { place: Place; onAdd: () => void };

const renderRow = ({ item }: { item: LaunchSummary }): ReactElement => (
  <RowList>
    <LaunchRow launch={item} />
  </RowList>
);

export function LaunchSearch({ place, onAdd }: Props): ReactElement {
  const navigation = useNavigation();
  const [radiusMi, setRadiusMi] = useState(DEFAULT_RADIUS_MI);
  const [wanted, setWanted] = useState<Amenity[]>([]);
  const { query, found } = useNearby('launches', searchLaunches, place.point, radiusMi);
  const all = found?.items ?? [];
  const items = all.filter(({ amenities }) => wanted.every((amenity) => amenities.includes(amenity)));
  const within = withinText(radiusMi, useUnits(), place.name);
  const isFilteredOut = all.length > 0;
  return (
    <NearbyResults
      center={place.point}
      radiusMi={radiusMi}
      onRadius={setRadiusMi}
      found={found && { ...found, items }}
      summary={factLine(
        t('launches.count', { count: items.length, within }),
        items.some(({ source }) => source === 'osm') && OSM_CREDIT.text,
      )}
      options={
        <SearchOptions radiusMi={radiusMi} onRadius={setRadiusMi} filterCount={wanted.length}>
          <AmenityChoice value={wanted} onChange={setWanted} />
        </SearchOptions>
      }
      pending={<Pending query={query} loading={t('launches.loading')} />}
      empty={{
        icon: 'kayaking',
        title: t('launches.emptyTitle', { within }),
        ...(isFilteredOut
          ? { body: t('launches.emptyFiltered'), action: t('launches.clearFilters'), onAction: () => setWanted([]) }
          : { body: t('launches.emptyBody'), action: t('launches.add'), onAction: onAdd }),
      }}
      pinFor={(launch) => ({
        id: launch.id,
        point: launch,
        label: launch.name,
        icon: 'map-marker',
        onPress: () => navigation.navigate('LaunchDetail', { id: launch.id }),
      })}
      renderRow={renderRow}
    />
  );
}
