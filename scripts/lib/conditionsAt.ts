import type { Point } from '../../src/lib/geo/point';
import { PHONE_HEADERS, SOURCE_URLS } from '../../src/services/addresses';
import type { Access } from '../../src/services/http';
import { UNSTORED_LIST } from '../../src/services/tides/stations';
import { createController } from '../../src/store/conditions/controller';
import type { ConditionsView } from '../../src/store/conditions/view';

export const NODE_ACCESS: Access = {
  urls: SOURCE_URLS,
  fetch,
  headers: PHONE_HEADERS,
  perHost: Infinity,
};

/** Runs the app's own controller at a fixed point, until every source has answered or failed once. */
export function conditionsAt(
  point: Point,
  access = NODE_ACCESS,
  onView?: (view: ConditionsView) => void,
): Promise<ConditionsView> {
  const controller = createController({
    access,
    stationLists: { tides: UNSTORED_LIST, thermometers: UNSTORED_LIST },
    isOfflineCertain: false,
    findFix: async () => ({ fix: { point, isVague: false, time: Date.now() }, isCoarse: false }),
    watchFixes: () => () => {},
  });
  return new Promise((resolve) => {
    const unsubscribe = controller.store.subscribe(({ view }) => {
      if (view === null) return;
      onView?.(view);
      if (Object.values(view.sources).some(({ state, pending }) => pending || state === 'loading')) return;
      unsubscribe();
      stop();
      resolve(view);
    });
    const stop = controller.start();
  });
}
