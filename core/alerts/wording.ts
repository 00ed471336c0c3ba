import type { Bout, NextBout } from '../schemas/public';
import type { Translate } from '../texts/translator';
import { clockOf, MINUTE } from '../time';
import { cornerOf, opponentOf } from '../tournament/bouts';
import { expectedStart } from '../tournament/standing';
import { fullName, ringAndNumber } from '../wording/boxing';
import { fullDate, timeLeftText } from '../wording/dates';
import { capitalized } from '../wording/phrases';

export type ExpectedBout = Bout & Pick<NextBout, 'estimatedAt'>;

export function commas(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}

export function sentence(phrase: string): string {
  return phrase && `${capitalized(phrase)}.`;
}

/** The shape of every alert about a bout: whose it is and the news, the details, then the opponent. */
export function boutText(t: Translate, bout: Bout, boxerId: string, news: string, details: string): string {
  return [
    t('alerts.about', { boxer: fullName(bout[cornerOf(bout, boxerId)]), news }),
    details,
    t('alerts.opponent', { name: fullName(opponentOf(bout, boxerId)) }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "примерно в 10:55 (по расписанию 10:40)" */
function expectedText(t: Translate, { estimatedAt, plannedAt }: ExpectedBout): string {
  const [estimated, planned] = [estimatedAt, plannedAt].map((at) => at && clockOf(at));
  const expected = estimated ? t('alerts.around', { time: estimated }) : t('alerts.at', { time: planned! });
  return estimated && planned && estimated !== planned
    ? t('alerts.planned', { expected, time: planned })
    : expected;
}

/** "13 марта 2027, 10:40, ринг 2". A text outlives the day it was sent on, so it never says "tomorrow". */
export function placingText(t: Translate, bout: Bout | ExpectedBout, withDay: boolean): string {
  const { day, ring, plannedAt } = bout;
  const planned = plannedAt === null ? t('alerts.noTime') : clockOf(plannedAt);
  return commas(
    withDay && day !== null && fullDate(t, day),
    'estimatedAt' in bout ? expectedText(t, bout) : planned,
    ring !== null && t('boxing.ring', { ring }),
  );
}

/** "бой через 25 мин, примерно в 10:55 (по расписанию 10:40)" */
export function startText(t: Translate, bout: ExpectedBout, now: number): string {
  const left = (expectedStart(bout) ?? now) - now;
  if (left < MINUTE / 2) return t('alerts.startsNow');
  return commas(t('alerts.startsIn', { timeLeft: timeLeftText(t, left) }), expectedText(t, bout));
}

/** The ring alert as it reads at the instant `now`. The phone's own reminders use it too. */
export function ringAlertText(t: Translate, bout: ExpectedBout, boxerId: string, now: number): string {
  // A plan that the secretary has overtaken by hand says nothing about the time left.
  const preparing = commas(t('alerts.preparing'), bout.estimatedAt !== null && startText(t, bout, now));
  const news =
    bout.status === 'called'
      ? t('alerts.called')
      : bout.status === 'preparing'
        ? preparing
        : startText(t, bout, now);
  return boutText(t, bout, boxerId, news, sentence(ringAndNumber(t, bout)));
}
