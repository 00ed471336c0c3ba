import type { Translate } from '../texts/translator';
import { addDays, MINUTE } from '../time';

/** Month and weekday names come from our texts: browsers and Hermes lack Kazakh ones. Days are "YYYY-MM-DD". */

function dayAndMonth(t: Translate, day: string): string {
  const date = new Date(day);
  return `${date.getUTCDate()} ${t('boxing.months').split(' ')[date.getUTCMonth()]}`;
}

/** "12 марта 2027" */
export function fullDate(t: Translate, day: string): string {
  return t('boxing.dateWithYear', { date: dayAndMonth(t, day), year: day.slice(0, 4) });
}

export function weekdayName(t: Translate, day: string): string {
  return t('boxing.weekdays').split(' ')[new Date(day).getUTCDay()]!;
}

/** "сегодня", "завтра", "12 марта", or the full date in another year. */
export function dayName(t: Translate, day: string, today: string): string {
  if (day === today) return t('boxing.today');
  if (day === addDays(today, 1)) return t('boxing.tomorrow');
  if (day === addDays(today, -1)) return t('boxing.yesterday');
  return day.slice(0, 4) === today.slice(0, 4) ? dayAndMonth(t, day) : fullDate(t, day);
}

/** "12–14 марта 2027" */
export function dateRange(t: Translate, first: string, last: string): string {
  if (first === last) return fullDate(t, first);
  if (first.slice(0, 4) !== last.slice(0, 4)) return `${fullDate(t, first)} – ${fullDate(t, last)}`;
  const start =
    first.slice(0, 7) === last.slice(0, 7) ? `${Number(first.slice(8))}–` : `${dayAndMonth(t, first)} – `;
  return t('boxing.dateWithYear', { date: start + dayAndMonth(t, last), year: last.slice(0, 4) });
}

/** "1 ч 5 мин", to the nearest minute and never under one. */
export function durationText(t: Translate, ms: number): string {
  const total = Math.max(1, Math.round(ms / MINUTE));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours > 0 && t('boxing.hours', { hours }), minutes > 0 && t('boxing.minutes', { minutes })]
    .filter(Boolean)
    .join(' ');
}

/** "через 25 мин" */
export function timeLeftText(t: Translate, ms: number): string {
  return t('boxing.timeLeft', { duration: durationText(t, ms) });
}
