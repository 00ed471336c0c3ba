import type { Bout, BoxerRow, Standing } from '../schemas/public';
import type { Translate } from '../texts/translator';
import { clockOf, dayOf, hallDay, hallInstant } from '../time';
import { opponentOf } from '../tournament/bouts';
import { DEFAULT_UTC_OFFSET, type StandingState } from '../vocabulary';
import { outcomeText, ringAndNumber, stageName, standingName } from './boxing';
import { dayName } from './dates';
import { capitalized, dotted } from './phrases';
import {
  estimatedClock,
  hallDayName,
  pauseText,
  startClock,
  startLine,
  type AwaitedBout,
  type HallNow,
} from './start';

/** Phrases come in lower case, for the caller to join and capitalize. `null` means that there is nothing to say. */

export function hallNow({ tournament }: Pick<Standing, 'tournament'>, now: number): HallNow {
  return { now, utcOffset: tournament?.utcOffset ?? DEFAULT_UTC_OFFSET };
}

/** "10:43" for an instant of today, else "вчера 10:43". */
export function momentText(t: Translate, at: number, hall: HallNow): string {
  const instant = hallInstant(at, hall.utcOffset);
  const today = dayOf(instant) === hallDay(hall.now, hall.utcOffset);
  return today ? clockOf(instant) : `${hallDayName(t, dayOf(instant), hall)} ${clockOf(instant)}`;
}

/** "впереди 2 боя" */
export function queueText(t: Translate, { boutsAhead, status }: AwaitedBout): string | null {
  if (boutsAhead === null || status === 'called') return null;
  return boutsAhead === 0 ? t('following.firstInQueue') : t('following.ahead', { count: boutsAhead });
}

/** "на ринге: №45 Ким — Ли" */
export function inRingText(t: Translate, { inRing }: AwaitedBout): string | null {
  if (!inRing) return null;
  const number = inRing.number === null ? '' : `№${inRing.number} `;
  return t('following.inRing', { pair: `${number}${inRing.red.surname} — ${inRing.blue.surname}` });
}

/** "бой перенесён, было: 10:40, ринг 2" */
export function movedText(t: Translate, { movedFrom, day }: Bout, hall: HallNow): string | null {
  const was = [
    movedFrom?.day && movedFrom.day !== day && hallDayName(t, movedFrom.day, hall),
    movedFrom?.plannedAt && clockOf(movedFrom.plannedAt),
    movedFrom?.ring && t('boxing.ring', { ring: movedFrom.ring }),
  ].filter(Boolean);
  return was.length ? t('following.moved', { was: was.join(', ') }) : null;
}

/** "по часам телефона 08:55", for a phone whose clock is `offset` ms ahead of UTC and differs from the hall's. */
export function ownTimeText(t: Translate, instant: string, offset: number, now: number): string | null {
  const onPhone = (at: number): string => new Date(at + offset).toISOString();
  const own = onPhone(Date.parse(instant));
  if (clockOf(own) === clockOf(instant)) return null;
  const day = dayOf(own) === dayOf(instant) ? '' : `${dayName(t, dayOf(own), dayOf(onPhone(now)))} `;
  return t('following.ownTime', { time: day + clockOf(own) });
}

/** "вчера, 1/4 финала" */
export function occasionText(t: Translate, bout: Bout, hall: HallNow): string {
  const day = bout.day ?? (bout.finishedAt && dayOf(bout.finishedAt));
  return [day && hallDayName(t, day, hall), stageName(t, bout.stage)].filter(Boolean).join(', ');
}

/** "вчера, 1/4 финала: победа по очкам" */
export function resultText(t: Translate, bout: Bout, boxerId: string, hall: HallNow): string {
  return `${occasionText(t, bout, hall)}: ${outcomeText(t, bout, boxerId)}`;
}

/** The bout whose end put the boxer in this state, if there is one. */
export function decidingBout({ state, lastBout, tournament }: Standing): Bout | null {
  const decided = ['awaiting_pairs', 'out', 'medal', 'cancelled'].includes(state);
  return decided && lastBout?.tournamentId === tournament?.id ? lastBout : null;
}

/** What a state with no start to count down to means, as a sentence. */
export function standingHint(t: Translate, { state, lastBout }: Standing): string | null {
  switch (state) {
    // Medals show only once the final is over, though a semifinalist's is already sure.
    case 'out':
      return t(lastBout?.stage === 1 ? 'following.hint.bronze' : 'following.hint.out');
    case 'time_not_set':
    case 'queued':
    case 'scheduled':
    case 'early':
    case 'delayed':
    case 'preparing':
    case 'in_ring':
      return null;
    default:
      return t(`following.hint.${state}`);
  }
}

/** With these, the state says more than the next bout's time does. */
const TIMELESS: StandingState[] = ['in_ring', 'preparing', 'awaiting_result', 'opponent_withdrawn'];

/** A whole standing in one line: "Сегодня 10:40 · ринг 2 · пара №47 · соперник Ким", or "1 место · финал: победа по очкам". */
export function standingLine(t: Translate, boxer: Pick<BoxerRow, 'id' | 'standing'>, now: number): string {
  const { standing } = boxer;
  const { state, nextBout, lastBout } = standing;
  const hall = hallNow(standing, now);
  const name = standingName(t, standing);
  if (!nextBout) {
    if (!lastBout || state === 'cancelled') return name;
    const result = resultText(t, lastBout, boxer.id, hall);
    return state === 'out' && decidingBout(standing) ? capitalized(result) : dotted(name, result);
  }

  return capitalized(
    dotted(
      TIMELESS.includes(state) ? name : startLine(t, nextBout, hall),
      state === 'delayed' && !estimatedClock(nextBout, now) && name.toLowerCase(),
      ringAndNumber(t, nextBout),
      pauseText(t, nextBout, now),
      t('following.against', { name: opponentOf(nextBout, boxer.id).surname }),
    ),
  );
}

/** The least that a coach needs of one boxer among many: "≈ 12:40 · ринг 2 · пара №18", or the result. */
export function briefStanding(
  t: Translate,
  { id, standing }: Pick<BoxerRow, 'id' | 'standing'>,
  now: number,
): string {
  const [{ state, nextBout }, hall, name] = [standing, hallNow(standing, now), standingName(t, standing)];
  if (!nextBout) {
    const lost = state === 'out' && decidingBout(standing);
    return lost ? capitalized(outcomeText(t, lost, id)) : name;
  }
  const today = nextBout.day === hallDay(now, hall.utcOffset) && startClock(t, nextBout, now);
  const when = TIMELESS.includes(state) ? name : today || startLine(t, nextBout, hall);
  return capitalized(dotted(when, ringAndNumber(t, nextBout)));
}
