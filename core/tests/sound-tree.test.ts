import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encode } from '../search/costs';
import { Distance } from '../search/distance';
import { soundsOf } from '../search/sounds';
import { SoundTree } from '../search/soundTree';

function costOf(typed, spelling) {
  const distance = new Distance(typed);
  const sounds = encode(soundsOf(spelling));
  sounds.forEach((sound, place) => distance.step(place + 1, sound));
  return distance.at(sounds.length);
}

test('the pruned search finds exactly what comparing with every spelling finds', () => {
  const word = fc.string({ unit: fc.constantFrom(...'аиыукхвнр'), minLength: 2, maxLength: 7 });
  fc.assert(
    fc.property(
      fc.uniqueArray(word, { minLength: 150, maxLength: 150 }),
      word,
      fc.nat(13),
      (spellings, query, budget) => {
        const typed = soundsOf(query);
        const all = spellings.map((spelling) => [spelling, costOf(typed, spelling)]);
        const found = new SoundTree(spellings).near(typed, { budget, margin: budget, startBudget: -1 });
        expect(found).toEqual(new Map(all.filter(([, cost]) => cost <= budget)));
      },
    ),
    { numRuns: 300 },
  );
});
