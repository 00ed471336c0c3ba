import type { Bout } from '../schemas/public';
import type { Translate } from '../texts/translator';
import { hallDay } from '../time';
import { isOver, pairOf } from '../tournament/bouts';
import type { BoutChange } from '../tournament/difference';
import type { WriteMoment } from '../tournament/records';
import type { TournamentView } from '../tournament/view';
import { outcomeText, placeName, stageName } from '../wording/boxing';
import type { AwaitedBout, HallNow } from '../wording/start';
import { aboutBout, type AlertDraft } from './draft';
import { toldStart } from './due';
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

function scheduleNews(
  before: AwaitedBout,
  after: AwaitedBout,
  { now, utcOffset }: HallNow,
): Wording | undefined {
  const withDay = [before, after].some(({ day }) => day !== hallDay(now, utcOffset));
  const placing = (t: Translate, bout: AwaitedBout): string => placingText(t, bout, withDay, now);
  const plainly =
    (news: 'boxing.boutCancelled' | 'alerts.restored' | 'alerts.placed', bout = after): Wording =>
    (t, boxerId) =>
      boutText(t, after, boxerId, t(news), bout.day ? sentence(placing(t, bout)) : '');

  if (after.status === 'cancelled' && before.status !== 'cancelled')
    return plainly('boxing.boutCancelled', before);
  if (isOver(after)) return undefined;
  if (before.status === 'cancelled') return plainly('alerts.restored');
  if (before.day === after.day && before.ring === after.ring && before.plannedAt === after.plannedAt)
    return undefined;
  if (before.day === null && before.ring === null && after.day !== null) return plainly('alerts.placed');
  return (t, boxerId) => {
    const [was, is] = [placing(t, before), placing(t, after)];
    return boutText(t, after, boxerId, t('alerts.moved'), t('alerts.wasAndIs', { was, is }));
  };
}

/** The result and schedule alerts of one change to a bout that was public and still is. */
export function boutNews(
  was: TournamentView,
  view: TournamentView,
  change: BoutChange,
  { now }: WriteMoment,
): AlertDraft[] {
  const { slotId, before, after } = change;
  if (!before || !after) return [];
  // The winner first: whoever follows both corners reads of the win. A newcomer gets a bracket alert instead.
  const boxerIds = pairOf(after)
    .filter((boxerId) => pairOf(before).includes(boxerId))
    .sort((a, b) => Number(b === after.winnerId) - Number(a === after.winnerId));
  const [awaited, { utcOffset }] = [view.awaited(after, now), view.state.tournament];
  const news = [
    ['result', resultNews(view, before, after)],
    ['schedule', scheduleNews(was.awaited(before, now), awaited, { now, utcOffset })],
  ] as const;
  return news.flatMap(([type, wording]) =>
    wording
      ? boxerIds.map((boxerId) => ({
          ...aboutBout(after, boxerId),
          type,
          key: `${type}/${slotId}/${after.version}`,
          start: toldStart(awaited),
          text: (t: Translate) => wording(t, boxerId),
        }))
      : [],
  );
}
