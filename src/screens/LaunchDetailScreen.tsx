import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HazardsNearLaunch } from '../features/hazards/HazardsNearLaunch';
import { LaunchFacts } from '../features/launches/LaunchFacts';
import { Pending } from '../features/nearby/Pending';
import { PostActions } from '../features/posting/PostActions';
import { PostPhotos } from '../features/posting/PostPhotos';
import { useLaunch } from '../hooks/useLaunch';
import { t } from '../i18n';
import { LAUNCHES } from '../services/backend/posts';
import { ActionButton } from '../ui/ActionButton';
import { Blank } from '../ui/Blank';
import { Page } from '../ui/Page';
import { SectionTitle } from '../ui/SectionTitle';

type Props = StaticScreenProps<{ id: string }>;

export function LaunchDetailScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { query, launch, isGone } = useLaunch(route.params.id);
  return (
    <Page testID="launch.screen">
      {isGone && (
        <Blank icon="map-marker-off-outline" title={t('launches.goneTitle')} body={t('launches.goneBody')}>
          <ActionButton label={t('launches.others')} onPress={() => navigation.goBack()} />
        </Blank>
      )}
      {!isGone && !launch && <Pending query={query} />}
      {launch && (
        <>
          <LaunchFacts launch={launch} />
          <HazardsNearLaunch launch={launch} />
          {launch.status === 'active' && launch.photoUrls.length > 0 && <SectionTitle title={t('photos.title')} />}
          <PostPhotos photoUrls={launch.photoUrls} isHidden={launch.status === 'hidden'} />
          <PostActions kind={LAUNCHES} id={launch.id} onEdit={() => navigation.navigate('LaunchForm', { launch })} />
        </>
      )}
    </Page>
  );
}
