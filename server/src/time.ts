export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type Clock = () => Date;

export function after(instant: Date, ms: number): Date {
  return new Date(instant.getTime() + ms);
}

export function before(instant: Date, ms: number): Date {
  return after(instant, -ms);
}
