import type { StandingState } from '@boxing/core/vocabulary';
import type { IconName } from '../kit';
import type { Tone } from '../theme';

export const STANDING_LOOKS: Record<StandingState, { icon: IconName; tone: Tone }> = {
  not_entered: { icon: 'event-note', tone: 'neutral' },
  awaiting_draw: { icon: 'hourglass-top', tone: 'neutral' },
  no_opponent: { icon: 'person-off', tone: 'neutral' },
  bye: { icon: 'double-arrow', tone: 'green' },
  time_not_set: { icon: 'pending', tone: 'neutral' },
  scheduled: { icon: 'schedule', tone: 'green' },
  delayed: { icon: 'update', tone: 'amber' },
  preparing: { icon: 'directions-run', tone: 'amber' },
  in_ring: { icon: 'sports-mma', tone: 'solid' },
  awaiting_pairs: { icon: 'check-circle', tone: 'green' },
  out: { icon: 'flag', tone: 'neutral' },
  medal: { icon: 'emoji-events', tone: 'amber' },
  cancelled: { icon: 'event-busy', tone: 'neutral' },
  withdrawn: { icon: 'remove-circle-outline', tone: 'neutral' },
};

/** The states that last minutes, and so mislead when they come from an old copy. */
export function isFleeting(state: StandingState): boolean {
  return state === 'in_ring' || state === 'preparing';
}
