import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { formatAge } from '../../i18n/format';
import type { Snapshot } from '../../lib/saved/snapshot';
import type { NamedPoint } from '../../store/chosenPlace';
import { useNow } from '../../store/clock';
import { useSavedPlaces } from '../../store/savedPlaces';
import { LinkRow, RowList } from '../../ui/Rows';
import { SectionTitle } from '../../ui/SectionTitle';

type Props = { onChoose: (place: NamedPoint) => void };

function nameOf({ name, site }: Snapshot): string {
  return name ?? (site.name === null ? t('search.unnamed') : t('badge.near', { name: site.name }));
}

export function SavedPlaces({ onChoose }: Props): ReactElement | null {
  const files = useSavedPlaces((state) => state.files);
  const now = useNow();
  if (!files?.length) return null;
  return (
    <>
      <SectionTitle title={t('search.saved')} />
      <RowList>
        {files.map(({ name, snapshot }) => (
          <LinkRow
            key={name}
            label={nameOf(snapshot)}
            hint={t('search.savedAge', { age: formatAge(snapshot.savedAt, now) })}
            onPress={() => onChoose({ name: nameOf(snapshot), point: snapshot.anchor })}
            testID="search.saved"
          />
        ))}
      </RowList>
    </>
  );
}
