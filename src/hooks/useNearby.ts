import { roundToCell } from '@paddling/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Point } from '../lib/geo/point';
import { type Measured, withinRadius } from '../lib/geo/withinRadius';
import type { Found, Search } from '../services/backend/browse';
import type { PostKind } from '../services/backend/posts';
import { useIsOnline } from '../store/connection';

/** `found` is null while loading and after a failure, so that old results never pass for current ones. */
export type Nearby<T> = { query: UseQueryResult<unknown>; found: Found<Measured<T>> | null };

/** Searches while its screen is in front, and again on each return to it. */
export function useNearby<T extends Point>(
  name: PostKind['name'],
  search: Search<T>,
  center: Point,
  radiusMi: number,
): Nearby<T> {
  const query = useQuery({
    // With the connection in the key, losing it brings the error and regaining it brings the results.
    queryKey: ['nearby', name, roundToCell(center), radiusMi, useIsOnline()],
    queryFn: () => search(center, radiusMi),
    enabled: useIsFocused(),
    // No history of places, even in memory.
    gcTime: 0,
  });
  const reply = query.isSuccess ? query.data : null;
  const found = useMemo(
    () => reply && { ...reply, items: withinRadius(reply.items, center, radiusMi) },
    [reply, center, radiusMi],
  );
  return { query, found };
}
