import type { Bout } from '../schemas/public';
import type { Translate } from '../texts/translator';
import { isOver } from '../tournament/bouts';
import type { BoutChange } from '../tournament/difference';
import type { TournamentView } from '../tournament/view';
import { outcomeText, placeName, stageName } from '../wording/boxing';
import { aboutBout, type AlertDraft } from './draft';
import { boutText, commas, placingText, sentence } from './wording';

type Wording = (t: Translate, boxerId: string) => string;

function resultNews(view: TournamentView, before: Bout, after: Bout): Wording | undefined {
  if (before.winnerId === after.winnerId && before.resultType === after.resultType) return undefined;
  return (t, boxerId) => {
    const medal = view.bracket(after.categoryId).medals.find((each) => each.boxerId === boxerId);
    const details = sentence(commas(stageName(t, after.stage), medal && placeName(t, medal.place)));
    if (after.status !== 'finished') return boutText(t, after, boxerId, t('alerts.resultWithdrawn'), details);
    const outcome = outcomeText(t, after, boxerId);
    const news = before.status === 'finished' ? t('alerts.resultCorrected', { outcome }) : outcome;
    return boutText(t, after, boxerId, news, details);
  };
}

function scheduleNews(before: Bout, after: Bout, today: string): Wording | undefined {
  const withDay = before.day !== today || after.day !== today;
  const plainly =
    (news: 'boxing.boutCancelled' | 'alerts.restored' | 'alerts.placed'): Wording =>
    (t, boxerId) =>
      boutText(t, after, boxerId, t(news), after.day ? sentence(placingText(t, after, withDay)) : '');

  if (after.status === 'cancelled' && before.status !== 'cancelled') return plainly('boxing.boutCancelled');
  if (isOver(after)) return undefined;
  if (before.status === 'cancelled') return plainly('alerts.restored');
  if (before.day === after.day && before.ring === after.ring && before.plannedAt === after.plannedAt)
    return undefined;
  if (before.day === null && before.ring === null && after.day !== null) return plainly('alerts.placed');
  return (t, boxerId) => {
    const [was, is] = [placingText(t, before, withDay), placingText(t, after, withDay)];
    return boutText(t, after, boxerId, t('alerts.moved'), t('alerts.wasAndIs', { was, is }));
  };
}

/** The result and schedule alerts of one change to a bout that was public and still is. */
export function boutNews(view: TournamentView, change: BoutChange, today: string): AlertDraft[] {
  const { slotId, before, after } = change;
  if (!before || !after) return [];
  // The winner first: whoever follows both corners reads of the win. A newcomer gets a bracket alert instead.
  const boxerIds = [after.redBoxerId, after.blueBoxerId]
    .filter((boxerId) => boxerId === before.redBoxerId || boxerId === before.blueBoxerId)
    .sort((a, b) => Number(b === after.winnerId) - Number(a === after.winnerId));
  const news = [
    ['result', resultNews(view, before, after)],
    ['schedule', scheduleNews(before, after, today)],
  ] as const;
  return news.flatMap(([type, wording]) =>
    wording
      ? boxerIds.map((boxerId) => ({
          ...aboutBout(after, boxerId),
          type,
          key: `${type}/${slotId}/${after.version}`,
          text: (t: Translate) => wording(t, boxerId),
        }))
      : [],
  );
}
