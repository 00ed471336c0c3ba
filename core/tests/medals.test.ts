import { expect, test } from 'vitest';
import { compareWeightClasses } from '../tournament/categories';
import { deskOf } from './support/desk';
import { tournamentOf } from './support/tournaments';

/** Each result is a bout's suffix with its winner, or with null for a cancellation. */
function medalsAfter(draw, results) {
  const desk = deskOf(tournamentOf('t', [draw]));
  for (const [bout, winner] of Object.entries(results)) {
    if (winner) desk.score(`t-k1-${bout}`, winner);
    else desk.patch(`t-k1-${bout}`, { status: 'cancelled' });
  }
  return Object.fromEntries(desk.view.bracket('t-k1').medals.map(({ place, boxerId }) => [place, boxerId]));
}

const FOUR = ['a', 'b', 'c', 'd'];

test.each([
  ['nobody has a medal before the final is over', FOUR, { r1p0: 'a', r1p1: 'c' }, {}],
  [
    'both beaten semifinalists are third',
    FOUR,
    { r1p0: 'a', r1p1: 'c', r2p0: 'c' },
    { 1: 'c', 2: 'a', '3a': 'b', '3b': 'd' },
  ],
  ['two entrants have no third place', ['a', 'b'], { r1p0: 'b' }, { 1: 'b', 2: 'a' }],
  [
    'two entrants in one half of a larger draw box a final',
    ['a', 'b', null, null],
    { r1p0: 'b' },
    { 1: 'b', 2: 'a' },
  ],
  [
    'three entrants have one third place',
    ['a', null, 'b', 'c'],
    { r1p1: 'b', r2p0: 'a' },
    { 1: 'a', 2: 'b', '3a': 'c' },
  ],
  ['a lone entrant has no medal', ['a'], {}, {}],
  ['nor has a lone entrant beside a bye', ['a', null], {}, {}],
  ['a finalist with a bye is first', FOUR, { r1p0: null, r1p1: 'c' }, { 1: 'c', '3a': 'd' }],
  [
    'a cancelled final leaves the third places',
    FOUR,
    { r1p0: 'a', r1p1: 'c', r2p0: null },
    { '3a': 'b', '3b': 'd' },
  ],
])('%s', (_name, draw, results, medals) => {
  expect(medalsAfter(draw, results)).toEqual(medals);
});

test('weight classes sort by number, with the open class after its limit', () => {
  expect(['+100', '-100', '-38.5', '-9', '-40'].sort(compareWeightClasses)).toEqual([
    '-9',
    '-38.5',
    '-40',
    '-100',
    '+100',
  ]);
});
