import { createHash } from 'node:crypto';
import { at, FIRST_DAY, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { addDays, clockOf, hallInstant, MINUTE } from '@boxing/core/time';

export const SLOT_MINUTES = 10;
const BOUTS_BEFORE_LUNCH = 20;
const LUNCH_MINUTES = 60;
/** From the planned opening to the first bout after lunch. */
export const AFTERNOON_MINUTES = BOUTS_BEFORE_LUNCH * SLOT_MINUTES + LUNCH_MINUTES;

export type Luck = ReturnType<typeof luckOf>;
export type Plan = ReturnType<typeof planOf>;

export function luckOf(seed: number) {
  let draws = 0;
  const next = () => createHash('sha256').update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    between: (low: number, high: number) => low + next() * (high - low),
    chance: (share: number) => next() < share,
    pick: <T>(list: readonly T[]) => list[Math.floor(next() * list.length)]!,
  };
}

export const hallClock = (instant: number) => clockOf(hallInstant(instant, '+05:00'));

function drawOf(boxerIds: string[]) {
  const pairs = 2 ** Math.ceil(Math.log2(Math.max(2, boxerIds.length))) / 2;
  return boxerIds.slice(0, pairs).flatMap((boxerId, pair) => [boxerId, boxerIds[pairs + pair] ?? null]);
}

/** Categories of 3 to 14 with byes, early rounds first, spread evenly over the days and rings. */
export function planOf(luck: Luck, size: { boxers: number; days: number; rings: number }) {
  const boxerIds = lines('b', size.boxers);
  const draws = [];
  while (boxerIds.length > 0) draws.push(drawOf(boxerIds.splice(0, luck.between(3, 15))));
  const document = tournamentOf('t', draws);

  const roundsLeft = ({ categoryId, round }: { categoryId: string; round: number }) =>
    Math.log2(document.categories.find(({ id }) => id === categoryId)!.draw.length) - round;
  const perDay = Math.ceil(document.bouts.length / size.days);
  document.bouts.sort((a, b) => roundsLeft(b) - roundsLeft(a));
  document.bouts.forEach((bout, index) => {
    const turn = Math.floor((index % perDay) / size.rings);
    const minutes = turn * SLOT_MINUTES + (turn < BOUTS_BEFORE_LUNCH ? 0 : LUNCH_MINUTES);
    bout.number = index + 1;
    bout.day = addDays(FIRST_DAY, Math.floor(index / perDay));
    bout.ring = 1 + ((index % perDay) % size.rings);
    bout.plannedTime = hallClock(Date.parse(at('09:00')) + minutes * MINUTE);
  });
  return document;
}
