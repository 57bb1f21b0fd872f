import { GEONAMES_CREDIT } from '@paddling/contract';
import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { searchPlaces } from '../../services/backend/browse';
import { explain } from '../../services/backend/request';
import type { NamedPlace } from '../../store/conditions';
import { EmptyView } from '../../ui/EmptyView';
import { LinkRow, RowList } from '../../ui/Rows';
import { Spinner } from '../../ui/Spinner';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { AppText } from '../../ui/AppText';

type Props = { query: string; onChoose: (place: NamedPlace) => void };

const TYPING_PAUSE_MS = 120;

/** Shared with the keyboard's search key, so that both use one request. */
export function placesQuery(query: string): UseQueryOptions<NamedPlace[]> {
  return {
    queryKey: ['places', query],
    queryFn: async ({ signal }) => {
      // The next key press cancels this query, so a word is not sent letter by letter.
      await new Promise((resolve) => {
        const timer = setTimeout(resolve, TYPING_PAUSE_MS);
        signal.addEventListener('abort', () => clearTimeout(timer));
      });
      return (await searchPlaces(query)).map(({ label, lat, lon }) => ({ name: label, point: { lat, lon } }));
    },
    staleTime: Infinity,
    gcTime: 0,
  };
}

export function Suggestions({ query, onChoose }: Props): ReactElement {
  const found = useQuery(placesQuery(query));
  if (found.isPending) return <Spinner label={t('search.loading')} />;
  if (found.isError) return <ErrorMessage message={explain(found.error)} onRetry={() => void found.refetch()} />;
  if (found.data.length === 0)
    return <EmptyView icon="map-search-outline" title={t('search.none')} body={t('search.noneBody')} />;
  return (
    <>
      <RowList>
        {found.data.map((place) => (
          <LinkRow key={place.name} label={place.name} onPress={() => onChoose(place)} testID="search.suggestion" />
        ))}
      </RowList>
      <AppText kind="caption" muted>
        {GEONAMES_CREDIT.text}
      </AppText>
    </>
  );
}
