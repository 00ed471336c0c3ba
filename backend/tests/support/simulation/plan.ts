import { createHash } from 'node:crypto';
import { at, FIRST_DAY, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { addDays, clockOf, hallInstant, MINUTE } from '@boxing/core/time';

const SLOT_MINUTES = 10;
/** Of the other two, ring 2 prints a session's opening on its first row, and ring 3 on every row. */
export const TIMED_RING = 1;
const CHILDREN = { ageGroup: '2016–2017', birthDate: '2016-06-01', minutes: 6 };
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

/** Categories of 3 to 14 with byes, early rounds first, spread evenly over the days and rings. A third are children's. */
export function planOf(luck: Luck, size: { boxers: number; days: number; rings: number }) {
  const boxerIds = lines('b', size.boxers);
  const draws = [];
  while (boxerIds.length > 0) draws.push(drawOf(boxerIds.splice(0, luck.between(3, 15))));
  const document = tournamentOf('t', draws);

  const roundsLeft = ({ categoryId, round }: { categoryId: string; round: number }) =>
    Math.log2(document.categories.find(({ id }) => id === categoryId)!.draw.length) - round;
  const perDay = Math.ceil(document.bouts.length / size.days);
  document.bouts.sort((a, b) => roundsLeft(b) - roundsLeft(a));
  const children = document.categories.filter((_, index) => index % 3 === 1);
  for (const category of children) category.ageGroup = CHILDREN.ageGroup;
  for (const boxer of document.boxers)
    if (children.some(({ draw }) => draw.includes(boxer.id))) boxer.birthDate = CHILDREN.birthDate;

  const bouts = document.bouts.map((bout, index) => {
    const [day, ring] = [Math.floor(index / perDay), 1 + ((index % perDay) % size.rings)];
    const row = Math.floor((index % perDay) / size.rings);
    const turn =
      Date.parse(at('09:00', day)) +
      (row * SLOT_MINUTES + (row < BOUTS_BEFORE_LUNCH ? 0 : LUNCH_MINUTES)) * MINUTE;
    const opening = Date.parse(at('09:00')) + (row < BOUTS_BEFORE_LUNCH ? 0 : AFTERNOON_MINUTES) * MINUTE;
    const printsOpening = ring === 3 || row === 0 || row === BOUTS_BEFORE_LUNCH;
    return {
      ...bout,
      ...{ number: index + 1, day: addDays(FIRST_DAY, day), ring },
      plannedTime: ring === TIMED_RING ? hallClock(turn) : printsOpening ? hallClock(opening) : null,
      // These are the hall's own knowledge, which the server's schema drops.
      turn,
      opens: ring === 2 && printsOpening,
      minutes: children.some(({ id }) => id === bout.categoryId) ? CHILDREN.minutes : SLOT_MINUTES,
    };
  });
  return { ...document, bouts };
}
