import type { ReactElement } from 'react';

import { useContributions } from '../../hooks/useContributions';
import { t } from '../../i18n';
import { ActionButton } from '../../ui/ActionButton';
import { Blank } from '../../ui/Blank';
import { RowList } from '../../ui/Rows';
import { SectionTitle } from '../../ui/SectionTitle';
import { HazardRow } from '../hazards/HazardRow';
import { LaunchRow } from '../launches/LaunchRow';
import { Pending } from '../nearby/Pending';
import { useSignedIn } from './useSignedIn';

export function OwnPosts(): ReactElement {
  const query = useContributions();
  const { open } = useSignedIn();
  if (!query.isSuccess) return <Pending query={query} />;
  const { launches, hazards } = query.data;
  if (launches.length + hazards.length === 0) {
    return (
      <Blank icon="map-marker-plus-outline" title={t('account.emptyTitle')} body={t('account.emptyBody')}>
        <ActionButton label={t('launches.add')} onPress={() => open('LaunchForm')} />
        <ActionButton look="outlined" label={t('hazards.add')} onPress={() => open('HazardForm')} />
      </Blank>
    );
  }
  return (
    <>
      {launches.length > 0 && (
        <>
          <SectionTitle title={t('launches.tab')} />
          <RowList>
            {launches.map((launch) => (
              <LaunchRow key={launch.id} launch={launch} />
            ))}
          </RowList>
        </>
      )}
      {hazards.length > 0 && (
        <>
          <SectionTitle title={t('hazards.tab')} />
          <RowList>
            {hazards.map((hazard) => (
              <HazardRow key={hazard.id} hazard={hazard} />
            ))}
          </RowList>
        </>
      )}
    </>
  );
}
