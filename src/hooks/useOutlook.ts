import { useMemo } from 'react';

import { type Outlook, outlookFor } from '../lib/badge/outlook';
import { useNow } from '../store/clock';
import { useConditions } from '../store/conditions';
import { useIsOnline } from '../store/connection';
import { type Place, usePlace } from '../store/place';

export function useOutlook({ point, accuracyMi }: Place): Outlook {
  const sources = useConditions((state) => state);
  const now = useNow();
  const isOnline = useIsOnline();
  const isPointInDoubt = usePlace((state) => state.isFixInDoubt && state.chosen === null);
  return useMemo(
    () => outlookFor(sources, { now, point, accuracyMi, isPointInDoubt, isOnline, keepsSaved: false }),
    [sources, now, point, accuracyMi, isPointInDoubt, isOnline],
  );
}
