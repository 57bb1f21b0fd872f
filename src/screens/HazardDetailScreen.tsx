import type { Hazard } from '@paddling/contract';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmButton } from '../features/hazards/ConfirmButton';
import { HazardCaveat } from '../features/hazards/HazardCaveat';
import { hazardName, hazardPhotoUrls, hazardStanding } from '../features/hazards/hazardFacts';
import { SpotMap } from '../features/map/WaterMap';
import { PostActions } from '../features/posting/PostActions';
import { PostPhotos } from '../features/posting/PostPhotos';
import { useHazard } from '../hooks/useHazard';
import { t } from '../i18n';
import { HAZARDS } from '../services/backend/posts';
import { useNow } from '../store/clock';
import { Page, PageTitle } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { Words } from '../ui/Words';

type Props = StaticScreenProps<{ hazard: Hazard }>;

export function HazardDetailScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const hazard = useHazard(route.params.hazard);
  const isHidden = hazard.status === 'hidden';
  return (
    <Page testID="hazard.screen">
      <PageTitle title={hazardName(hazard)} subtitle={hazardStanding(hazard, now)} />
      <Panel>
        <Words>{hazard.description}</Words>
      </Panel>
      <SpotMap label={t('map.satellite')} icon="map-marker-alert" point={hazard} />
      <HazardCaveat />
      {!isHidden && <ConfirmButton id={hazard.id} />}
      <PostPhotos photoUrls={hazardPhotoUrls(hazard)} isHidden={isHidden} />
      <PostActions kind={HAZARDS} id={hazard.id} onEdit={() => navigation.navigate('HazardForm', { hazard })} />
    </Page>
  );
}
