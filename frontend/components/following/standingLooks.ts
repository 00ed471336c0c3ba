import type { StandingState } from '@boxing/core/vocabulary';
import type { IconName } from '../kit';
import type { Colour, Tone } from '../theme';

export const STANDING_LOOKS: Record<StandingState, { icon: IconName; tone: Tone }> = {
  not_entered: { icon: 'event-note', tone: 'neutral' },
  awaiting_draw: { icon: 'hourglass-top', tone: 'neutral' },
  no_opponent: { icon: 'person-off', tone: 'neutral' },
  bye: { icon: 'double-arrow', tone: 'green' },
  time_not_set: { icon: 'pending', tone: 'neutral' },
  queued: { icon: 'format-list-numbered', tone: 'green' },
  scheduled: { icon: 'schedule', tone: 'green' },
  early: { icon: 'double-arrow', tone: 'amber' },
  delayed: { icon: 'update', tone: 'amber' },
  opponent_withdrawn: { icon: 'person-off', tone: 'amber' },
  preparing: { icon: 'directions-run', tone: 'amber' },
  in_ring: { icon: 'sports-mma', tone: 'solid' },
  awaiting_result: { icon: 'hourglass-top', tone: 'neutral' },
  awaiting_pairs: { icon: 'check-circle', tone: 'green' },
  out: { icon: 'flag', tone: 'neutral' },
  medal: { icon: 'emoji-events', tone: 'amber' },
  cancelled: { icon: 'event-busy', tone: 'neutral' },
  withdrawn: { icon: 'remove-circle-outline', tone: 'neutral' },
};

export function accentOf(state: StandingState): Colour {
  const { tone } = STANDING_LOOKS[state];
  return tone === 'neutral' ? 'quiet' : tone === 'amber' ? 'amber' : 'green';
}

/** The states that last minutes, and so mislead when they come from an old copy. */
export function isFleeting(state: StandingState): boolean {
  return state === 'in_ring' || state === 'preparing';
}
