import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HazardsNearLaunch } from '../features/hazards/HazardsNearLaunch';
import { LaunchFacts } from '../features/launches/LaunchFacts';
import { PostPhotos } from '../features/posting/Photo';
import { PostActions } from '../features/posting/PostActions';
import { PostPage } from '../features/posting/PostPage';
import { usePost } from '../hooks/usePosts';
import { t } from '../i18n';
import { LAUNCHES } from '../services/backend/posts';
import { SectionTitle } from '../ui/SectionTitle';

type Props = StaticScreenProps<{ id: string }>;

export function LaunchDetailScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const state = usePost(LAUNCHES, route.params.id);
  return (
    <PostPage kind={LAUNCHES} state={state} testID="launch.screen">
      {(launch) => (
        <>
          <LaunchFacts launch={launch} />
          <HazardsNearLaunch launch={launch} />
          {launch.status === 'active' && launch.photoUrls.length > 0 && <SectionTitle title={t('photos.title')} />}
          <PostPhotos post={launch} />
          <PostActions kind={LAUNCHES} id={launch.id} onEdit={() => navigation.navigate('LaunchForm', { launch })} />
        </>
      )}
    </PostPage>
  );
}
