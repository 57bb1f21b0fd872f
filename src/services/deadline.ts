/** Rejects with `onAbort()` as soon as `signal` aborts, even if the work ignores the signal and never settles. */
export function untilAborted<T>(signal: AbortSignal, onAbort: () => Error, work: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const abort = (): void => reject(onAbort());
    if (signal.aborted) return abort();
    signal.addEventListener('abort', abort);
    work()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', abort));
  });
}

/** Aborts the work and rejects with `onTimeout()` once `ms` have passed, or sooner if `parent` aborts. */
export function withDeadline<T>(
  ms: number,
  onTimeout: () => Error,
  work: (signal: AbortSignal) => Promise<T>,
  parent?: AbortSignal,
): Promise<T> {
  // Unlike `AbortSignal.timeout`, this timer can be cleared when the work ends.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), ms);
  const signal = parent ? AbortSignal.any([parent, deadline.signal]) : deadline.signal;
  return untilAborted(signal, onTimeout, () => work(signal)).finally(() => clearTimeout(timer));
}

/** Resolves when `work` has ended, well or not, or after `ms` at the latest. */
export async function waitAtMost(ms: number, work: Promise<unknown>): Promise<void> {
  await withDeadline(ms, Error, () => work).catch(() => null);
}
