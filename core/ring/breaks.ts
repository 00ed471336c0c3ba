import { found, invalidFields } from '../refusal';
import { DAY, nextMinute } from '../time';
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
