import { type Launch, OSM_CREDIT } from '@paddling/contract';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { openDirections } from '../../services/maps';
import { ActionButton } from '../../ui/ActionButton';
import { IconLine } from '../../ui/IconLine';
import { PageTitle } from '../../ui/Page';
import { Panel } from '../../ui/Panel';
import { showToast } from '../../ui/Toast';
import { Words } from '../../ui/Words';
import { SpotMap } from '../map/WaterMap';
import { factLine } from '../nearby/wording';
import { amenityText } from './AmenityChoice';

type Props = { launch: Launch };

export function LaunchFacts({ launch }: Props): ReactElement {
  const source = launch.source === 'osm' ? OSM_CREDIT.text : t('launches.userSubmitted');
  const showDirections = (): void => void openDirections(launch).catch(() => showToast(t('launches.directionsFailed')));
  return (
    <>
      <PageTitle title={launch.name} subtitle={factLine(t(`launches.water.${launch.waterType}`), source)} />
      {launch.status === 'hidden' && <IconLine icon="eye-off-outline" kind="strong" text={t('posting.hidden')} />}
      <SpotMap label={t('map.satellite')} icon="map-marker" point={launch} />
      <ActionButton label={t('launches.directions')} onPress={showDirections} />
      <Panel title={t('launches.amenities')}>
        <Words>{amenityText(launch.amenities) || t('launches.noAmenities')}</Words>
      </Panel>
      {launch.notes !== '' && (
        <Panel title={t('launches.notes')}>
          <Words>{launch.notes}</Words>
        </Panel>
      )}
    </>
  );
}
