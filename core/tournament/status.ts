import { hallDay } from '../time';
import type { TournamentStatus } from '../vocabulary';
import type { TournamentRecord } from './records';

/** The organizer's word, or else the hall's date, the last day included. */
export function tournamentStatus(tournament: TournamentRecord, now: number): TournamentStatus {
  if (tournament.status) return tournament.status;
  const today = hallDay(now, tournament.utcOffset);
  if (today < tournament.startDate) return 'upcoming';
  return today > tournament.endDate ? 'finished' : 'ongoing';
}
