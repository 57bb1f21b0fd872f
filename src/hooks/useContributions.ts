import type { Contributions } from '@paddling/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadContributions } from '../services/backend/account';
import { asUser, useSession } from '../store/session';

/** Also how the app learns what the user owns, since no public reply says. */
export function useContributions(): UseQueryResult<Contributions> {
  const session = useSession();
  return useQuery({
    queryKey: ['contributions', session?.email],
    queryFn: () => asUser(loadContributions),
    enabled: useIsFocused() && Boolean(session),
    gcTime: 0,
  });
}
