import type { Translate } from '../texts/translator';
import { pairOf } from '../tournament/bouts';
import { resolveBracket } from '../tournament/bracket';
import type { CategoryChange } from '../tournament/difference';
import { sameValue, type WriteMoment } from '../tournament/records';
import { runOf, type Run } from '../tournament/run';
import { openBout } from '../tournament/standing';
import type { TournamentView } from '../tournament/view';
import { categoryName, fullName, placeName, stageName } from '../wording/boxing';
import type { AlertDraft } from './draft';
import { boutText, placingText, sentence } from './wording';

interface Announcement {
  headline: 'drawn' | 'redrawn' | 'newRound' | 'newPair';
  boxerIds: (string | null)[];
}

function announcementOf(view: TournamentView, change: CategoryChange): Announcement {
  const { categoryId, drawBefore, drawAfter: boxerIds, publicRoundsBefore, publicRoundsAfter } = change;
  if (!sameValue(drawBefore, boxerIds))
    return { headline: drawBefore.length === 0 ? 'drawn' : 'redrawn', boxerIds };
  // Rounds past the final are only the empty half of a draw.
  const finalRound = resolveBracket(view.state.categories.get(categoryId)!).final?.round ?? 0;
  if (Math.min(publicRoundsAfter, finalRound) > publicRoundsBefore) return { headline: 'newRound', boxerIds };
  // A corrected winner has changed a pair that was already public.
  const repaired = change.bouts.flatMap(({ before, after }) =>
    after && !(before && sameValue(pairOf(before).sort(), pairOf(after).sort())) ? pairOf(after) : [],
  );
  return { headline: 'newPair', boxerIds: repaired };
}

function nextStepText(t: Translate, run: Run, now: number): string {
  const bout = openBout(run);
  if (bout) {
    const when = bout.day === null ? '' : sentence(placingText(t, run.view.awaited(bout, now), true, now));
    return boutText(t, bout, run.boxerId, stageName(t, bout.stage), when);
  }
  const state = run.alone ? 'no_opponent' : run.path.at(-1)?.kind === 'bye' ? 'bye' : 'awaiting_pairs';
  const news = run.place ? placeName(t, run.place) : t(`boxing.standing.${state}`).toLowerCase();
  return t('alerts.about', { boxer: fullName(run.view.corner(run.boxerId)), news });
}

/** The bracket alerts of one write to a category, for the followers of those still in it. */
export function bracketNews(
  view: TournamentView,
  change: CategoryChange,
  { revision, now }: WriteMoment,
): AlertDraft[] {
  const { categoryId, drawAfter } = change;
  if (drawAfter.length === 0) return [];
  const { headline, boxerIds } = announcementOf(view, change);
  if (boxerIds.length === 0) return [];
  const { bouts, publicRounds } = view.bracket(categoryId);
  const pairs = bouts
    .filter((bout) => bout.round === publicRounds)
    .map((bout) => [...pairOf(bout), bout.day, bout.ring, bout.plannedAt]);
  const news = JSON.stringify([drawAfter, publicRounds, pairs]);

  return boxerIds
    .flatMap((boxerId) => (boxerId === null ? [] : [runOf(view, boxerId)]))
    .filter((run) => run.stillIn && !run.withdrawn)
    .map((run) => ({
      type: 'bracket',
      key: `bracket/${categoryId}/${revision}`,
      boxerId: run.boxerId,
      tournamentId: view.id,
      categoryId,
      boutId: null,
      news,
      text: (t) =>
        `${t(`alerts.${headline}`, { category: categoryName(t, view.category(categoryId)) })} ${nextStepText(t, run, now)}`,
    }));
}
