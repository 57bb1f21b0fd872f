/** Holds a way to end each piece of work that is running, so that all can be ended together. */
export type Scope = Set<() => void>;

/**
 * Rejects with `onTimeout()` once `ms` have passed, and aborts the work's signal then, even if the work ignores it.
 * `scope` can end it early in the same way.
 */
export async function withDeadline<T>(
  ms: number,
  onTimeout: () => Error,
  work: (signal: AbortSignal) => Promise<T>,
  scope?: Scope,
): Promise<T> {
  const controller = new AbortController();
  let expire = (): void => {};
  const expired = new Promise<never>((_resolve, reject) => {
    expire = () => {
      reject(onTimeout());
      controller.abort();
    };
  });
  const timer = setTimeout(expire, ms);
  scope?.add(expire);
  try {
    return await Promise.race([work(controller.signal), expired]);
  } finally {
    clearTimeout(timer);
    scope?.delete(expire);
  }
}

/** Resolves when `work` has ended, well or not, or after `ms` at the latest. */
export async function waitAtMost(ms: number, work: Promise<unknown>): Promise<void> {
  await withDeadline(
    ms,
    () => new Error('Waited long enough'),
    () => work,
  ).catch(() => null);
}
