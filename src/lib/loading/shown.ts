import type { Slot } from './slot';

export type Shown<T> = { state: 'loading' | 'failed' } | { state: 'ready'; value: T };

/** A good value stays up while it reloads, and for a subscriber through a failure too. Otherwise a failure gives way to the spinner of its retry. */
export function shownFrom<T>({ value, failure, pending }: Slot<T>, keepsSaved: boolean): Shown<T> {
  if (value !== null && (failure === null || keepsSaved)) return { state: 'ready', value };
  return { state: pending ? 'loading' : 'failed' };
}
