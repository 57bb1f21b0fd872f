import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { formatAge } from '../../i18n/format';
import { type NamedPlace, useConditions, useNow } from '../../store/conditions';
import { LinkRow, RowList } from '../../ui/Rows';
import { SectionTitle } from '../../ui/SectionTitle';
import { placeLabel } from '../badge/phrases';

type Props = { onChoose: (place: NamedPlace) => void };

export function SavedPlaces({ onChoose }: Props): ReactElement | null {
  const snapshots = useConditions((state) => state.snapshots);
  const now = useNow();
  if (!snapshots?.length) return null;
  return (
    <>
      <SectionTitle title={t('search.saved')} />
      <RowList>
        {snapshots.map(({ name, site, anchor, savedAt }) => {
          const label = placeLabel(name, site) ?? t('search.unnamed');
          return (
            <LinkRow
              key={`${anchor.lat} ${anchor.lon}`}
              label={label}
              hint={t('search.savedAge', { age: formatAge(savedAt, now) })}
              onPress={() => onChoose({ name: label, point: anchor })}
              testID="search.saved"
            />
          );
        })}
      </RowList>
    </>
  );
}
