import type { Launch } from '@paddling/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadLaunch } from '../services/backend/browse';
import { queryClient } from '../services/backend/queryClient';
import { failedWith } from '../services/backend/request';
import { useContributions } from './useContributions';

type LaunchState = { query: UseQueryResult<unknown>; launch: Launch | undefined; isGone: boolean };

const keyOf = (id: string): string[] => ['launch', id];

export function useLaunch(id: string): LaunchState {
  const query = useQuery({ queryKey: keyOf(id), queryFn: () => loadLaunch(id), gcTime: 0 });
  const contributions = useContributions();
  if (!failedWith(query.error, 'not_found')) return { query, launch: query.data, isGone: false };
  // A hidden launch reaches its owner only among their contributions.
  const own = contributions.data?.launches.find((launch) => launch.id === id);
  const isSettled = !contributions.isFetching && !contributions.isError;
  return { query: contributions, launch: own, isGone: own === undefined && isSettled };
}

export function showSavedLaunch(launch: Launch): void {
  if (launch.status === 'active') queryClient.setQueryData(keyOf(launch.id), launch);
}
