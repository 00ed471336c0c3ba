import type { Bout } from '../schemas/public';
import type { Translate } from '../texts/translator';
import { clockOf, hallDay, MINUTE } from '../time';
import { cornerOf, opponentOf, ownTime, timeStillHolds } from '../tournament/bouts';
import { upcomingState } from '../tournament/standing';
import { LEAD_MINUTES } from '../vocabulary';
import { fullName, ringAndNumber } from '../wording/boxing';
import { fullDate, timeLeftText } from '../wording/dates';
import { capitalized } from '../wording/phrases';
import { estimatedClock, pauseText, shownStart, type AwaitedBout, type HallNow } from '../wording/start';
import type { Warning } from './due';

export function commas(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}

export function sentence(phrase: string): string {
  return phrase && `${capitalized(phrase)}.`;
}

/** "Пара №47." */
export function numberText(t: Translate, { number }: Bout): string {
  return sentence(ringAndNumber(t, { ring: null, number }));
}

function fromCorner(t: Translate, bout: Bout, boxerId: string, news: string, details: string[]): string {
  return [
    t('alerts.about', { boxer: fullName(bout[cornerOf(bout, boxerId)]), news }),
    ...details,
    t('alerts.opponent', { name: fullName(opponentOf(bout, boxerId)) }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The shape of all news about a bout: whose it is and the news, the details, its number, then the opponent. */
export function boutText(t: Translate, bout: Bout, boxerId: string, news: string, details = ''): string {
  return fromCorner(t, bout, boxerId, news, [details, numberText(t, bout)]);
}

/** "примерно в 10:55 (по расписанию 10:40)"; `null` when the estimate adds nothing to the plan. */
function estimateText(t: Translate, bout: AwaitedBout, now: number): string | null {
  const [time, planned] = [estimatedClock(bout, now), ownTime(bout)];
  const expected = time && t('alerts.around', { time });
  return expected && planned ? t('alerts.planned', { expected, time: clockOf(planned) }) : expected;
}

/** "13 марта 2027, 10:40, ринг 2". A text outlives the day it was sent on, so it never says "tomorrow". */
export function placingText(t: Translate, bout: AwaitedBout, withDay: boolean, now: number): string {
  const [{ day, ring }, planned] = [bout, ownTime(bout)];
  return commas(
    withDay && day !== null && fullDate(t, day),
    estimateText(t, bout, now) ?? (planned ? clockOf(planned) : t('alerts.noTime')),
    ring !== null && t('boxing.ring', { ring }),
  );
}

/** "бой через 25 мин, примерно в 10:55 (по расписанию 10:40)" */
function startText(t: Translate, bout: AwaitedBout, { now, utcOffset }: HallNow): string {
  const start = shownStart(bout, now);
  const left = start === null ? 0 : Date.parse(start) - now;
  if (left <= MINUTE) return t('alerts.startsNow');
  const anotherDay = left > LEAD_MINUTES.max * MINUTE && bout.day !== hallDay(now, utcOffset);
  return commas(
    t('alerts.startsIn', { timeLeft: timeLeftText(t, left) }),
    anotherDay && fullDate(t, bout.day!),
    estimateText(t, bout, now) ?? t('alerts.at', { time: clockOf(start!) }),
  );
}

function headline(t: Translate, warning: Warning, bout: AwaitedBout, now: number): string | null {
  if (bout.status === 'preparing') return t('alerts.preparing');
  if (warning === 'early' || warning === 'late') return t(`alerts.shifted.${warning}`);
  const state = warning === 'drift' && upcomingState(bout, now);
  return state === 'delayed' ? t('alerts.late') : state === 'early' ? t('alerts.early') : null;
}

/** A warning as it reads at one instant. The phone's own reminders use it too. */
export function warningText(
  t: Translate,
  warning: Warning,
  bout: AwaitedBout,
  boxerId: string,
  hall: HallNow,
): string {
  const news =
    bout.status === 'called'
      ? t('alerts.called')
      : commas(headline(t, warning, bout, hall.now), timeStillHolds(bout) && startText(t, bout, hall));
  return fromCorner(
    t,
    bout,
    boxerId,
    news,
    [pauseText(t, bout, hall.now) ?? '', ringAndNumber(t, bout)].map(sentence),
  );
}
