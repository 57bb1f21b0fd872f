import { useState } from 'react';

import { useConditions } from '../store/conditions';
import { refresh } from '../store/conditions/refresh';
import { usePlace } from '../store/place';

type Refresh = { isBusy: boolean; isPulled: boolean; press: () => void; pull: () => void };

export function useRefresh(): Refresh {
  const isLocating = usePlace((state) => state.isLocating);
  const isLoading = useConditions(
    ({ anchor, forecast, advisories }) => anchor !== null && (forecast.pending || advisories.pending),
  );
  // The pull's own spinner moves the page, so a timed reload must not raise it.
  const [isPulled, setPulled] = useState(false);
  const pull = (): void => {
    setPulled(true);
    void refresh(true).finally(() => setPulled(false));
  };
  return { isBusy: isLocating || isLoading, isPulled, press: () => void refresh(true), pull };
}
