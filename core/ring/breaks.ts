import { found, invalidFields } from '../refusal';
import { DAY, hallDay, hallInstant, HOUR, MINUTE, nextMinute, startOfDay } from '../time';
import { withRing, type TournamentState } from '../tournament/records';

/** Announces or moves a break, or with `null` ends it. Past breaks are kept, so that none is taken for a slow bout. */
export function withBreak(
  state: TournamentState,
  ring: number,
  until: number | null,
  now: number,
): TournamentState {
  found(ring <= state.tournament.rings ? ring : null, 'ring');
  if (until !== null && (until <= now || until > now + DAY)) throw invalidFields([['until', 'break']]);
  const breaks = state.rings.get(ring)?.breaks ?? [];
  const running = breaks.find((each) => each.until > now);
  if (!running && until === null) return state;
  const changed = { from: running?.from ?? now, until: until === null ? now : nextMinute(until) };
  return withRing(state, ring, () => ({ breaks: [...breaks.filter((each) => each !== running), changed] }));
}

/** A time further ahead than this is a slip for one that has just passed. */
const LONGEST_TYPED = 12 * HOUR;

/** The coming instant that staff mean by "13:30", "13.30" or "1330"; `null` if there is none. */
export function breakEndOf(typed: string, now: number, utcOffset: string): string | null {
  const [, hours, minutes] = /^([01]?\d|2[0-3])[:.,\s-]?([0-5]\d)$/.exec(typed.trim()) ?? [];
  const today =
    startOfDay(hallDay(now, utcOffset), utcOffset) + Number(hours) * HOUR + Number(minutes) * MINUTE;
  const end = today > now ? today : today + DAY;
  return end - now <= LONGEST_TYPED ? hallInstant(end, utcOffset) : null;
}
