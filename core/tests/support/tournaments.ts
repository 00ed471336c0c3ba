import { addDays } from '../../time';
import { drawHasPairAt } from '../../tournament/bracket';

export const FIRST_DAY = '2027-03-12';

/** An instant on the hall's clock: `at('10:40')` on the first day, `at('10:40', 1)` on the second. */
export function at(time: string, dayIndex = 0) {
  return `${addDays(FIRST_DAY, dayIndex)}T${time}:00+05:00`;
}

const SURNAMES =
  'Қасымов Ким Өмірзақов Иванов Жұмабаев Сәрсенов Петренко Нұрланов Ахметов Бекенов Дәулетов Ермеков Ли Оспанов Тілеуов Шәкенов'.split(
    ' ',
  );
const NAMES = 'Әли Артём Нұрлан Даниил Ерасыл Санжар Максим'.split(' ');
const CLUBS = [
  { id: 'barys', name: 'Барыс', city: 'Шымкент' },
  { id: 'alau', name: 'Алау', city: 'Тараз' },
];

/** `lines('b', 4)` is b1, b2, b3, b4. */
export function lines(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);
}

/**
 * A tournament document with its `id`, for invented boxers named in the order drawn: Қасымов Әли of Барыс,
 * Ким Артём of Алау, … The category of draw n is `<id>-k<n>` and a bout is `<category>-r<round>p<position>`.
 * Bouts are on ring 1 on the first day, round by round, 10 minutes apart from 10:00; the 73rd starts ring 2.
 */
export function tournamentOf(id: string, draws: (string | null)[][], header: object = {}) {
  const categories = draws.map((draw, index) => ({
    id: `${id}-k${index + 1}`,
    ageGroup: '2012–2013',
    sex: 'M' as const,
    level: 'novice' as const,
    weightClass: `-${46 + ((2 * index) % 100)}`,
    published: true,
    draw,
  }));
  const drawn = categories.flatMap((category) =>
    category.draw.flatMap((boxerId) => (boxerId ? [{ boxerId, categoryId: category.id }] : [])),
  );
  const bouts = categories
    .flatMap(({ id: categoryId, draw }) =>
      Array.from({ length: Math.log2(draw.length || 1) }, (_, index) => index + 1).flatMap((round) =>
        Array.from({ length: draw.length >> round }, (_, position) => ({
          id: `${categoryId}-r${round}p${position}`,
          categoryId,
          round,
          position,
        })).filter(({ position }) => drawHasPairAt(draw, round, position)),
      ),
    )
    .sort((a, b) => a.round - b.round)
    .map((bout, index) => ({
      ...bout,
      number: index + 1,
      day: FIRST_DAY,
      ring: 1 + (Math.floor(index / 72) % 3),
      plannedTime: `${10 + Math.floor((index % 72) / 6)}:${index % 6}0`,
    }));
  return {
    id,
    name: 'Кубок Шымкента',
    city: 'Шымкент',
    startDate: FIRST_DAY,
    endDate: addDays(FIRST_DAY, 2),
    utcOffset: '+05:00',
    status: null,
    rings: 3,
    clubs: CLUBS.map((club) => ({ ...club })),
    boxers: drawn.map(({ boxerId }, index) => ({
      id: boxerId,
      surname: SURNAMES[index % SURNAMES.length]!,
      name: NAMES[index % NAMES.length]!,
      birthDate: '2012-03-05',
      sex: 'M' as const,
      heightCm: 158,
      clubId: CLUBS[index % CLUBS.length]!.id,
    })),
    categories,
    entries: drawn.map((entry) => ({
      ...entry,
      declaredWeightKg: 45.5,
      level: 'novice' as const,
      status: 'accepted' as const,
    })),
    bouts,
    ...header,
  };
}

export const listedId = (number: number) => `t-k${number}-r1p0`;

/** Tournament `t` as a pair list on ring 1, where bout n is `r<n>` against `b<n>`. `times` is by number, or for every row. */
export function pairListOf(count: number, times: Record<number, string | null> | string = { 1: '10:00' }) {
  const document = tournamentOf(
    't',
    lines('', count).map((number) => [`r${number}`, `b${number}`]),
  );
  const bouts = document.bouts.map((bout) => ({
    ...bout,
    plannedTime: typeof times === 'string' ? times : (times[bout.number] ?? null),
  }));
  return { ...document, bouts };
}
