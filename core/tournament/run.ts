import type { Bout } from '../schemas/public';
import type { Place } from '../vocabulary';
import { pathOf, resolveBracket, type Slot } from './bracket';
import { medalsOf } from './medals';
import type { Participant } from './participants';
import type { TournamentView } from './view';

/** One boxer's way through one tournament, as far as it is public. */
export interface Run extends Participant {
  view: TournamentView;
  boxerId: string;
  path: Slot[];
  bouts: Bout[];
  place: Place | null;
  /** Drawn, and has neither lost nor had a bout cancelled. */
  stillIn: boolean;
  alone: boolean;
}

/** Takes one of the view's participants. */
export function runOf(view: TournamentView, boxerId: string): Run {
  const participant = view.participants().get(boxerId)!;
  const run = { view, boxerId, ...participant };
  if (participant.line === null)
    return { path: [], bouts: [], place: null, stillIn: false, alone: false, ...run };

  const bracket = resolveBracket(view.state.categories.get(participant.categoryId!)!);
  const path = pathOf(bracket, boxerId, participant.line);
  return {
    path,
    bouts: path.flatMap(({ bout }) => (bout ? [view.present(bout)] : [])),
    place: medalsOf(bracket).find((medal) => medal.boxerId === boxerId)?.place ?? null,
    stillIn: path.every(({ advances }) => advances === undefined || advances === boxerId),
    alone: bracket.entrants === 1,
    ...run,
  };
}
