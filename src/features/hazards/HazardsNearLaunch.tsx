import { NEAR_LAUNCH_RADIUS_MI } from '@paddling/contract';
import type { ReactElement } from 'react';

import { useNearby } from '../../hooks/useNearby';
import { t } from '../../i18n';
import type { Point } from '../../lib/geo/point';
import { searchHazards } from '../../services/backend/browse';
import { useUnits } from '../../store/preferences';
import { RowList } from '../../ui/Rows';
import { SectionTitle } from '../../ui/SectionTitle';
import { AppText } from '../../ui/AppText';
import { Pending } from '../nearby/loading';
import { withinText } from '../nearby/wording';
import { HazardCaveat } from './hazardFacts';
import { HazardRow } from './HazardRow';

type Props = { launch: Point };

export function HazardsNearLaunch({ launch }: Props): ReactElement {
  const { query, found } = useNearby('hazards', searchHazards, launch, NEAR_LAUNCH_RADIUS_MI);
  const within = withinText(NEAR_LAUNCH_RADIUS_MI, useUnits());
  return (
    <>
      <SectionTitle title={t('hazards.nearLaunch', { within })} />
      {found === null && <Pending query={query} loading={t('hazards.loading')} failed={t('hazards.failed')} />}
      {found?.items.length === 0 && <AppText>{t('hazards.emptyTitle', { within })}</AppText>}
      {found !== null && found.items.length > 0 && (
        <RowList>
          {found.items.map((hazard) => (
            <HazardRow key={hazard.id} hazard={hazard} />
          ))}
        </RowList>
      )}
      {found?.truncated && <AppText kind="captionStrong">{t('nearby.truncated')}</AppText>}
      <HazardCaveat />
    </>
  );
}
