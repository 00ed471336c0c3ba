import { invalidFields } from '../refusal';
import type { BoutRecord, TournamentState, WriteMoment } from '../tournament/records';
import { editsOf, withEdits } from './ring-days';
import { RunningOrder } from './running-order';
import type { Turn } from './turns';

/** Makes a waiting bout the `place`-th of those that wait on its ring, counting from 1. */
export function placed(
  state: TournamentState,
  bout: BoutRecord,
  place: number,
  { now, birthYear }: WriteMoment,
): TournamentState {
  const order = new RunningOrder(state, birthYear);
  const ringDay = order.ringDayOf(bout);
  const waiting = ringDay ? order.queueAt(ringDay, now).waiting.map(({ turn }) => turn) : [];
  const own = waiting.find((turn) => turn.bout === bout);
  if (!ringDay || !own) throw invalidFields([['place', 'Only a bout that waits on a ring has a place.']]);
  if (waiting.indexOf(own) === Math.min(place, waiting.length) - 1) return state;

  const others = waiting.filter((turn) => turn !== own);
  const ahead = others.slice(0, place - 1);
  // A bout that was moved to a time drifts through the queue, so it makes a poor neighbour.
  const previous = ahead.filter(({ movedTo }) => movedTo === null).at(-1) ?? ahead.at(-1);
  const neighbour = previous ?? others[0]!;
  const joins = neighbour.edit.joins ?? (previous ? 'previous' : 'next');
  const turns: Turn[] = order.turns(ringDay).filter((turn) => turn !== own);
  turns.splice(turns.indexOf(neighbour) + (previous ? 1 : 0), 0, { ...own, edit: { ...own.edit, joins } });
  const edits = new Map(turns.map((turn) => [turn.bout.slotId, turn.edit]));
  const byes = Object.entries(editsOf(state, ringDay).turns).filter(([slotId]) => !edits.has(slotId));
  return withEdits(state, ringDay, [...edits, ...byes]);
}
