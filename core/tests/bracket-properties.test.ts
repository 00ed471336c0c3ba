import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../refusal';
import { differenceOf } from '../tournament/difference';
import { deskOf } from './support/desk';
import { lines, tournamentOf } from './support/tournaments';

const RUNS = { seed: 20270312, numRuns: 60 };

/** 1 to 64 boxers on random lines of the smallest draw that holds them. */
const draws = fc.integer({ min: 1, max: 64 }).chain((count) => {
  const size = 2 ** Math.ceil(Math.log2(count));
  return fc.shuffledSubarray([...lines('b', count), ...Array(size - count).fill(null)], { minLength: size });
});

const steps = fc.array(
  fc.record({
    pick: fc.nat(),
    // Mostly an open bout, so that brackets reach their finals; sometimes any bout, hidden or decided.
    anyBout: fc.nat(5).map((roll) => roll === 0),
    act: fc.constantFrom(
      'red',
      'red',
      'red',
      'blue',
      'blue',
      'blue',
      'cancelled',
      'called',
      'preparing',
      'scheduled',
    ),
  }),
  { maxLength: 200, size: 'max' },
);

const over = ({ status }) => status === 'finished' || status === 'cancelled';
const bracketOf = (desk) => desk.view.bracket('t-k1');

/** Plays the steps, and calls `check` after each with the view before it and the write, or null if it was refused. */
function play(draw, script, check) {
  const { id, ...document } = tournamentOf('t', [draw]);
  const desk = deskOf({ id, ...document });
  for (const { pick, anyBout, act } of script) {
    const pool = anyBout ? desk.records() : bracketOf(desk).bouts.filter((bout) => !over(bout));
    const bout = pool[pick % pool.length];
    if (!bout) continue;
    const patch =
      act === 'red' || act === 'blue'
        ? { status: 'finished', winnerId: bout[`${act}BoxerId`] }
        : { status: act };
    const before = desk.view;
    let write = { id: bout.id, patch, document };
    try {
      desk.patch(bout.id, patch);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      write = null;
    }
    check(desk, before, write);
  }
  return desk;
}

const holds = (check) =>
  fc.assert(
    fc.property(draws, steps, (draw, script) => void play(draw, script, check)),
    RUNS,
  );

test('nobody boxes twice in a round, or again after a loss or a cancellation', () => {
  holds((desk) => {
    const { bouts, byes } = bracketOf(desk);
    const places = [
      ...bouts.flatMap((bout) => [bout.red, bout.blue].map(({ id }) => `${bout.round} ${id}`)),
      ...byes.map((bye) => `${bye.round} ${bye.boxer.id}`),
    ];
    expect(new Set(places).size).toBe(places.length);

    const outSince = new Map(
      bouts
        .filter(over)
        .flatMap((bout) =>
          [bout.red.id, bout.blue.id].filter((id) => id !== bout.winnerId).map((id) => [id, bout.round]),
        ),
    );
    expect(
      bouts.filter((bout) => [bout.red.id, bout.blue.id].some((id) => outSince.get(id) < bout.round)),
    ).toEqual([]);
  });
});

test('a round shows only once all earlier ones are over, in every reading of the view', () => {
  holds((desk) => {
    const { bouts } = bracketOf(desk);
    const firstOpen = Math.min(...bouts.filter((bout) => !over(bout)).map(({ round }) => round));
    expect(bouts.filter(({ round }) => round > firstOpen)).toEqual([]);

    const shown = bouts.map(({ id }) => id).sort();
    expect(
      desk
        .records()
        .map(({ id }) => id)
        .filter((id) => desk.view.bout(id))
        .sort(),
    ).toEqual(shown);
    expect(
      desk.view
        .schedule(desk.now)
        .bouts.map(({ id }) => id)
        .sort(),
    ).toEqual(shown);
  });
});

test('repeating a write, or resending the document, changes nothing', () => {
  holds((desk, _before, write) => {
    if (!write) return;
    const once = desk.view;
    desk.patch(write.id, write.patch);
    desk.put(write.document);
    expect(desk.view.state.categories.get('t-k1')).toBe(once.state.categories.get('t-k1'));
    expect(differenceOf(once, desk.view)).toEqual([]);
  });
});

test('no write hides, re-pairs or rescores another bout that has begun', () => {
  holds((desk, before, write) => {
    const begun = before
      .bracket('t-k1')
      .bouts.filter(({ id, status }) => id !== write?.id && (status === 'called' || status === 'finished'));
    expect(begun.filter((bout) => desk.view.bout(bout.id)?.version !== bout.version)).toEqual([]);
  });
});

test('boxed to the end, n boxers have n - 1 bouts and an unbeaten champion', () => {
  fc.assert(
    fc.property(draws, fc.infiniteStream(fc.constantFrom('red', 'blue')), (draw, corners) => {
      const desk = deskOf(tournamentOf('t', [draw]));
      const open = () => bracketOf(desk).bouts.find((bout) => !over(bout));
      while (open()) desk.score(open().id, open()[corners.next().value].id);

      const { bouts, medals } = bracketOf(desk);
      const entrants = draw.filter(Boolean);
      const beaten = bouts.map((bout) => (bout.winnerId === bout.red.id ? bout.blue.id : bout.red.id));
      expect(bouts).toHaveLength(entrants.length - 1);
      expect(medals.filter(({ place }) => place === '1').map(({ boxerId }) => boxerId)).toEqual(
        entrants.length > 1 ? entrants.filter((id) => !beaten.includes(id)) : [],
      );
    }),
    RUNS,
  );
});
