import { expect, test } from 'vitest';
import { filterChoices } from '../tournament/filters';
import { roundsOf } from '../tournament/tree';
import { announcement } from '../wording/announcement';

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
