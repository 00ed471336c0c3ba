import type { Bout } from '../schemas/public';
import { resolveBracket } from './bracket';
import { sameValue, type BoutRecord, type CategoryState } from './records';
import type { TournamentView } from './view';

/** One slot of a bracket. `null` is a bout that the public could not, or can no longer, see. */
export interface BoutChange {
  slotId: string;
  before: Bout | null;
  after: Bout | null;
}

export interface CategoryChange {
  categoryId: string;
  /** The draw as the public sees it; empty while it is unpublished. */
  drawBefore: (string | null)[];
  drawAfter: (string | null)[];
  publicRoundsBefore: number;
  publicRoundsAfter: number;
  bouts: BoutChange[];
}

function publicPart(state: CategoryState | undefined): {
  draw: (string | null)[];
  rounds: number;
  bouts: Map<string, BoutRecord>;
} {
  return {
    draw: state?.category.published ? state.category.draw : [],
    rounds: state ? resolveBracket(state).publicRounds : 0,
    bouts: new Map(state?.bouts.filter((bout) => bout.public).map((bout) => [bout.slotId, bout])),
  };
}

/** What the public can tell apart in two views of a tournament. Only the categories that a write touched are compared. */
export function differenceOf(
  before: TournamentView | undefined,
  after: TournamentView | undefined,
): CategoryChange[] {
  const ids = new Set([
    ...(before?.state.categories.keys() ?? []),
    ...(after?.state.categories.keys() ?? []),
  ]);
  return [...ids].flatMap((categoryId) => {
    const states = [before, after].map((view) => view?.state.categories.get(categoryId));
    if (states[0] === states[1]) return [];
    const [was, is] = [publicPart(states[0]), publicPart(states[1])];
    const bouts = [...new Set([...was.bouts.keys(), ...is.bouts.keys()])].flatMap((slotId) => {
      const [old, current] = [was.bouts.get(slotId), is.bouts.get(slotId)];
      if (old?.version === current?.version) return [];
      return [
        {
          slotId,
          before: old ? before!.present(old) : null,
          after: current ? after!.present(current) : null,
        },
      ];
    });
    if (bouts.length === 0 && was.rounds === is.rounds && sameValue(was.draw, is.draw)) return [];
    return [
      {
        categoryId,
        drawBefore: was.draw,
        drawAfter: is.draw,
        publicRoundsBefore: was.rounds,
        publicRoundsAfter: is.rounds,
        bouts,
      },
    ];
  });
}
