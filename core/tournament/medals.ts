import type { Place } from '../vocabulary';
import { slotOf, type Line, type ResolvedBracket, type Slot } from './bracket';

function loserOf(slot: Slot | undefined): Line {
  if (slot?.bout?.status !== 'finished') return null;
  return slot.advances === slot.red ? slot.blue : slot.red;
}

/** Empty until the final is over. A lone entrant has no final, and so no medal. */
export function medalsOf(bracket: ResolvedBracket): { place: Place; boxerId: string }[] {
  const { final } = bracket;
  if (!final || final.round > bracket.publicRounds || final.advances === undefined) return [];
  const thirds = [0, 1]
    .map((side) => loserOf(slotOf(bracket, { round: final.round - 1, position: 2 * final.position + side })))
    .filter(Boolean);
  const places: [Place, Line][] = [
    ['1', final.advances],
    ['2', loserOf(final)],
    ['3a', thirds[0]],
    ['3b', thirds[1]],
  ];
  return places.flatMap(([place, boxerId]) => (boxerId ? [{ place, boxerId }] : []));
}
