import type { Hazard } from '@paddling/contract';
import { skipToken, useQuery } from '@tanstack/react-query';

import { queryClient } from '../services/backend/queryClient';

const keyOf = (id: string): string[] => ['hazard', id];

/** A report as it was listed, until an edit or a confirmation brings a later version. */
export function useHazard(listed: Hazard): Hazard {
  const { data = listed } = useQuery<Hazard>({
    queryKey: keyOf(listed.id),
    queryFn: skipToken,
    initialData: listed,
    gcTime: 0,
  });
  return data;
}

/** Updates the report's screen if that is open, and otherwise keeps nothing. */
export function showLatestHazard(hazard: Hazard): void {
  queryClient.setQueryData<Hazard>(keyOf(hazard.id), (shown) => shown && hazard);
}
