import type { Contributions } from '@paddling/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadContributions } from '../services/backend/account';
import { type KindName, loadPost, type PostKind, type PostOf } from '../services/backend/posts';
import { queryClient } from '../services/backend/queryClient';
import { asUser, useSession } from '../store/session';

const postKey = (id: string): string[] => ['post', id];

/** Also how the app learns what the user owns, since public replies name no owner. */
export function useContributions(): UseQueryResult<Contributions> {
  const session = useSession();
  return useQuery({
    queryKey: ['contributions', session?.email],
    queryFn: () => asUser(loadContributions),
    enabled: useIsFocused() && Boolean(session),
    gcTime: 0,
  });
}

/** With both a `post` and a failed `query`, the post is the last version known and may be out of date. */
export type PostState<Post> = { query: UseQueryResult<unknown>; post: Post | undefined; isGone: boolean };

/** Loads a post whenever its screen comes to the front. `listed` is a copy from a list, to show meanwhile. */
export function usePost<Name extends KindName>(
  kind: PostKind<Name>,
  id: string,
  listed?: PostOf<Name>,
): PostState<PostOf<Name>> {
  const query = useQuery({
    queryKey: postKey(id),
    queryFn: () => loadPost(kind, id),
    initialData: listed,
    enabled: useIsFocused(),
    gcTime: 0,
  });
  const contributions = useContributions();
  if (query.data !== null) return { query, post: query.data, isGone: false };

  // A hidden or expired post reaches its owner only among their contributions.
  const own: PostOf<Name>[] = contributions.data?.[kind.name] ?? [];
  const post = own.find((each) => each.id === id && each.status !== 'active');
  const isSettled = !contributions.isFetching && !contributions.isError;
  return { query: contributions, post, isGone: post === undefined && isSettled };
}

/** Puts a write's reply on the post's screen, if that is open. */
export async function showLatestPost(post: PostOf<KindName>): Promise<void> {
  const queryKey = postKey(post.id);
  // A load that began before the write would bring back the older version.
  await queryClient.cancelQueries({ queryKey });
  if (queryClient.getQueryState(queryKey)) queryClient.setQueryData(queryKey, post);
}

export function reloadPost(id: string): void {
  void queryClient.invalidateQueries({ queryKey: postKey(id) });
}

/** Drops what the lists hold, so that none shows a post as it was before a save or a delete. */
export function reloadLists(kind: PostKind): void {
  void queryClient.resetQueries({ queryKey: ['nearby', kind.name] });
  void queryClient.resetQueries({ queryKey: ['contributions'] });
}
