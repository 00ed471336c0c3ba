import type { Site } from '../../backend/tests/support/site';
import { at, FIRST_DAY, lines, tournamentOf } from '../../core/tests/support/tournaments';

/** Who is in which state once `stageEveryStanding` has run, at 10:20. */
export const BOXER_IN = {
  in_ring: 'a5',
  preparing: 'a7',
  delayed: 'b1',
  scheduled: 'c1',
  time_not_set: 'd1',
  awaiting_pairs: 'a1',
  out: 'a2',
  cancelled: 'a3',
  bye: 'e1',
  medal: 'f1',
  no_opponent: 'g1',
  withdrawn: 'h1',
  awaiting_draw: 'i1',
  not_entered: 'j1',
  queued: 'k1',
  opponent_withdrawn: 'l1',
  awaiting_result: 'm1',
  early: 'n1',
};

export async function stageEveryStanding(site: Site) {
  const pairs = ['b', 'c', 'd'].map((prefix) => lines(prefix, 2));
  const draws = [
    lines('a', 8),
    ...pairs,
    ['e1', null, 'e2', 'e3'],
    lines('f', 2),
    ['g1', null],
    ['h1', 'i1'],
    ...['k', 'l', 'm', 'n'].map((prefix) => lines(prefix, 2)),
  ];
  const cup = tournamentOf('cup', draws, { rings: 4 });
  cup.categories[7].draw = [];
  cup.bouts = cup.bouts.filter(({ categoryId }) => categoryId !== 'cup-k8');
  await site.publish(cup);
  Object.assign(
    cup.entries.find(({ boxerId }) => boxerId === 'h1')!,
    { status: 'withdrawn' },
  );
  await site.publish(cup);

  const lastYear = { name: 'Первенство Тараза', startDate: '2026-10-02', endDate: '2026-10-03' };
  const earlier = tournamentOf('old', [['j1', 'c1']], lastYear);
  earlier.boxers[1] = cup.boxers.find(({ id }) => id === 'c1')!;
  earlier.bouts[0].day = lastYear.startDate;
  await site.publish(earlier);
  await site.score('old-k1-r1p0', 'c1', 'rsc');

  await site.patchBout('cup-k2-r1p0', { ring: 2, plannedTime: '10:00', day: FIRST_DAY });
  await site.patchBout('cup-k3-r1p0', { ring: 3, plannedTime: '10:45' });
  await site.patchBout('cup-k4-r1p0', { ring: 4, plannedTime: null });
  await site.patchBout('cup-k9-r1p0', { plannedTime: null });
  await site.organizer.ok.patch('/organizer/tournaments/cup/entries/l2', { status: 'withdrawn' });
  await site.setClock(at('10:09'));
  await site.score('cup-k1-r1p0', 'a1');
  await site.patchBout('cup-k1-r1p1', { status: 'cancelled' });
  await site.score('cup-k6-r1p0', 'f1', 'rsc');
  await site.setClock(at('10:20'));
  await site.patchBout('cup-k11-r1p0', { status: 'called' });
  await site.patchBout('cup-k1-r1p2', { status: 'called' });
  await site.patchBout('cup-k1-r1p3', { status: 'preparing' });

  const user = await site.signIn();
  for (const boxerId of Object.values(BOXER_IN)) await user.ok.post('/follows', { boxerId });
  return user;
}
