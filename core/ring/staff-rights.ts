import { Refusal } from '../refusal';
import type { BoutPatch } from '../schemas/organizer';
import { hallDay } from '../time';
import type { TournamentView } from '../tournament/view';

const MOVES = ['ring', 'place', 'number', 'plannedTime'] as const;

/** Ring staff run any public bout, but move only today's, and not to another day. */
export function refuseBeyondStaff(view: TournamentView, id: string, patch: BoutPatch, now: number): void {
  const bout = view.bout(id);
  // Even a change of nothing would be answered with the hidden pair.
  if (!bout) throw new Refusal('bout_hidden', `Bout ${id} is not public.`);
  const [today, ringDay] = [hallDay(now, view.state.tournament.utcOffset), view.order.ringDayOf(bout)];
  const overruns = ringDay !== undefined && ringDay.day < today && !view.queue(ringDay, now).over;
  const moves = MOVES.some((field) => patch[field] !== undefined);
  const leaves = patch.ring === null || (patch.day !== undefined && patch.day !== bout.day);
  if (leaves || (moves && bout.day !== today && !overruns))
    throw new Refusal('forbidden', "Ring staff move only today's bouts, within or between rings.");
}
