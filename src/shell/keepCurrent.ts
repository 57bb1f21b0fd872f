import { AppState } from 'react-native';

import { isRecent, MINUTE_MS, SECOND_MS } from '../lib/time/span';
import { RECENT_FIX_MS, watchFixes } from '../services/location/fix';
import { tick } from '../store/clock';
import { conditions } from '../store/conditions';
import { followPlace, lastRefreshedAt, refresh } from '../store/conditions/refresh';
import { useConnection } from '../store/connection';
import { usePlace } from '../store/place';
import { checkEntitlement } from '../store/tier';

type Stop = () => void;

const RELOAD_EVERY_MS = 10 * MINUTE_MS;
const STUCK_RETRY_MS = 12 * SECOND_MS;

const isInBackground = (): boolean => AppState.currentState === 'background';

/** Hours, sunset and midnight all fall on a whole minute, so the badge is judged again on each. */
function everyMinute(): Stop {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(onMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const onMinute = (): void => {
    wait();
    tick();
    const isDue = !isRecent(lastRefreshedAt(), Date.now(), RELOAD_EVERY_MS - MINUTE_MS);
    if (isDue && !isInBackground()) void refresh();
  };
  wait();
  return () => clearTimeout(timer);
}

/** Nothing tells us when a connection that carries nothing, or a lost fix, comes back. */
function whileStuck(): Stop {
  const timer = setInterval(() => {
    const isCutOff = conditions.store.getState().isUnreachable && useConnection.getState().isOnline;
    const { problem, chosen } = usePlace.getState();
    if ((isCutOff || (problem === 'noFix' && chosen === null)) && !isInBackground()) void refresh();
  }, STUCK_RETRY_MS);
  return () => clearInterval(timer);
}

function onReturn(): Stop {
  let leftAt: number | null = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') leftAt = Date.now();
    if (state !== 'active') return;
    const wasAway = leftAt !== null && !isRecent(leftAt, Date.now(), RECENT_FIX_MS);
    leftAt = null;
    if (wasAway && usePlace.getState().chosen === null) usePlace.setState({ isFixInDoubt: true });
    tick();
    void refresh();
    void checkEntitlement();
  });
  return () => subscription.remove();
}

function onMove(): Stop {
  let stopWatching: Stop | null = null;
  const watchIfNeeded = (): void => {
    const { fix, chosen } = usePlace.getState();
    if (fix !== null && chosen === null) {
      stopWatching ??= watchFixes((moved) => usePlace.setState({ fix: moved }));
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  };
  const unsubscribe = usePlace.subscribe((state, before) => {
    if (state.fix === before.fix && state.chosen === before.chosen) return;
    watchIfNeeded();
    followPlace();
  });
  // A fix may be in already; it is loaded by the first refresh.
  watchIfNeeded();
  return () => {
    unsubscribe();
    stopWatching?.();
  };
}

function onReconnect(): Stop {
  return useConnection.subscribe(({ isOnline }, before) => {
    if (isOnline && !before.isOnline) void refresh();
  });
}

/** Loads the conditions, and keeps them true until the returned function is called. */
export function keepCurrent(): Stop {
  const stops = [everyMinute(), whileStuck(), onReturn(), onMove(), onReconnect()];
  tick();
  void refresh(true);
  return () => stops.forEach((stop) => stop());
}
