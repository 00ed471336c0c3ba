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

/** "10:40", on the hall's clock. */
export function clockOf(instant: string): string {
  return instant.slice(11, 16);
}

export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
}
