import type { Advancing, TournamentDetail } from '../schemas/public';
import { isOver } from './bouts';
import { resolveBracket, stageOf } from './bracket';
import { allBouts } from './records';
import { runOf } from './run';
import { openBout } from './standing';
import type { TournamentView } from './view';

export function detailOf(view: TournamentView, now: number): TournamentDetail {
  const bouts = allBouts(view.state).filter((bout) => bout.public);
  const listed = allBouts(view.state).filter((bout) => bout.public || view.order.turnOf(bout));
  const openRounds = new Set(bouts.filter((bout) => !isOver(bout)).map((bout) => bout.round));
  return {
    ...view.header(now),
    currentRound:
      openRounds.size > 0
        ? Math.min(...openRounds)
        : Math.max(1, ...new Set(bouts.map((bout) => bout.round))),
    days: [...new Set(listed.flatMap(({ day }) => day ?? []))].sort(),
    boxerCount: view.participants().size,
  };
}

/** Who has come through a round, by a win or a bye, and has more to box. */
export function advancingOf(view: TournamentView): Advancing {
  const categories = view
    .categories()
    .filter(({ published }) => published)
    .map(({ id }) => {
      const state = view.state.categories.get(id)!;
      const boxers = state.category.draw
        .flatMap((boxerId) => (boxerId ? [runOf(view, boxerId)] : []))
        .filter(
          (run) =>
            run.stillIn &&
            !run.alone &&
            !run.place &&
            !run.withdrawn &&
            run.path[0]!.advances === run.boxerId,
        )
        .map((run) => {
          const bout = openBout(run) ?? null;
          return {
            boxer: view.corner(run.boxerId),
            stage: bout?.stage ?? stageOf(resolveBracket(state), run.path.length + 1),
            bout,
          };
        });
      return { category: view.category(id), boxers };
    });
  return { categories: categories.filter(({ boxers }) => boxers.length > 0) };
}
