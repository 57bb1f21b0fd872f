import { useMemo } from 'react';

import { type Outlook, outlookFor } from '../lib/badge/outlook';
import { useNow } from '../store/clock';
import { useConditions } from '../store/conditions';
import { useIsOnline } from '../store/connection';
import { type Place, usePlace } from '../store/place';
import { useIsSubscriber } from '../store/tier';

export function useOutlook({ point, accuracyMi }: Place): Outlook {
  const sources = useConditions((state) => state);
  const now = useNow();
  const isOnline = useIsOnline();
  const keepsSaved = useIsSubscriber();
  const isPointInDoubt = usePlace((state) => state.isFixInDoubt && state.chosen === null);
  return useMemo(
    () => outlookFor(sources, { now, point, accuracyMi, isPointInDoubt, isOnline, keepsSaved }),
    [sources, now, point, accuracyMi, isPointInDoubt, isOnline, keepsSaved],
  );
}
