import type { Hazard } from '@paddling/contract';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConfirmButton } from '../features/hazards/ConfirmButton';
import { HazardCaveat, hazardName, hazardStanding } from '../features/hazards/hazardFacts';
import { SpotMap } from '../features/map/PinMap';
import { RefreshButton } from '../features/nearby/loading';
import { PostPhotos } from '../features/posting/Photo';
import { PostActions } from '../features/posting/PostActions';
import { PostPage } from '../features/posting/PostPage';
import { usePost } from '../hooks/usePosts';
import { t } from '../i18n';
import { HAZARDS } from '../services/backend/posts';
import { useNow } from '../store/conditions';
import { PageTitle } from '../ui/Page';
import { Panel } from '../ui/Panel';
import { AppText } from '../ui/AppText';

type Props = StaticScreenProps<{ hazard: Hazard }>;

export function HazardDetailScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const listed = route.params.hazard;
  const state = usePost(HAZARDS, listed.id, listed);
  return (
    <PostPage kind={HAZARDS} state={state} testID="hazard.screen">
      {(hazard) => (
        <>
          <PageTitle title={hazardName(hazard)} subtitle={hazardStanding(hazard, now)} action={<RefreshButton />} />
          <Panel>
            <AppText>{hazard.description}</AppText>
          </Panel>
          <SpotMap label={t('map.satellite')} icon="map-marker-alert" point={hazard} />
          <HazardCaveat />
          {hazard.status !== 'hidden' && <ConfirmButton id={hazard.id} />}
          <PostPhotos post={hazard} />
          <PostActions kind={HAZARDS} id={hazard.id} onEdit={() => navigation.navigate('HazardForm', { hazard })} />
        </>
      )}
    </PostPage>
  );
}
