import { roundToCell } from '@paddling/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { nearestFirst } from '../lib/geo/nearest';
import type { Point } from '../lib/geo/point';
import type { Found, Search } from '../services/backend/browse';
import type { PostKind } from '../services/backend/posts';
import { useIsOnline } from '../store/conditions';

/** `found` is null while loading and after a failure, so that old results are never shown as current. */
type Nearby<T> = { query: UseQueryResult<unknown>; found: Found<T & { miles: number }> | null };

/** Searches while its screen is in front, and again on each return to it. */
export function useNearby<T extends Point, Radius extends number>(
  name: PostKind['name'],
  search: Search<T, Radius>,
  center: Point,
  radiusMi: Radius,
): Nearby<T> {
  const query = useQuery({
    // The connection is part of the key, so that the search runs again when it is lost or regained.
    queryKey: ['nearby', name, roundToCell(center), radiusMi, useIsOnline()],
    queryFn: () => search(center, radiusMi),
    enabled: useIsFocused(),
    // No history of places, even in memory.
    gcTime: 0,
  });
  const reply = query.isSuccess ? query.data : null;
  // The server knows only a rounded point, so it sends a little more than was asked for.
  const found = useMemo(
    () => reply && { ...reply, items: nearestFirst(reply.items, center, radiusMi) },
    [reply, center, radiusMi],
  );
  return { query, found };
}
