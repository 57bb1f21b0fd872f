import type { Span } from '../time/span';
import type { Day } from './day';
import type { Hour } from './hour';

/** An unbroken run of a day's judged hours. */
export type Spell = Span & {
  hours: Hour[];
  /** The hour that follows it, which may lie beyond the judged ones. */
  next: Hour;
  /** The next hour is known to be free of it. Otherwise `end` is only how far it is known to last. */
  hasEnd: boolean;
};

/** The runs of hours in which something holds. `holds` gives null for an hour that cannot be said to be free of it. */
export function spellsOf({ hours, hourAfter }: Day, holds: (hour: Hour) => boolean | null): Spell[] {
  const spells: Spell[] = [];
  let run: Hour[] = [];
  hours.forEach((hour, index) => {
    if (holds(hour) !== true) return;
    run.push(hour);
    const next = hours[index + 1] ?? hourAfter;
    if (next !== hourAfter && holds(next) === true) return;
    spells.push({ start: (run[0] ?? hour).start, end: next.start, hours: run, next, hasEnd: holds(next) === false });
    run = [];
  });
  return spells;
}
