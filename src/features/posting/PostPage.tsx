import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { PostState } from '../../hooks/usePosts';
import { t } from '../../i18n';
import type { PostKind } from '../../services/backend/posts';
import { ActionButton } from '../../ui/ActionButton';
import { EmptyView } from '../../ui/EmptyView';
import { Page } from '../../ui/Page';
import { Pending, usePullToRefresh } from '../nearby/loading';

type Props<Post> = { kind: PostKind; state: PostState<Post>; testID: string; children: (post: Post) => ReactNode };

/** The frame of Launch Detail and Hazard Detail: loading, gone, and the warning that a post may be out of date. */
export function PostPage<Post>({ kind: { name }, state, testID, children }: Props<Post>): ReactElement {
  const navigation = useNavigation();
  const { query, post, isGone } = state;
  return (
    <Page pull={usePullToRefresh()} testID={testID}>
      {isGone && (
        <EmptyView icon="map-marker-off-outline" title={t(`${name}.goneTitle`)} body={t(`${name}.goneBody`)}>
          <ActionButton label={t(`${name}.others`)} onPress={() => navigation.goBack()} />
        </EmptyView>
      )}
      {!isGone && post === undefined && <Pending query={query} />}
      {post !== undefined && query.isError && <Pending query={query} failed={t('posting.outOfDate')} />}
      {post !== undefined && children(post)}
    </Page>
  );
}
