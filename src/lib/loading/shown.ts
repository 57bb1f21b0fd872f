import type { Slot } from './slot';

export type Shown<T> = { state: 'loading' | 'failed' } | { state: 'ready'; value: T };

/** A good value stays up while it reloads. A failure gives way to the spinner of its retry. */
export function shownFrom<T>({ value, failure, pending }: Slot<T>): Shown<T> {
  if (value !== null && failure === null) return { state: 'ready', value };
  return { state: pending ? 'loading' : 'failed' };
}
