import type { Bout, BoutOutlook } from '../schemas/public';
import type { Translate } from '../texts/translator';
import { clockOf, DAY, dayOf, hallDay, hallInstant, MINUTE, offsetOf } from '../time';
import { isWaiting, isWithdrawn, ownTime, timeStillHolds } from '../tournament/bouts';
import { dayName, timeLeftText } from './dates';
import { dotted } from './phrases';

/** When a bout starts. Phrases come in lower case, and `null` means that there is nothing to say. */

export type AwaitedBout = Bout & BoutOutlook;

/** When a standing is read: the server's time, and the hall's offset. */
export interface HallNow {
  now: number;
  utcOffset: string;
}

/** Further off than this, an estimate is not good to the minute. */
const ROUGH = { beyond: 45 * MINUTE, step: 5 * MINUTE };

export function hallDayName(t: Translate, day: string, { now, utcOffset }: HallNow): string {
  return dayName(t, day, hallDay(now, utcOffset));
}

/** The instant to show: the estimate, no more exact than it deserves, or else the bout's own time. */
export function shownStart(bout: AwaitedBout, now: number): string | null {
  const [{ estimatedAt }, planned] = [bout, ownTime(bout)];
  if (estimatedAt === null || (planned && clockOf(planned) === clockOf(estimatedAt))) return planned;
  const at = Date.parse(estimatedAt);
  const shown = at - now > ROUGH.beyond ? Math.round(at / ROUGH.step) * ROUGH.step : at - (at % MINUTE);
  return hallInstant(shown, offsetOf(estimatedAt));
}

/** The estimate's clock time, when it says something that the plan does not. */
export function estimatedClock(bout: AwaitedBout, now: number): string | null {
  const start = shownStart(bout, now);
  return start === null || start === ownTime(bout) || !isWaiting(bout) ? null : clockOf(start);
}

/** "10:40", or "≈ 10:55 (по расписанию 10:40)": an estimate never hides the plan. */
export function startClock(t: Translate, bout: AwaitedBout, now: number): string | null {
  const [estimated, own] = [estimatedClock(bout, now), ownTime(bout)];
  const planned = own && clockOf(own);
  if (!estimated) return planned;
  return `≈\u00A0${estimated}${planned ? ` (${t('following.plannedAt', { time: planned })})` : ''}`;
}

/** "сегодня". A late ring's estimate may lie past midnight. */
export function startDayName(t: Translate, bout: AwaitedBout, hall: HallNow): string | null {
  const start = shownStart(bout, hall.now);
  return bout.day && hallDayName(t, start ? dayOf(start) : bout.day, hall);
}

/** "сегодня ≈ 10:55 (по расписанию 10:40)" */
export function startLine(t: Translate, bout: AwaitedBout, hall: HallNow): string {
  const [day, clock] = [startDayName(t, bout, hall), startClock(t, bout, hall.now)];
  return clock ? `${day} ${clock}` : dotted(day, t('following.noTime'));
}

/** The time to the expected start, while that is worth counting: within a day, and not past. */
export function timeToStart(bout: AwaitedBout, now: number): number | null {
  const known = isWaiting(bout) && timeStillHolds(bout);
  const start = known && !isWithdrawn(bout) ? shownStart(bout, now) : null;
  const left = start === null ? 0 : Date.parse(start) - now;
  return left > 0 && left < DAY ? left : null;
}

/** "перерыв до 13:00", or "начало боёв в 10:00" while the bout's session has yet to open. */
export function pauseText(t: Translate, bout: AwaitedBout, now: number): string | null {
  const [resumes, opens] = [bout.breakUntil, bout.opensAt].map((at) =>
    at && Date.parse(at) > now ? at : null,
  );
  if (resumes && (opens ?? '') <= resumes) return t('following.breakUntil', { time: clockOf(resumes) });
  return opens && ownTime(bout) === null ? t('following.opensAt', { time: clockOf(opens) }) : null;
}

/** "через 12 мин". A bout is "вот-вот" only when its turn has come, never because its planned time has passed. */
export function countdownText(t: Translate, bout: AwaitedBout, now: number): string | null {
  const left = timeToStart(bout, now);
  const summoned = bout.status === 'preparing' || (bout.status === 'scheduled' && bout.estimatedAt !== null);
  if (summoned && (bout.boutsAhead ?? 0) <= 1 && (left ?? 0) <= MINUTE) return t('following.anyMoment');
  return left === null ? null : timeLeftText(t, left);
}
