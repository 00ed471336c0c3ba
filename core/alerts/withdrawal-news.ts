import type { Translate } from '../texts/translator';
import { cornerOf, isOver, isWithdrawn, pairOf } from '../tournament/bouts';
import type { CategoryChange } from '../tournament/difference';
import type { WriteMoment } from '../tournament/records';
import { runOf, type Run } from '../tournament/run';
import type { TournamentView } from '../tournament/view';
import { fullName } from '../wording/boxing';
import { aboutBout, type AlertDraft } from './draft';
import { toldStart } from './due';
import { boutText, numberText, placingText, sentence } from './wording';

function newsOfRun(
  { view, boxerId, categoryId, bouts, withdrawn }: Run,
  { revision, now }: WriteMoment,
): AlertDraft[] {
  const open = bouts.find((bout) => !isOver(bout));
  if (!open) {
    const text = (t: Translate): string =>
      t('alerts.about', {
        boxer: fullName(view.corner(boxerId)),
        news: t(withdrawn ? 'alerts.withdrawn' : 'alerts.reinstated'),
      });
    const about = { boxerId, tournamentId: view.id, categoryId: categoryId!, boutId: null };
    return [{ ...about, type: 'schedule', key: `entry/${boxerId}/${revision}`, text }];
  }
  const bout = view.awaited(open, now);
  return pairOf(bout).map((id) => ({
    ...aboutBout(bout, id),
    type: 'schedule',
    key: `schedule/${view.slotIdOf(bout)}/${revision}`,
    start: toldStart(bout),
    text: (t) =>
      isWithdrawn(bout)
        ? boutText(t, bout, id, t(isWithdrawn(bout, id) ? 'alerts.withdrawn' : 'alerts.opponentWithdrawn'))
        : boutText(t, bout, id, t('alerts.restored'), sentence(placingText(t, bout, true, now))),
  }));
}

/** Tells of each drawn boxer who was still in and has withdrawn, or has come back. The opponent's followers hear too. */
export function withdrawalNews(
  before: TournamentView,
  after: TournamentView,
  moment: WriteMoment,
): AlertDraft[] {
  if (before.state.entries === after.state.entries) return [];
  return [...after.participants()]
    .filter(([id, { withdrawn }]) => before.participants().get(id)?.withdrawn === !withdrawn)
    .map(([id]) => runOf(after, id))
    .filter((run) => run.stillIn && !run.place)
    .flatMap((run) => newsOfRun(run, moment));
}

/** Tells of each pair that will not box because one of the two has left the public draw. It names no opponent. */
export function undrawnNews({ bouts, drawAfter }: CategoryChange, { revision }: WriteMoment): AlertDraft[] {
  return bouts.flatMap(({ slotId, before, after }) => {
    if (!before || isOver(before) || pairOf(before).every((id) => drawAfter.includes(id))) return [];
    // One who keeps the bout against somebody else is told by the bracket alert.
    const dropped = pairOf(before).filter((id) => !after || !pairOf(after).includes(id));
    return dropped.map((boxerId) => ({
      ...aboutBout(before, boxerId),
      boutId: null,
      type: 'schedule',
      key: `schedule/${slotId}/${revision}`,
      text: (t: Translate) =>
        [
          t('alerts.about', {
            boxer: fullName(before[cornerOf(before, boxerId)]),
            news: t('alerts.undrawn'),
          }),
          numberText(t, before),
        ]
          .filter(Boolean)
          .join(' '),
    }));
  });
}
