import { expect, test } from 'vitest';
import { boardOf } from '../tournament/board';
import { filterChoices } from '../tournament/filters';
import { roundsOf } from '../tournament/tree';
import { announcement } from '../wording/announcement';
import { at, FIRST_DAY } from './support/tournaments';

const bout = (id: string, changes = {}) => ({
  id,
  status: 'scheduled',
  day: FIRST_DAY,
  version: 1,
  ...changes,
});
const shown = (bouts, today = FIRST_DAY) => Object.values(boardOf(bouts, today)).map((one) => one?.id);

test('the board shows the latest call, the pair that is getting ready and the last to finish', () => {
  expect(
    shown([
      bout('boxed late', { status: 'finished', finishedAt: at('11:00') }),
      bout('boxed early', { status: 'finished', finishedAt: at('10:00') }),
      bout('just called', { status: 'called', version: 9 }),
      bout('left open', { status: 'called', version: 4 }),
      bout('skipped'),
      bout('ready', { status: 'preparing' }),
    ]),
  ).toEqual(['just called', 'ready', 'boxed late']);
});

test("with nobody getting ready, the next pair is today's first, or yesterday's on a ring that overruns", () => {
  const bouts = [bout('off', { status: 'cancelled' }), bout('first'), bout('second', { day: '2027-03-13' })];
  expect(shown(bouts)).toEqual([undefined, 'first', undefined]);
  expect(shown(bouts, '2027-03-13')[1]).toBe('second');
  expect(shown(bouts, '2027-03-14')[1]).toBe('first');
});

test('a Russian voice is given Kazakh names in its own letters, and a Kazakh voice as they are', () => {
  const called = {
    ring: 2,
    red: { surname: 'Өмірзақов', name: 'Айдар' },
    blue: { surname: 'Ғани', name: '' },
  };
  expect(announcement('ru', called)).toBe('Ринг 2. В красном углу — Омирзаков Айдар. В синем углу — Гани.');
  expect(announcement('kk', called)).toBe('2-ринг. Қызыл бұрышта — Өмірзақов Айдар. Көк бұрышта — Ғани.');
});

test('changing a filter keeps the narrower ones where it can, and reaches both groups of one weight', () => {
  const categories = [
    'old M novice -46',
    'old M novice -50',
    'young M novice -46',
    'young M novice -50 A',
    'young M novice -50 B',
    'young F novice -40',
  ].map((id) => {
    const [ageGroup, sex, level, weightClass] = id.split(' ');
    return { id, ageGroup, sex, level, weightClass };
  });
  const choices = (index: number, filter) =>
    filterChoices(categories, categories[index], filter).map(({ id }) => id);
  expect(choices(1, 'ageGroup')).toEqual(['old M novice -50', 'young M novice -50 A']);
  expect(choices(1, 'sex')).toEqual(['old M novice -50']);
  expect(choices(4, 'sex')).toEqual(['young M novice -50 B', 'young F novice -40']);
  expect(choices(2, 'weightClass')).toHaveLength(3);
});

const shape = (bracket) =>
  roundsOf({ byes: [], ...bracket }).map((round) =>
    round.map(({ bout, bye, hidden }) => (bout ? 'bout' : bye ? 'bye' : hidden ? 'hidden' : 'nobody')),
  );

test('a drawn bracket leaves out empty lines and ends at the final, even when half the draw is empty', () => {
  const bouts = [{ round: 1, position: 0, stage: 2 }];
  const byes = [{ round: 1, position: 3, boxer: { id: 'b' } }];
  expect(shape({ roundCount: 4, publicRounds: 1, bouts, byes })).toEqual([
    ['bout', 'bye'],
    ['hidden', 'hidden'],
    ['hidden'],
  ]);
});

test('two cancelled semifinals lead to a final with nobody in it', () => {
  const bouts = [0, 1].map((position) => ({ round: 1, position, stage: 1 }));
  expect(shape({ roundCount: 2, publicRounds: 2, bouts })).toEqual([['bout', 'bout'], ['nobody']]);
});
