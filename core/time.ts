/** Hall time, from a fixed offset such as "+05:00" and never from a time-zone database. Instants are epoch ms. */

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function offsetMs(utcOffset: string): number {
  return -Date.parse(`1970-01-01T00:00:00${utcOffset}`);
}

/** "2027-03-12T10:40:00+05:00" */
export function hallInstant(at: number, utcOffset: string): string {
  return new Date(at + offsetMs(utcOffset)).toISOString().slice(0, 19) + utcOffset;
}

export function hallDay(at: number, utcOffset: string): string {
  return dayOf(hallInstant(at, utcOffset));
}

export function plannedInstant(day: string | null, time: string | null, utcOffset: string): string | null {
  return day && time ? `${day}T${time}:00${utcOffset}` : null;
}

export function dayOf(instant: string): string {
  return instant.slice(0, 10);
}

/** "+05:00" */
export function offsetOf(instant: string): string {
  return instant.slice(19);
}

/** "10:40", on the hall's clock. */
export function clockOf(instant: string): string {
  return instant.slice(11, 16);
}

export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
}

export function startOfDay(day: string, utcOffset: string): number {
  return Date.parse(plannedInstant(day, '00:00', utcOffset)!);
}

/** The first whole minute that is not before `at`. */
export function nextMinute(at: number): number {
  return Math.ceil(at / MINUTE) * MINUTE;
}

/**
 * The clock as queues and estimates read it, in minutes: a whole minute itself, and the middle of the minute for any
 * instant inside one. What is worked out at one instant therefore holds for as long as this stays the same.
 */
export function minuteOf(at: number): number {
  return (Math.floor(at / MINUTE) + Math.ceil(at / MINUTE)) / 2;
}
